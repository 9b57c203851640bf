import { isMapped } from '../../farm/fields.js';
import { positionOf, swapPosition } from '../../geometry/coordinates.js';
import { excerpt } from '../../words.js';
import {
  cellText, sampleOf, sampleRows, valueText,
} from '../table/cells.js';
import { readHeader } from '../table/readHeader.js';
import { hemisphereSign, readDegrees } from '../values/degrees.js';
import { readDecimal } from '../values/numbers.js';
import { readShape } from '../values/readShape.js';
import { firstPosition, swapShape } from '../values/shapes.js';
import { axisFinding } from '../values/typed.js';
import { letterOSpeller } from './letterO.js';
import {
  ORDERS, orderInHeader, orderOfColumn, wayByOwnPoint, wayByRange,
} from './pairOrder.js';
import { Questions } from './questions.js';

const ODK_HEADER = /geo.?(point|shape|trace)/i;

const letterFinding = (text) => ({ code: 'position-unreadable', variant: 'letter', params: { text: excerpt(text) } });

/**
 * Reads one axis as a number, as null when blank, or as a finding. A header such as "Longitude (W)" gives
 * the sign where a cell has no letter of its own.
 */
function axisReader(table, choices, questions, axis) {
  const column = choices.columns[axis];
  if (column === undefined) return () => null;
  const spell = axis === 'longitude' ? letterOSpeller(table, column, choices, questions) : (text) => text;
  const header = table.headers[column];
  const side = readHeader(header).notes.map((note) => note.replace('°', '').trim())
    .find((note) => hemisphereSign(note, axis) < 0);

  function readText(text) {
    if (text === '') return null;
    const decimal = readDecimal(text);
    if (!Number.isNaN(decimal)) return decimal;
    const spelt = spell(text);
    if (spelt === null) return letterFinding(text);
    const degrees = readDegrees(spelt, axis);
    return Number.isNaN(degrees) ? axisFinding(text, axis) : degrees;
  }

  return (cells) => {
    const cell = cells[column];
    const degrees = typeof cell === 'number' ? cell : readText(valueText(cell));
    if (!side || typeof degrees !== 'number' || /[a-z]/i.test(cell)) return degrees;
    const spelt = spell(side);
    if (spelt === null) return letterFinding(header);
    return hemisphereSign(spelt, axis) < 0 ? -Math.abs(degrees) : degrees;
  };
}

/** Reads the latitude and longitude columns as a shape. */
function axesReader(table, choices, questions) {
  const { columns } = choices;
  const readLatitude = axisReader(table, choices, questions, 'latitude');
  const readLongitude = axisReader(table, choices, questions, 'longitude');
  return (cells) => {
    const lat = readLatitude(cells);
    const lon = readLongitude(cells);
    if (typeof lat === 'number' && typeof lon === 'number') return { point: [lon, lat] };
    if (lat === null && lon === null) return null;
    return {
      finding: [lat, lon].find((axis) => axis?.code) ?? axisFinding('', lat === null ? 'latitude' : 'longitude'),
      text: [columns.latitude, columns.longitude].map((column) => valueText(cells[column]) || '?').join(' / '),
    };
  };
}

