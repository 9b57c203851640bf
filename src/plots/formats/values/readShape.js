import { excerpt } from '../../words.js';
import { valueText } from '../table/cells.js';
import { plainDigits } from './numbers.js';
import { readPairs } from './readPairs.js';
import { isWkt, readWkt } from './readWkt.js';
import { UNREADABLE, arrayShape, geometryShape } from './shapes.js';

const jsonShape = (value) => (Array.isArray(value) ? arrayShape(value) : geometryShape(value));

function readJson(text) {
  let value;
  try {
    // Whisp writes its geometries as Python prints them.
    value = JSON.parse(text[1] === "'" ? text.replace(/'/g, '"').replace(/\(/g, '[').replace(/,?\)/g, ']') : text);
  } catch {
    return readPairs(text);
  }
  return jsonShape(value);
}

/** One KML point or polygon, with its tags. */
function readKml(text) {
  const [, list, ...more] = text.split('<coordinates>');
  const end = list?.indexOf('</coordinates>');
  if (!(end > 0) || more.length > 0 || text.includes('<LineString')) return UNREADABLE;
  return readPairs(list.slice(0, end).trim(), 'lon-lat');
}

function readText(text) {
  if (text[0] === '[' || text[0] === '{') return readJson(text);
  if (text[0] === '<') return readKml(text);
  return isWkt(text) ? readWkt(text) : readPairs(text);
}

/**
 * The shape in a cell: GeoJSON, a JSON array of [lon, lat], WKT, KML, an ODK geoshape or other pairs.
 * @returns {?Shape}
 */
export function readShape(cell) {
  if (typeof cell === 'object' && cell !== null) return jsonShape(cell);
  const text = valueText(cell);
  if (text === '') return null;
  let shape = readText(text);
  if (shape?.finding === UNREADABLE.finding) shape = readText(plainDigits(text));
  if (shape?.finding !== UNREADABLE.finding) return shape;
  return { finding: { code: 'position-unreadable', variant: 'text', params: { text: excerpt(text) } } };
}
