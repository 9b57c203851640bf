import { checkPoint } from '../../checks/checkPosition.js';
import { excerpt } from '../../words.js';
import { readDegrees, splitPair } from './degrees.js';
import { readingsOf } from './numbers.js';

/**
 * A number typed into a form: null when blank, NaN when unreadable. A lone point or comma is
 * the decimal key of the keypad.
 */
export function readTypedNumber(text) {
  if (text.trim() === '') return null;
  const { point, comma } = readingsOf(text);
  return Number.isNaN(point) || Math.abs(comma) < Math.abs(point) ? comma : point;
}

/** Why the text of one axis gives no coordinate. */
export function axisFinding(text, axis) {
  if (text === '') return { code: 'position-missing', variant: axis };
  return { code: 'position-unreadable', variant: axis, params: { text: excerpt(text) } };
}

/** @returns {{point: number[]}|{finding: object}} */
export function readTypedPoint(latText, lonText) {
  const [lat, lon] = [latText.trim(), lonText.trim()];
  if (lat === '' && lon === '') return { finding: { code: 'position-missing' } };
  const point = [readDegrees(lon, 'longitude'), readDegrees(lat, 'latitude')];
  if (Number.isNaN(point[1])) return { finding: axisFinding(lat, 'latitude') };
  if (Number.isNaN(point[0])) return { finding: axisFinding(lon, 'longitude') };
  return checkPoint(point);
}

/** [latText, lonText] when a pasted text holds both, as in "6.2045, -2.4876", else null. */
export function splitPastedPoint(text) {
  const pair = text.trim().replace(/^\((.*)\)$/, '$1');
  return Number.isNaN(readDegrees(pair, 'latitude')) ? splitPair(pair) : null;
}
