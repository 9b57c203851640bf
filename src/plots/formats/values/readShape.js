import { excerpt } from '../../words.js';
import { valueText } from '../table/cells.js';
import { readDegrees } from './degrees.js';
import { plainDigits, readDecimal } from './numbers.js';
import {
  UNREADABLE, arrayShape, geometryShape, swapShape,
} from './shapes.js';
import { splitPastedPoint } from './typed.js';

const WKT_START = /^(?:SRID=4326; ?)?((?:multi)?(?:point|polygon|linestring|curve|surface)|curvepolygon|geometrycollection) ?(?:zm?|m)?\s*(?=\(|empty$)/i;
const MAX_WKT_DEPTH = 3;

const jsonShape = (value) => (Array.isArray(value) ? arrayShape(value) : geometryShape(value));

function readJson(text) {
  let value;
  try {
    // Whisp writes its geometries as Python prints them.
    value = JSON.parse(text[1] === "'" ? text.replace(/'/g, '"').replace(/\(/g, '[').replace(/,?\)/g, ']') : text);
  } catch {
    return UNREADABLE;
  }
  return jsonShape(value);
}

/** Two to four numbers between spaces, else null. */
function numbersIn(text) {
  const numbers = text.trim().split(' ').filter(Boolean).map(readDecimal);
  return numbers.length >= 2 && numbers.length <= 4 && !numbers.includes(NaN) ? numbers : null;
}

/** The lists in "((1 2, 3 4), (5 6))", nested as in GeoJSON, with null where the text is not that. */
function wktLists(text, depth) {
  if (text[0] !== '(' || !text.endsWith(')') || depth > MAX_WKT_DEPTH) return null;
  const inner = text.slice(1, -1).trim();
  if (inner[0] !== '(') return inner.split(',').map(numbersIn);
  const lists = [];
  let level = 0;
  let start = 0;
  for (const bracket of inner.matchAll(/[()]/g)) {
    if (level === 0) start = bracket.index;
    level += bracket[0] === '(' ? 1 : -1;
    if (level === 0) lists.push(wktLists(inner.slice(start, bracket.index + 1), depth + 1));
  }
  return level === 0 ? lists : null;
}

function readWkt(type, body) {
  if (body[0] !== '(') return null;
  const lists = wktLists(body.replace(/[\n\t]/g, ' '), 1) ?? [null];
  return geometryShape({ type, coordinates: /^point$/i.test(type) && lists.length === 1 ? lists[0] ?? [null] : lists });
}

/** "lat lon altitude accuracy" as ODK writes it, or "lat, lon" as people do. */
function readVertex(text) {
  const numbers = text.includes(',') ? null : numbersIn(text);
  if (numbers) return { point: [numbers[1], numbers[0]], accuracyM: numbers[3] };
  const pair = splitPastedPoint(text);
  return pair && { point: [readDegrees(pair[1], 'longitude'), readDegrees(pair[0], 'latitude')] };
}

function readLatitudeFirst(text) {
  const vertices = text.split(';').filter((part) => part.trim() !== '').map(readVertex);
  if (vertices.includes(null) || vertices.length === 0) return readVertex(text) ?? UNREADABLE;
  if (vertices.length === 1 && !text.includes(';')) return { ...vertices[0], isBarePair: true };
  return { corners: vertices.map((vertex) => vertex.point) };
}

function readText(text, isLongitudeFirst) {
  if (text[0] === '[' || text[0] === '{') return readJson(text);
  const wkt = WKT_START.exec(text.slice(0, 60));
  if (wkt) return readWkt(wkt[1], text.slice(wkt[0].length));
  const shape = readLatitudeFirst(text);
  // Hemisphere letters have settled the order already.
  return isLongitudeFirst && !/[a-z]/i.test(text) ? swapShape(shape) : shape;
}

/**
 * The shape in a cell: GeoJSON, a JSON array of [lon, lat], WKT, an ODK geoshape or "lat, lon".
 * `isLongitudeFirst` turns the last two round.
 */
export function readShape(cell, isLongitudeFirst = false) {
  if (typeof cell === 'object' && cell !== null) return jsonShape(cell);
  const text = valueText(cell);
  if (text === '') return null;
  let shape = readText(text, isLongitudeFirst);
  if (shape?.finding === UNREADABLE.finding) shape = readText(plainDigits(text), isLongitudeFirst);
  if (shape?.finding !== UNREADABLE.finding) return shape;
  return { finding: { code: 'position-unreadable', variant: 'text', params: { text: excerpt(text) } } };
}
