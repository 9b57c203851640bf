/** Cuts text into pieces of at most `length` units, never between the halves of a surrogate pair. */
export const cutText = (text, length) => {
  const pieces = [];
  let start = 0;
  while (start < text.length) {
    const splitsPair = text.codePointAt(start + length - 1) > 0xFFFF;
    const end = start + length - (splitsPair ? 1 : 0);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
};
