import { unitNamed } from '../../units.js';
import { fold, foldList, wordsOf } from '../../words.js';
import {
  CODE_WORDS, FILLER_WORDS, HEADER_WORDS, NUMBER_WORDS,
} from './headerWords.js';

export const IMPORT_FIELDS = Object.keys(HEADER_WORDS);

// The lower the rank, the surer the match.
export const RANKS = {
  own: 0, usual: 1, numbered: 2, grouped: 3, vague: 4, ending: 5, lastResort: 6, place: 7,
};
const MAX_HEADER_LENGTH = 300;
const MAX_UNIT_WORDS = 2;
const NOTE = /[([]([^()[\]]*)[)\]]/g;

const FILLERS = new Set(foldList(FILLER_WORDS));
const keyOf = (words) => words.filter((word) => !FILLERS.has(word)).join('');

const fieldsBy = (kind) => new Map(IMPORT_FIELDS.flatMap((field) => (
  HEADER_WORDS[field][kind]?.split(',').map((name) => [keyOf(wordsOf(name)), field]) ?? []
)));
const FIELDS = {
  own: new Map(IMPORT_FIELDS.map((field) => [fold(field), field])),
  ...Object.fromEntries(['usual', 'coded', 'vague', 'ending', 'lastResort', 'place'].map((kind) => [kind, fieldsBy(kind)])),
};

function matchWhole(words, kinds = ['own', 'usual', 'vague', 'lastResort', 'place']) {
  const key = keyOf(words);
  const kind = kinds.find((name) => FIELDS[name].has(key));
  return kind && { field: FIELDS[kind].get(key), rank: RANKS[kind] };
}

const MARKS = [[RANKS.usual, foldList(CODE_WORDS)], [RANKS.numbered, foldList(NUMBER_WORDS)]];

/** "Plot ID", "Code parcelle" or "No. Anggota". */
function matchCoded(words) {
  const key = keyOf(words);
  for (const [rank, marks] of MARKS) {
    const subject = marks.flatMap((mark) => [
      key.startsWith(mark) && key.slice(mark.length), key.endsWith(mark) && key.slice(0, -mark.length),
    ]).find((rest) => FIELDS.coded.has(rest));
    if (subject) return { field: FIELDS.coded.get(subject), rank };
  }
  return undefined;
}

/** The unit at the end of "size_acres" or "Area in square metres", and the words before it. */
function splitUnit(words) {
  for (let count = Math.min(MAX_UNIT_WORDS, words.length); count > 0; count -= 1) {
    const word = words.slice(-count).join(' ');
    if (unitNamed(word)) return { rest: words.slice(0, -count), unit: word };
  }
  return { rest: words, unit: null };
}

function matchWords(words, hasUnitNote) {
  const { rest, unit } = splitUnit(words);
  const match = matchWhole(words) ?? matchCoded(words);
  if (match && !(match.field === 'size' && hasUnitNote)) return match;
  // A unit makes "Area" a plot's size, but "Total area" stays the whole farm's.
  const size = match ?? (unit && (rest.length === 0 ? { field: 'size' } : matchWhole(rest)));
  if (size?.field !== 'size') return undefined;
  return size.rank === RANKS.lastResort ? size : { field: 'size', rank: RANKS.usual };
}

function matchInGroup(name, hasUnitNote) {
  const parts = name.split(/[-/:.]/);
  const match = parts.length > 1 && matchWords(wordsOf(parts.pop()), hasUnitNote);
  // "household-size" and "meta-id" are no plot's size or id.
  const isSure = match && match.rank < RANKS.grouped && !(match.rank === RANKS.own && ['size', 'id'].includes(match.field));
  return isSure ? { field: match.field, rank: RANKS.grouped } : undefined;
}

const matchEnding = (words) => (
  matchWhole(words.slice(-2), ['ending']) ?? matchWhole(words.slice(-1), ['ending'])
);

/**
 * What a header says: the `field` that it names and how surely (`rank`), if any; the word of a
 * `unit` that it gives; and its `notes` in brackets.
 */
export function readHeader(header) {
  const text = header.slice(-MAX_HEADER_LENGTH).normalize('NFKC').replace(/([a-z])([A-Z][a-z])/g, '$1 $2');
  const notes = Array.from(text.matchAll(NOTE), (match) => match[1].trim());
  // Registries' templates mark a header with a star, and explain it after that.
  const name = text.replace(NOTE, ' ').replace(/\*[^]*$/, (rest, index) => (index > 0 ? '' : rest));
  const words = wordsOf(name);
  const notedUnit = notes.map((note) => splitUnit(wordsOf(note)).unit).find(Boolean);
  const match = matchWords(words, notedUnit) ?? matchInGroup(name, notedUnit) ?? matchEnding(words);
  return { ...match, unit: notedUnit ?? splitUnit(words).unit, notes };
}
