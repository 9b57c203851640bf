import { eachInSteps } from '../../steps.js';
import { hectaresOf } from '../../units.js';

const NOT_ASCII = /[\u0080-\uffff]/g;

function bytesOf(text) {
  // Each half of a surrogate pair counts for two of its four bytes.
  const extraBytes = (letter) => (letter < '\u0800' || (letter >= '\ud800' && letter <= '\udfff') ? 1 : 2);
  return (text.match(NOT_ASCII) ?? []).reduce((sum, letter) => sum + extraBytes(letter), text.length);
}

/** A farm's piece of a file. Counting bytes is slow, so it passes over `coordinates`, which are ASCII. */
export const pieceOf = (farm, before, coordinates, after) => ({
  farm, text: `${before}${coordinates}${after}`, bytes: bytesOf(before + after) + coordinates.length,
});

function dealIntoParts(pieces, frame, limits) {
  const room = limits.bytes - bytesOf(frame.head + frame.foot);
  const parts = [];
  let part = null;
  let used = 0;
  let producers = 0;
  pieces.forEach((piece, index) => {
    const bytes = piece.bytes + frame.between.length;
    if (piece.producer !== pieces[index - 1]?.producer) producers += 1;
    if (!part || used + bytes > room || part.length === limits.rows || producers > limits.producers) {
      part = [];
      parts.push(part);
      used = 0;
      producers = 1;
    }
    part.push(piece);
    used += bytes;
  });
  return parts;
}

/** In one join, since adding to megabytes of text copies them. */
function textOf(part, { head, between, foot }) {
  const texts = part.map((piece) => piece.text);
  texts[0] = head + texts[0];
  texts[texts.length - 1] += foot;
  return texts.join(between);
}

/**
 * Deals pieces, in order, into as many numbered files as the limits call for.
 * @param {Array<{farm: Farm, text: string, bytes: number, producer: ?string}>} pieces
 * @param {string} stem the name of the file, less its part number and extension
 * @param {{head: string, between: string, foot: string, extension: string, mimeType: string}} frame
 * @param {{bytes: number, rows: number, producers: number}} limits
 */
export function* filesOf(pieces, stem, frame, limits) {
  const parts = dealIntoParts(pieces, frame, limits);
  const files = [];
  yield* eachInSteps(parts, (part, index) => files.push({
    name: `${stem}${parts.length > 1 ? `-part${index + 1}` : ''}.${frame.extension}`,
    mimeType: frame.mimeType,
    text: textOf(part, frame),
    pieces: part,
    farmCount: part.length,
    hectares: part.reduce((sum, piece) => sum + hectaresOf(piece.farm), 0),
    part: index + 1,
    parts: parts.length,
  }), 1, 1);
  return files;
}
