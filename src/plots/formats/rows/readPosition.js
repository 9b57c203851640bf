import { footprintOf } from '../../geometry/footprint.js';
import { fold } from '../../words.js';
import { valueText } from '../table/cells.js';
import { hemisphereSign, readDegrees } from '../values/degrees.js';
import { readHeader } from '../table/readHeader.js';
import { readShape } from '../values/readShape.js';
import { swapShape } from '../values/shapes.js';
import { axisFinding } from '../values/typed.js';

// About a kilometre.
const NEAR_DEGREES = 0.01;
const CLEARLY_FARTHER = 10;

/** Reads one axis as a number, null when blank or NaN. A header such as "Longitude (W)" gives the sign. */
function axisReader(table, columns, axis) {
  const column = columns[axis];
  if (column === undefined) return () => null;
  const isNegative = readHeader(table.headers[column]).notes
    .some((note) => hemisphereSign(note.replace('°', '').trim(), axis) < 0);
  return (cells) => {
    const cell = cells[column];
    let degrees = cell;
    if (typeof cell !== 'number') {
      const text = valueText(cell);
      if (text === '') return null;
      degrees = readDegrees(text, axis);
    }
    return isNegative ? -Math.abs(degrees) : degrees;
  };
}

/** Reads a column of shapes. A header such as "GPS (lon, lat)" gives the order of bare pairs. */
function shapeReader(table, column) {
  if (column === undefined) return () => null;
  const isLongitudeFirst = /(lon|long|lng|longitude?)lat/.test(fold(table.headers[column]));
  return (cells) => readShape(cells[column], isLongitudeFirst);
}

/** Whether a row's own [lon, lat] prove that its geometry is written latitude first. */
function isWrittenSwapped({ corners, point }, lon, lat) {
  const first = point ?? corners[0];
  if (corners && Math.abs(first[0] - lon) + Math.abs(first[1] - lat) < NEAR_DEGREES) return false;
  const box = footprintOf({ polygon: corners, longitude: first[0], latitude: first[1] });
  const gapTo = (x, y) => Math.max(0, box.west - x, x - box.east, box.south - y, y - box.north);
  return gapTo(lat, lon) < NEAR_DEGREES && gapTo(lon, lat) > CLEARLY_FARTHER * gapTo(lat, lon);
}

/**
 * Makes the reader of a row's shape, from its boundary, its latitude and longitude, or its point cell,
 * in that order. A boundary that cannot be read refuses the row: it never falls back to a point.
 */
export function positionReader(table, { columns, swapAxes }) {
  const readLatitude = axisReader(table, columns, 'latitude');
  const readLongitude = axisReader(table, columns, 'longitude');
  const readBoundary = shapeReader(table, columns.polygon);
  const readPoint = shapeReader(table, columns.point);

  function axisFault(cells, lat, lon) {
    if (lat === null && lon === null) return null;
    const axis = Number.isNaN(lat) || (lat === null && !Number.isNaN(lon)) ? 'latitude' : 'longitude';
    return { finding: axisFinding(valueText(cells[columns[axis]]), axis) };
  }

  function readAsWritten(cells) {
    const lat = readLatitude(cells);
    const lon = readLongitude(cells);
    const hasAxes = Number.isFinite(lat) && Number.isFinite(lon);
    let shape = readBoundary(cells);
    if (!shape || shape.isBarePair) {
      const other = readPoint(cells);
      if (other && !(other.finding && (shape || hasAxes))) shape = other;
    }
    if (!shape) return hasAxes ? { point: [lon, lat] } : axisFault(cells, lat, lon);
    if (!hasAxes || shape.finding) return shape;
    if (shape.isBarePair) return { point: [lon, lat], accuracyM: shape.accuracyM };
    return isWrittenSwapped(shape, lon, lat) ? swapShape(shape) : shape;
  }

  return swapAxes ? (cells) => swapShape(readAsWritten(cells)) : readAsWritten;
}
