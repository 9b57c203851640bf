import { searchedTexts } from '../farm/fields.js';
import { eachInSteps } from '../steps.js';
import { remembering, wordsOf } from '../words.js';
import { findCodes } from './findCodes.js';

// Part of a number, or a script that is written without spaces.
const MATCHES_ANYWHERE = /^\d{3,}$|[\u0e00-\u0eff\u2e80-\uffff]/;
// Also found without their marks: N'Guessan and 020 000 0001, but not M1-1, which would become M11.
const JOINS_UP = /^(\D+|\d{7,})$/;
const MARK = /['’-]/;
const MARKED_WORD = /\S+['’-]\S+/g;
const SHORTEST_FINISHED_WORD = 3;

const spellingsOf = (words) => (
  words.length > 1 && JOINS_UP.test(words.join('')) ? [words.join(' '), words.join('')] : [words.join(' ')]
);

/** The spellings of a text, and of each N'Guessan among its words. */
function wordLineIn(text) {
  const words = wordsOf(text);
  const marked = words.length > 2 && MARK.test(text) && text.match(MARKED_WORD);
  return spellingsOf(words).concat(marked ? marked.map(wordsOf).flatMap(spellingsOf) : []).join(' | ');
}

const wordLines = new WeakMap();

/** All of a farm's words, with a space on either side of each. */
function wordLineOf(farm, lineIn) {
  let line = wordLines.get(farm);
  if (line === undefined) {
    line = ` ${searchedTexts(farm).map(lineIn).join(' | ')} `;
    wordLines.set(farm, line);
  }
  return line;
}

/** The farms in which each term starts a word. Where several terms all fit whole words, only those. */
function* findWords(farms, terms) {
  const starts = terms.map((term) => term.map((text) => (MATCHES_ANYWHERE.test(text) ? text : ` ${text}`)));
  const wholes = terms.map((term) => term.map((text) => ` ${text} `));
  const isFinished = terms.length > 1 && terms[terms.length - 1][0].length >= SHORTEST_FINISHED_WORD;
  const lineIn = remembering(wordLineIn);
  const [started, whole] = [[], []];
  yield* eachInSteps(farms, (farm) => {
    const line = wordLineOf(farm, lineIn);
    const isInLine = (term) => term.some((text) => line.includes(text));
    if (!starts.every(isInLine)) return;
    started.push(farm);
    if (isFinished && wholes.every(isInLine)) whole.push(farm);
  });
  return whole.length > 0 ? whole : started;
}

/**
 * Steps to `{ farms, missing }`: what a search finds, by codes or else by words in any order. `missing` lists
 * the codes that name no farm, and is null after a search by words.
 */
export function* searchFarms(farms, query) {
  if (wordsOf(query).length === 0) return { farms, missing: null };
  const { isSure, ...byCodes } = yield* findCodes(farms, query);
  if (isSure) return byCodes;
  const terms = [];
  yield* eachInSteps(query.split(/\s+/), (term) => terms.push(spellingsOf(wordsOf(term))));
  const byWords = yield* findWords(farms, terms.filter(([text]) => text));
  const namesCodes = byCodes.farms.length + byCodes.missing.length > 0;
  return byWords.length === 0 && namesCodes ? byCodes : { farms: byWords, missing: null };
}
