import { swapPosition } from '../../geometry/coordinates.js';
import { excerpt } from '../../words.js';
import { joinAt180 } from './joinAt180.js';
import { readDecimal } from './numbers.js';

/**
 * @typedef {object} Shape What a cell holds, with positions as [lon, lat]. An empty cell is null.
 * @property {number[]} [point] of a point
 * @property {Array<number[]>} [corners] of a boundary
 * @property {Finding} [finding] why it is neither
 * @property {object} [geometry] beside a finding, where the cell is GeoJSON or could be
 * @property {number} [accuracyM] of its worst fix
 * @property {true} [isBarePair] a point that gives way to the row's latitude and longitude
 * @property {true} [hasLetters] hemisphere letters name its axes
 * @property {'lat-lon'|'lon-lat'} [order] in which its pairs were read, unless letters or a type gave it
 * @property {true} [isOrderOpen] its form is written in either order
 */

export const UNREADABLE = { finding: { code: 'position-unreadable' } };

// Of the lists in a MultiPolygon.
const MAX_DEPTH = 4;
const TYPES_BY_DEPTH = { 3: 'Polygon', 4: 'MultiPolygon' };
const TYPES = new Map([
  'Point', 'MultiPoint', 'LineString', 'MultiLineString', 'Polygon', 'MultiPolygon', 'GeometryCollection',
].map((type) => [type.toLowerCase(), type]));

/** GeoJSON's spelling of a geometry's type. */
export const typeNamed = (name) => TYPES.get(name.trim().toLowerCase()) ?? name;

function swapLists(list, depth = 1) {
  if (!Array.isArray(list) || depth > MAX_DEPTH) return list;
  return Array.isArray(list[0]) ? list.map((item) => swapLists(item, depth + 1)) : swapPosition(list);
}

const swapCoordinates = (geometry) => ({ ...geometry, coordinates: swapLists(geometry?.coordinates) });

export function swapShape(shape) {
  if (shape?.corners) return { ...shape, corners: shape.corners.map(swapPosition) };
  if (shape?.point) return { ...shape, point: swapPosition(shape.point) };
  if (!shape?.geometry) return shape;
  const { geometry, geometry: { geometries: members } } = shape;
  const geometries = Array.isArray(members) ? members.map(swapCoordinates) : undefined;
  return { ...shape, geometry: { ...swapCoordinates(geometry), geometries } };
}

const numberOf = (value) => (typeof value === 'string' ? readDecimal(value.trim()) : value);

/** From [lon, lat], or from `{ lat, lng }` as web maps write it. */
function positionOf(value) {
  if (value?.length > 4 || typeof value !== 'object' || value === null) return null;
  const lon = numberOf(value[0] ?? value.lng ?? value.lon ?? value.longitude);
  const lat = numberOf(value[1] ?? value.lat ?? value.latitude);
  return Number.isFinite(lon) && Number.isFinite(lat) ? [lon, lat] : null;
}

/** 1 for a position, 2 for a ring, 3 for a polygon, 4 for several; 5 stands for anything deeper. */
function depthOf(value, above = 0) {
  if (!Array.isArray(value) || above > MAX_DEPTH) return above;
  // Where one `value[0]` meets both lists and positions, V8 boxes the numbers of every corner after it.
  return depthOf(Reflect.get(value, 0), above + 1);
}

function isPlain(corners) {
  for (let index = 0, { length } = corners; index < length; index += 1) {
    const corner = corners[index];
    if (corner === null || typeof corner[0] !== 'number' || typeof corner[1] !== 'number' || corner.length > 4) return false;
  }
  return true;
}

/** The first position that a shape holds, also one that cannot be used, else null. */
export function firstPosition(shape) {
  const { geometry } = shape;
  if (!geometry) return shape.corners?.[0] ?? shape.point ?? null;
  const lists = geometry.coordinates ?? geometry.geometries?.[0]?.coordinates;
  return Array.isArray(lists) ? positionOf(lists.flat(MAX_DEPTH - 1).slice(0, 2)) : null;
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

function areaShape(coordinates, depth = depthOf(coordinates)) {
  if (depth === 2) return ringShape(coordinates);
  const type = TYPES_BY_DEPTH[depth];
  if (!type) return UNREADABLE;
  if (coordinates.length === 1) return areaShape(coordinates[0], depth - 1);
  const geometry = { type, coordinates };
  if (type === 'Polygon') return { finding: { code: 'has-hole' }, geometry };
  const rings = coordinates.map((part) => part?.length === 1 && ringShape(part[0])?.corners);
  const corners = rings.every(Boolean) && joinAt180(rings);
  return corners ? { corners } : { finding: { code: 'multi-part', params: { count: rings.length } }, geometry };
}

/** A GeoJSON geometry, a Feature that holds one, or `{ lat, lng }`. */
export function geometryShape(value) {
  const given = value.geometry ?? value;
  const { type: name, coordinates } = given;
  if (typeof name !== 'string') return pointShape(value);
  const type = name === 'Polygon' || name === 'Point' ? name : typeNamed(name);
  if (type !== 'Point' && type !== 'Polygon' && type !== 'MultiPolygon') {
    const { geometries } = given;
    const geometry = TYPES.has(type.toLowerCase()) ? { type, coordinates, geometries } : undefined;
    return { finding: { code: 'geometry-type', params: { type: excerpt(type) } }, geometry };
  }
  if (coordinates === null || coordinates?.length === 0) return null;
  return type === 'Point' ? pointShape(coordinates) : areaShape(coordinates);
}

/** Coordinates without a type. One pair, alone or in a list, is a point. */
export function arrayShape(coordinates) {
  const depth = depthOf(coordinates);
  if (depth === 1 && coordinates[0] && typeof coordinates[0] === 'object') return ringShape(coordinates);
  const pair = depth === 2 && coordinates.length === 1 ? coordinates[0] : depth === 1 && coordinates;
  if (pair && pair.every((value) => value === null)) return null;
  const shape = pair ? { ...pointShape(pair), isBarePair: true } : areaShape(coordinates, depth);
  return shape && { ...shape, order: 'lon-lat' };
}
