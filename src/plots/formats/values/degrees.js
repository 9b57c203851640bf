import { plainDigits, readDecimal } from './numbers.js';

const signs = (positive, negative) => new Map([
  ...positive.split(' ').map((word) => [word, 1]), ...negative.split(' ').map((word) => [word, -1]),
]);

// O is ouest or oeste, unless rows/letterO.js finds otherwise. L is leste; LU, LS, BT and BB are Indonesian.
const HEMISPHERES = {
  latitude: signs('N NORTH NORD NORTE LU', 'S SOUTH SUD SUR SUL LS'),
  longitude: signs('E EAST EST ESTE LESTE L OST BT', 'W WEST OUEST OESTE O BB'),
};
const PART = '(\\d+(?:[.,]\\d+)?)';
const ANGLE = new RegExp(
  `^([A-Z]*) ?([-+]?) ?${PART} ?(?:[°: ] ?(?:${PART} ?(?:[': ] ?(?:${PART} ?(?:"|'')?)?)?)?)? ?([A-Z]*)$`,
);
const MAX_ANGLE_LENGTH = 50;

/** 1 or -1 for a word that names a hemisphere of this axis, else undefined. */
export const hemisphereSign = (word, axis) => HEMISPHERES[axis].get(word.toUpperCase());

function plainMarks(text) {
  // One test is quicker than the changes, which few cells need.
  if (!/[^!-~° ]| {2}|^ ?'/.test(text)) return text.trim().toUpperCase();
  return plainDigits(text.replace(/[º˚]/g, '°').replace(/[′´]/g, "'").replace(/[″“”]/g, '"'))
    .replace(/\s+/g, ' ').replace(/^'/, '').toUpperCase();
}

function readAngle(text, axis) {
  const match = text.length < MAX_ANGLE_LENGTH && ANGLE.exec(plainMarks(text));
  if (!match) return NaN;
  const [, before, sign, degrees, minutes, seconds, after] = match;
  const parts = [degrees, minutes, seconds].filter(Boolean).map(readDecimal);
  const hemisphere = before || after ? hemisphereSign(before + after, axis) : undefined;
  // A spreadsheet's formula rounds 59.996 seconds to 60.00.
  const isSound = parts.slice(0, -1).every(Number.isInteger) && !(parts[1] >= 60 || parts[2] > 60);
  // "6 20" could be a decimal that lost its mark, and "-6 N" contradicts itself.
  const isMarked = parts.length === 1 || hemisphere || /[°º˚:]/.test(text);
  if (!isSound || !isMarked || ((before || after) && !hemisphere) || (sign === '-' && hemisphere > 0)) return NaN;
  const angle = parts.reduce((sum, part, index) => sum + part / 60 ** index, 0);
  return sign === '-' || hemisphere < 0 ? -angle : angle;
}

/**
 * Degrees from "6.2045", "6,2045", "6.2045° N" or "6°12'16.2"N", else NaN.
 * @param {string} text trimmed
 * @param {'latitude'|'longitude'} axis
 */
export function readDegrees(text, axis) {
  const decimal = readDecimal(text);
  return Number.isNaN(decimal) ? readAngle(text, axis) : decimal;
}

const MAX_PAIR_LENGTH = 2 * MAX_ANGLE_LENGTH;
const reads = (text, axis) => !Number.isNaN(readDegrees(text, axis));

/** Cuts "lat, lon" at the one place where both halves are coordinates, else null. */
export function splitPair(text) {
  // "5,78" is one number with a decimal comma.
  if (text.length > MAX_PAIR_LENGTH || (/^-?\d+,\d+$/.test(text) && text !== '0,0')) return null;
  for (const separator of [/ *[;/\t] */g, / *, +/g, / +/g, /,/g]) {
    const cuts = Array.from(text.matchAll(separator), (match) => (
      [text.slice(0, match.index), text.slice(match.index + match[0].length)]
    ));
    const sound = cuts.filter(([lat, lon]) => reads(lat, 'latitude') && reads(lon, 'longitude'));
    if (sound.length === 1) return sound[0];
    const lonFirst = cuts.filter(([lon, lat]) => reads(lat, 'latitude') && reads(lon, 'longitude'));
    if (lonFirst.length === 1) return lonFirst[0].reverse();
  }
  return null;
}
