import { numbersIn, plainVertices } from './vertices.js';
import { UNREADABLE, geometryShape, typeNamed } from './shapes.js';

const START = /^(?:SRID=4326; ?)?((?:multi)?(?:point|polygon|linestring|curve|surface)|curvepolygon|geometrycollection) ?(?:zm?|m)?\s*(?=\(|empty$)/i;
const LONGEST_START = 60;
const MAX_DEPTH = 3;

/** Cuts "(…), name (…)" after each outermost bracket. Null when the brackets do not pair up. */
function members(text) {
  const found = [];
  let level = 0;
  let start = 0;
  let open = text.indexOf('(');
  for (let close = text.indexOf(')'); close !== -1; close = text.indexOf(')', close + 1)) {
    for (; open !== -1 && open < close; open = text.indexOf('(', open + 1)) level += 1;
    level -= 1;
    if (level === 0) {
      found.push(text.slice(start, close + 1).replace(/^[ ,]+/, ''));
      start = close + 1;
    }
  }
  return level === 0 && open === -1 ? found : null;
}

/** The lists in "((1 2, 3 4), (5 6))", nested as in GeoJSON. Null when the text is not that. */
function listsIn(text, depth = 1) {
  if (text[0] !== '(' || !text.endsWith(')') || depth > MAX_DEPTH) return null;
  const inner = text.slice(1, -1).trim();
  const lists = inner[0] === '('
    ? members(inner)?.map((list) => listsIn(list, depth + 1))
    : plainVertices(inner, ',') ?? inner.split(',').map(numbersIn);
  return !lists || lists.includes(null) ? null : lists;
}

/** The GeoJSON for a WKT text, else null. */
function geometryOf(text, isMember) {
  const start = START.exec(text.slice(0, LONGEST_START));
  if (!start) return null;
  const type = typeNamed(start[1]);
  const body = text.slice(start[0].length);
  if (type === 'GeometryCollection') {
    const geometries = !isMember && members(body.slice(1, -1))?.map((member) => geometryOf(member, true));
    return geometries && !geometries.includes(null) ? { type, geometries } : null;
  }
  const lists = listsIn(body);
  if (!lists) return /curve|surface/i.test(type) ? { type } : null;
  if (type === 'MultiPoint') return { type, coordinates: Array.isArray(lists[0]?.[0]) ? lists.flat() : lists };
  return { type, coordinates: type === 'Point' && lists.length === 1 ? lists[0] : lists };
}

export const isWkt = (text) => START.test(text.slice(0, LONGEST_START));

/** @returns {?Shape} */
export function readWkt(text) {
  if (!text.includes('(')) return null;
  const geometry = geometryOf(text.replaceAll('\n', ' ').replaceAll('\t', ' '), false);
  return geometry ? geometryShape(geometry) : UNREADABLE;
}