/** Reads a column of shapes, each in the order that the column is known to have. */
function shapeReader(table, choices, questions, { field, knownPlaces }) {
  const column = choices.columns[field];
  if (column === undefined) return () => null;
  const header = table.headers[column];
  const headerOrder = orderInHeader(header);
  const spell = letterOSpeller(table, column, choices, questions);
  const choice = field === 'point' && choices.columns.polygon !== undefined ? 'pointOrder' : 'pairOrder';
  const asStored = (position) => (choices.swapAxes ? swapPosition(position) : position);

  function orderQuestion(shape, text) {
    const shapes = sampleRows(table, column).map(({ cells }) => readShape(cells[column]))
      .filter((other) => other?.isOrderOpen).concat(shape);
    const positions = shapes.map((other) => asStored(firstPosition(other)));
    const { order, isSettled } = orderOfColumn(positions, knownPlaces());
    // ODK writes latitude first, and so do people and map apps where a cell holds a single pair.
    const usual = ODK_HEADER.test(header) || shapes.every((other) => other.point) ? 'lat-lon' : null;
    const place = positions[positions.length - 1];
    return {
      choice,
      header,
      example: excerpt(text),
      readings: { 'lat-lon': place, 'lon-lat': swapPosition(place) },
      answer: choices[choice] ?? order ?? usual,
      isSettled: isSettled && !choices[choice],
    };
  }

  function inColumnOrder(shape, text, ownPoint) {
    // The row's own point takes the place of a bare pair.
    if (ownPoint && shape.isBarePair) return shape;
    const order = headerOrder
      ?? (ownPoint && ORDERS[wayByOwnPoint(shape, ownPoint)])
      ?? questions.answerTo(choice, () => orderQuestion(shape, text))
      ?? ORDERS[wayByRange(asStored(firstPosition(shape)))];
    if (!order) return { finding: { code: 'order-ambiguous', params: { text: excerpt(text) } }, text };
    return order === 'lon-lat' ? swapShape(shape) : shape;
  }

  return (cells, findOwnPoint) => {
    const cell = cells[column];
    const shape = readShape(cell);
    if (!shape) return null;
    if (shape.finding && !shape.geometry) return { finding: shape.finding, text: valueText(cell) };
    if (shape.isOrderOpen) return inColumnOrder(shape, valueText(cell), findOwnPoint());
    if (shape.order && headerOrder) return shape.order === headerOrder ? shape : swapShape(shape);
    if (!shape.hasLetters) return shape;
    const text = valueText(cell);
    const spelt = spell(text);
    if (spelt === null) return { finding: letterFinding(text), text };
    return spelt === text ? shape : readShape(spelt);
  };
}

/**
 * Makes the reader of a row's shape, from its boundary, its latitude and longitude, or its point cell,
 * in that order. A boundary that cannot be used never falls back to a point: it is `{ finding, text }`,
 * where `text` is GeoJSON if it can be, and else the cell.
 */
export function positionReader(table, choices, questions, siteFarms) {
  const readAxes = axesReader(table, choices, questions);
  const asStored = choices.swapAxes ? swapShape : (shape) => shape;

  /** Where the site's farms lie, and the file's points that have a column for each axis. */
  function knownPlaces() {
    const readUncounted = axesReader(table, choices, new Questions());
    const inFile = sampleOf(table.rows).map(({ cells }) => asStored(readUncounted(cells))?.point);
    return sampleOf(siteFarms.filter(isMapped)).map(positionOf).concat(inFile.filter(Boolean));
  }

  const readBoundary = shapeReader(table, choices, questions, { field: 'polygon', knownPlaces });
  const readPoint = shapeReader(table, choices, questions, { field: 'point', knownPlaces });

  /** A point cell's order may be only the usual one, and then it does not outweigh the user's answer. */
  function pointInCell(cells) {
    const shape = readPoint(cells, () => undefined);
    return shape?.isOrderOpen && choices.pairOrder ? undefined : shape?.point;
  }

  function readAsWritten(cells) {
    const axes = readAxes(cells);
    const ownPoint = axes?.point;
    let shape = readBoundary(cells, () => ownPoint ?? pointInCell(cells));
    if (!shape || shape.isBarePair) {
      const other = readPoint(cells, () => ownPoint);
      if (other && !(other.finding && (shape || ownPoint))) shape = other;
    }
    if (!shape || !ownPoint) return shape ?? axes;
    if (shape.isBarePair) return { point: ownPoint, accuracyM: shape.accuracyM };
    return wayByOwnPoint(shape, ownPoint) === 'turned' ? swapShape(shape) : shape;
  }

  return (cells) => {
    const shape = asStored(readAsWritten(cells));
    return shape?.finding ? { finding: shape.finding, text: cellText(shape.geometry) || shape.text } : shape;
  };
}
