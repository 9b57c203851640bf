const NOT_ASCII = /[\u0080-\uffff]/g;

export function bytesOf(text) {
  // Each half of a surrogate pair counts for two of its four bytes.
  const extraBytes = (letter) => (letter < '\u0800' || (letter >= '\ud800' && letter <= '\udfff') ? 1 : 2);
  return (text.match(NOT_ASCII) ?? []).reduce((sum, letter) => sum + extraBytes(letter), text.length);
}

/**
 * Deals pieces, `{ text, bytes, producer }`, into as many parts as the limits call for, in order.
 * @param {object[]} pieces
 * @param {{head: string, between: string, foot: string}} frame
 * @param {{bytes: number, rows: number, producers: number}} limits
 * @returns {object[][]}
 */
export function dealIntoParts(pieces, frame, limits) {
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
