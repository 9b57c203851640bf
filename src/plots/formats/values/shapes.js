// A shape is `{ point }`, `{ corners }` or `{ finding }`, with positions as [lon, lat]; null is no shape.
import { swapPosition } from '../../geometry/coordinates.js';
import { excerpt } from '../../words.js';
import { readDecimal } from './numbers.js';

export const UNREADABLE = { finding: { code: 'position-unreadable' } };

export function swapShape(shape) {
  if (shape?.corners) return { corners: shape.corners.map(swapPosition) };
  return shape?.point ? { ...shape, point: swapPosition(shape.point) } : shape;
}

const numberOf = (value) => (typeof value === 'string' ? readDecimal(value.trim()) : value);

function positionOf(value) {
  if (!Array.isArray(value) || value.length > 4) return null;
  const position = [numberOf(value[0]), numberOf(value[1])];
  return position.every(Number.isFinite) ? position : null;
}

function isPlain(corners) {
  for (let index = 0, { length } = corners; index < length; index += 1) {
    const corner = corners[index];
    if (corner === null || typeof corner[0] !== 'number' || typeof corner[1] !== 'number' || corner.length > 4) return false;
  }
  return true;
}

function ringShape(ring) {
  if (!Array.isArray(ring)) return UNREADABLE;
  if (ring.length === 0) return null;
  if (isPlain(ring)) return { corners: ring };
  const corners = ring.map(positionOf);
  return corners.includes(null) ? UNREADABLE : { corners };
}

function pointShape(position) {
  const point = positionOf(position);
  return point ? { point } : UNREADABLE;
}

/** 1 for a position, 2 for a ring, 3 for a polygon, 4 for several; 5 stands for anything deeper. */
const depthOf = (value, above = 0) => (
  Array.isArray(value) && above < 5 ? depthOf(value[0], above + 1) : above
);

function areaShape(coordinates, depth = depthOf(coordinates)) {
  if (depth === 2) return ringShape(coordinates);
  if (depth !== 3 && depth !== 4) return UNREADABLE;
  if (coordinates.length === 1) return areaShape(coordinates[0], depth - 1);
  return { finding: depth === 3 ? { code: 'has-hole' } : { code: 'multi-part', params: { count: coordinates.length } } };
}

/** A GeoJSON geometry, or a Feature that holds one. */
export function geometryShape(value) {
  const { type, coordinates } = value.geometry ?? value;
  if (typeof type !== 'string') return UNREADABLE;
  const kind = type.trim().toLowerCase();
  if (kind !== 'point' && kind !== 'polygon' && kind !== 'multipolygon') {
    return { finding: { code: 'geometry-type', params: { type: excerpt(type) } } };
  }
  if (coordinates === null || coordinates?.length === 0) return null;
  return kind === 'point' ? pointShape(coordinates) : areaShape(coordinates);
}

/** Coordinates without a type. One pair, alone or in a list, is a point that gives way to the row's own. */
export function arrayShape(coordinates) {
  const depth = depthOf(coordinates);
  const pair = depth === 2 && coordinates.length === 1 ? coordinates[0] : depth === 1 && coordinates;
  if (!pair) return areaShape(coordinates, depth);
  return pair.every((value) => value === null) ? null : { ...pointShape(pair), isBarePair: true };
}
