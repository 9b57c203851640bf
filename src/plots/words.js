const ACCENTS = /[\u0300-\u036f\u200b-\u200f\ufeff]/g;
const BETWEEN_WORDS = /[^a-z0-9\u00c0-\u1fff\u2c00-\uffff]+/;

/** The words of a header or keyword, without case, accents or punctuation. */
export const wordsOf = (text) => (
  text.normalize('NFKD').replace(ACCENTS, '').toLowerCase().split(BETWEEN_WORDS)
    .filter(Boolean)
);

/** One spelling for "Hévéa", "HEVEA" and " hevea. ", or for "farmer_name" and "Farmer Name". */
export const fold = (text) => wordsOf(text).join('');

export const foldList = (list) => list.split(',').map(fold);

/** Turns `{ meaning: 'word, other word' }` into a function from any spelling to its meaning. */
export function wordTable(table) {
  let meanings;
  return (text) => {
    meanings ??= new Map(Object.entries(table).flatMap(([meaning, list]) => (
      foldList(list).map((word) => [word, meaning])
    )));
    return meanings.get(fold(text));
  };
}

const NO_VALUE = new Set([
  '-', '--', '---', '–', '—', '?', 'na', 'n/a', 'n.a.', 'n/d', '#n/a', 'nan', 'null', 'none', 'nil', 'undefined',
]);

// Nearly every cell is told from these by its first letter, which saves lowering its case.
const NO_VALUE_STARTS = new Set(Array.from(NO_VALUE).flatMap(([first]) => [first, first.toUpperCase()]));

/** Whether trimmed text is what people and programs write for "nothing here". */
export const meansNothing = (text) => (
  text === '' || (NO_VALUE_STARTS.has(text[0]) && text.length < 10 && NO_VALUE.has(text.toLowerCase()))
);

/** Shortens a user's text for quoting in a message. */
export const excerpt = (text) => (text.length > 40 ? `${text.slice(0, 40)}…` : text);

/** Saves reading the same word again for each of 20,000 rows. */
export function remembering(read) {
  const results = new Map();
  return (key) => {
    const known = results.get(key);
    if (known !== undefined || results.has(key)) return known;
    return results.set(key, read(key)).get(key);
  };
}
