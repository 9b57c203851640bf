// A vertex is two to four numbers between spaces, in WKT and in ODK alike.
import { parsedOrNull } from '../table/cells.js';
import { readDecimal } from './numbers.js';

const isVertex = (numbers) => numbers.length >= 2 && numbers.length <= 4 && numbers.every(Number.isFinite);

/** The numbers of one vertex, else null. */
export function numbersIn(text) {
  const numbers = text.trim().split(' ').filter(Boolean).map(readDecimal);
  return isVertex(numbers) ? numbers : null;
}

/**
 * The numbers of each vertex between `separator`s, where a program wrote them; else null. Parsing them as
 * JSON is twice as fast as `numbersIn`.
 */
export function plainVertices(text, separator) {
  if (text.includes('[') || (separator !== ',' && text.includes(','))) return null;
  const list = text.replaceAll(`${separator} `, separator).replaceAll(separator, '],[').replaceAll(' ', ',');
  const vertices = parsedOrNull(`[[${list}]]`);
  return vertices?.every(isVertex) ? vertices : null;
}
