// Positions as forms and people write them: pairs of numbers, with no word on their type.
import { readDegrees, splitPair } from './degrees.js';
import { readDecimal } from './numbers.js';
import { UNREADABLE } from './shapes.js';
import { numbersIn, plainVertices } from './vertices.js';

const OPENING = '([';
const CLOSING = ')]';

/** Beside decimal points, two to four numbers between commas, else null. */
function numbersBetweenCommas(text) {
  const numbers = text.includes('.') ? text.split(',', 5).map((part) => readDecimal(part.trim())) : [];
  return numbers.length >= 2 && numbers.length <= 4 && !numbers.includes(NaN) ? numbers : null;
}

/** `numbers` as written, or latitude first where hemisphere letters have named the axes. Else null. */
function readVertex(text) {
  const hasCommas = text.includes(',');
  const numbers = hasCommas ? numbersBetweenCommas(text) : numbersIn(text);
  if (numbers) return { numbers, hasCommas };
  const pair = Number.isNaN(readDegrees(text, 'latitude')) && splitPair(text);
  if (!pair) return null;
  return {
    numbers: [readDegrees(pair[0], 'latitude'), readDegrees(pair[1], 'longitude')],
    hasCommas,
    hasLetters: /[a-z]/i.test(text),
  };
}

const isBracketed = (text) => OPENING.includes(text[0]) && CLOSING.includes(text[text.length - 1]);

const inside = (text) => text.slice(1, -1).trim();

function splitBracketed(text) {
  const list = isBracketed(inside(text)) ? inside(text) : text;
  return isBracketed(list) ? inside(list).split(/[)\]][\s,;]*[([]/) : [];
}

// The ways of cutting a cell into vertices. The first in which every piece is a vertex counts.
const CUTS = [
  { by: 'semicolon', cut: (text) => (text.includes(';') ? text.split(';') : []) },
  { by: 'nothing', cut: (text) => [text] },
  { by: 'brackets', cut: splitBracketed },
  { by: 'space', cut: (text) => (text.includes('.') ? text.replace(/, +/g, ',').split(/\s+/) : []) },
  { by: 'line', cut: (text) => text.split(/[|\n]/) },
  { by: 'comma', cut: (text) => (text.includes('.') ? text.split(',') : []) },
];

function verticesOf(pieces) {
  const vertices = [];
  for (let index = 0; index < pieces.length; index += 1) {
    const piece = pieces[index].trim();
    const vertex = piece && readVertex(piece);
    if (vertex === null) return [];
    if (vertex) vertices.push(vertex);
  }
  return vertices;
}

/** The order that ODK's "lat lon altitude accuracy; …" or KML's "lon,lat,altitude …" implies, else null. */
function orderOfForm(by, numbers, hasCommas) {
  if (numbers.length === 2) return null;
  if (!hasCommas) return by === 'semicolon' || by === 'nothing' ? 'lat-lon' : null;
  const isKml = numbers.length === 3 && (by === 'space' || (by === 'nothing' && numbers[2] === 0));
  return isKml ? 'lon-lat' : null;
}

function shapeOf(by, vertices, { knownOrder, hasCommas, hasLetters }) {
  const formOrder = knownOrder ?? orderOfForm(by, vertices[0], hasCommas);
  const positions = vertices.map((numbers) => (
    formOrder === 'lon-lat' ? [numbers[0], numbers[1]] : [numbers[1], numbers[0]]
  ));
  const isPoint = positions.length === 1 && by !== 'semicolon';
  const shape = isPoint ? { point: positions[0], isBarePair: true } : { corners: positions };
  const worst = vertices.reduce((metres, numbers) => (numbers[3] > metres ? numbers[3] : metres), 0);
  if (worst > 0) shape.accuracyM = worst;
  if (hasLetters) shape.hasLetters = true;
  if (knownOrder || hasLetters) return shape;
  shape.order = formOrder ?? 'lat-lon';
  if (!formOrder) shape.isOrderOpen = true;
  return shape;
}

/**
 * @param {string} text trimmed
 * @param {'lon-lat'} [knownOrder] where what surrounds the text tells it
 * @returns {Shape}
 */
export function readPairs(text, knownOrder) {
  const odk = text.includes(';') && plainVertices(text.endsWith(';') ? text.slice(0, -1) : text, ';');
  if (odk) return shapeOf('semicolon', odk, { knownOrder });
  for (const { by, cut } of CUTS) {
    const vertices = verticesOf(cut(text));
    if (vertices.length === 0) continue;
    return shapeOf(by, vertices.map(({ numbers }) => numbers), {
      knownOrder, hasCommas: vertices[0].hasCommas, hasLetters: vertices.some((vertex) => vertex.hasLetters),
    });
  }
  const [list, ...others] = splitBracketed(text);
  return list && others.length === 0 && !isBracketed(list) ? readPairs(list, knownOrder) : UNREADABLE;
}
