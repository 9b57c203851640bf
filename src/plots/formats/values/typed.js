import { checkPoint } from '../../checks/checkPosition.js';
import { excerpt } from '../../words.js';
import { readDegrees, splitPair } from './degrees.js';
import { readDecimal, readingsOf } from './numbers.js';

/** A number typed into a form: null when blank, NaN when unreadable, and the smaller of two readings. */
export function readTypedNumber(text) {
  if (text.trim() === '') return null;
  const { point, comma } = readingsOf(text);
  return Number.isNaN(point) || Math.abs(comma) < Math.abs(point) ? comma : point;
}

/** [small, large] where the mark may be for decimals or for thousands, as in "50,000", else null. */
export function twoReadingsOf(text) {
  const { point, comma } = readingsOf(text);
  return point > 0 && comma > 0 && point !== comma ? [Math.min(point, comma), Math.max(point, comma)] : null;
}

/** A number as text that has only one reading. */
export const withOneReading = (number) => (twoReadingsOf(String(number)) ? `${number}0` : String(number));

/** Why the text of one axis gives no coordinate. */
export function axisFinding(text, axis) {
  if (text === '') return { code: 'position-missing', variant: axis };
  return { code: 'position-unreadable', variant: axis, params: { text: excerpt(text) } };
}

const readsAsOne = (text) => ['latitude', 'longitude'].some((axis) => !Number.isNaN(readDegrees(text, axis)));

/** [latText, lonText] when a text holds both, as in "6.2045, -2.4876", else null. */
export function splitPastedPoint(text) {
  const pair = text.trim().replace(/^\((.*)\)$/, '$1');
  const halves = readsAsOne(pair) ? null : splitPair(pair);
  if (!halves) return null;
  // Whole degrees, or halves in two notations, are the parts of one mistyped angle, such as "1 36.741".
  const [latIsDecimal, lonIsDecimal] = halves.map((half) => !Number.isNaN(readDecimal(half)));
  return latIsDecimal === lonIsDecimal && halves.every((half) => /\d\D+\d/.test(half)) ? halves : null;
}

/**
 * One field may hold both while the other is empty: on a phone, Save does not leave the field.
 * @returns {{point: number[]}|{finding: object}}
 */
export function readTypedPoint(latText, lonText) {
  const texts = [latText.trim(), lonText.trim()];
  const [lat, lon] = (texts.includes('') && splitPastedPoint(texts.join(''))) || texts;
  if (lat === '' && lon === '') return { finding: { code: 'position-missing' } };
  const point = [readDegrees(lon, 'longitude'), readDegrees(lat, 'latitude')];
  if (Number.isNaN(point[1])) return { finding: axisFinding(lat, 'latitude') };
  if (Number.isNaN(point[0])) return { finding: axisFinding(lon, 'longitude') };
  return checkPoint(point);
}
