// Which of a pair's numbers is the latitude, where the form of a cell does not say.
import { inRange, swapPosition } from '../../geometry/coordinates.js';
import { footprintOf } from '../../geometry/footprint.js';
import { fold } from '../../words.js';
import { sampleOf } from '../table/cells.js';
import { firstPosition } from '../values/shapes.js';

// About a kilometre.
const SAME_PLOT_DEGREES = 0.01;
// About 100 km.
const SAME_REGION_DEGREES = 1;
const CLEARLY_FARTHER = 10;

/** What each way round means for pairs that were read latitude first. */
export const ORDERS = { 'as read': 'lat-lon', turned: 'lon-lat' };

/** The order in a header such as "GPS (lon, lat)", else null. */
export function orderInHeader(header) {
  const name = fold(header);
  if (/(lon|long|lng|longitude?)lat|bujurlintang/.test(name)) return 'lon-lat';
  return /lat(itude?)?(lon|lng)|lintangbujur/.test(name) ? 'lat-lon' : null;
}

/** 'as read' or 'turned' when only that brings something within `near`, else null. */
function nearerWay(gapAsRead, gapTurned, near) {
  if (gapAsRead < near && gapTurned > CLEARLY_FARTHER * gapAsRead) return 'as read';
  return gapTurned < near && gapAsRead > CLEARLY_FARTHER * gapTurned ? 'turned' : null;
}

/** Which way round a shape lies at its row's own [lon, lat]: 'as read', 'turned' or null. */
export function wayByOwnPoint(shape, ownPoint) {
  const first = firstPosition(shape);
  if (!first) return null;
  const lon = ownPoint[0];
  const lat = ownPoint[1];
  if (shape.corners && Math.abs(first[0] - lon) + Math.abs(first[1] - lat) < SAME_PLOT_DEGREES) return 'as read';
  const box = footprintOf({ polygon: shape.corners, longitude: first[0], latitude: first[1] });
  const gapTo = (x, y) => Math.max(0, box.west - x, x - box.east, box.south - y, y - box.north);
  return nearerWay(gapTo(lon, lat), gapTo(lat, lon), SAME_PLOT_DEGREES);
}

/** Which way round a position is on earth, when only one is. */
export function wayByRange([lon, lat]) {
  if (inRange(lon, lat) === inRange(lat, lon)) return null;
  return inRange(lon, lat) ? 'as read' : 'turned';
}

function wayByPlaces(position, places) {
  const gapTo = ([lon, lat]) => places.reduce((gap, place) => (
    Math.min(gap, Math.max(Math.abs(place[0] - lon), Math.abs(place[1] - lat)))
  ), Infinity);
  return nearerWay(gapTo(position), gapTo(swapPosition(position)), SAME_REGION_DEGREES);
}

/** The way that half of the cells or more prove and none denies, so that one slip turns no column. */
function agreed(ways) {
  const proven = ways.filter(Boolean);
  return 2 * proven.length >= ways.length && new Set(proven).size === 1 ? proven[0] : null;
}

/**
 * The order of a column's pairs, by their range or else by `places` that are known to be right.
 * @param {Array<number[]>} positions one from each of its cells, read latitude first
 * @param {Array<number[]>} places each [lon, lat]
 * @returns {{order: ?string, isSettled: boolean}}
 */
export function orderOfColumn(positions, places) {
  const sample = sampleOf(places);
  const byRange = agreed(positions.map(wayByRange));
  const way = byRange ?? agreed(positions.map((position) => wayByPlaces(position, sample)));
  return { order: ORDERS[way] ?? null, isSettled: Boolean(byRange) };
}
