// Finds the plots that a list or a buyer's message names, by plot ID, member ID or the EU file's own code.
import { asTyped, plotIdKey } from '../farm/plotIds.js';
import { idStartOf } from '../formats/export/euNames.js';
import { eachInSteps } from '../steps.js';
import { fold, foldList } from '../words.js';

const BETWEEN_TOKENS = /[\s,;:|"'`“”„‘’«»()[\]{}<>*!?=#•·…–—]+/;
const EDGE_MARKS = /^[-._/]+|[-._/]+$/g;
// One token that is its own key, as most codes are. Testing for that is ten times as fast as making the key.
const TIDY_CODE = /^[\dA-Z]([-\dA-Z_/.]*[\dA-Z])?$/;
const ID_START = /^[0-9a-f]{8}$/i;
const NUMBER = /^\d+$/;
const MONTHS = new Set(foldList(`january, february, march, april, may, june, july, august, september, october,
  november, december, janvier, février, mars, avril, mai, juin, juillet, août, septembre, octobre, novembre,
  décembre`));
const COUNTED = new Set(foldList('plots, farms, farmers, days, parcelles, producteurs, jours, ha, hectares, kg'));

const tokensOf = (text) => asTyped(text.normalize('NFC')).split(BETWEEN_TOKENS)
  .map((token) => token.replace(EDGE_MARKS, ''))
  .filter(Boolean);

// Spaces do not matter, except that "M1-1 2" is not M1-12.
const keyOf = (tokens) => plotIdKey(tokens.join(' ').replace(/(\d) (?=\d)/g, '$1,'));

/** "M0-00" for M1-10, and for every code of its length. */
function patternOf(key) {
  // A replacement for each digit takes Hermes eight times as long.
  let pattern = '';
  for (let at = 0; at < key.length; at += 1) pattern += key[at] >= '0' && key[at] <= '9' ? '0' : key[at];
  return pattern;
}

/** "M0-0" for M1-10, and for every code of its series. */
const seriesOf = (key) => key.replace(/\d+/g, '0');

/** Whether it could be nothing but a code, unlike "12" or "North". */
const isDistinct = (key) => ID_START.test(key) || (!NUMBER.test(key) && /[\d_/-]/.test(key));

const books = new WeakMap();

function* codeBookOf(farms) {
  if (books.has(farms)) return books.get(farms);
  const book = {
    plots: new Map(), members: new Map(), patterns: new Set(), series: null, mostTokens: 1, longest: 0,
  };
  const enter = (byKey, key, farm) => {
    if (byKey.has(key)) byKey.get(key).push(farm);
    else byKey.set(key, [farm]);
    book.longest = Math.max(book.longest, key.length);
  };
  const enterCode = (byKey, code, farm) => {
    const tokens = TIDY_CODE.test(code) ? null : tokensOf(code);
    const key = tokens ? keyOf(tokens) : code;
    enter(byKey, key, farm);
    book.patterns.add(patternOf(key));
    if (tokens) book.mostTokens = Math.max(book.mostTokens, tokens.length);
  };
  yield* eachInSteps(farms, (farm) => {
    if (farm.plotId) enterCode(book.plots, farm.plotId, farm);
    if (farm.memberId) enterCode(book.members, farm.memberId, farm);
    // A file that was sent before the plot had its ID still calls it by the start of this one.
    enter(book.plots, idStartOf(farm).toUpperCase(), farm);
    enter(book.plots, farm.id.toUpperCase(), farm);
  });
  book.series = new Set(Array.from(book.patterns, seriesOf));
  books.set(farms, book);
  return book;
}

const knows = (book, key) => book.plots.has(key) || book.members.has(key);

const couldBeCode = (book, key) => knows(book, key) || book.series.has(seriesOf(key)) || ID_START.test(key);

/**
 * Parts "M1-1M1-10Thanks", which is what a one-line field may leave of three lines, and "M1-1/M1-2". A token
 * stays whole unless all of it is codes and words, so that M1-1A is never taken for M1-1.
 */
function unglue(book, token) {
  if (couldBeCode(book, plotIdKey(token))) return [token];
  const pieces = [];
  let rest = token;
  const startsWithCode = (length) => {
    const key = plotIdKey(rest.slice(0, length));
    const endsHere = !/^(\d\d|[a-z][a-z])/.test(rest.slice(length - 1, length + 1));
    return endsHere && isDistinct(key) && couldBeCode(book, key);
  };
  while (rest) {
    let length = Math.min(rest.length, book.longest);
    while (length > 0 && !startsWithCode(length)) length -= 1;
    const word = pieces.length === 0 ? /^[A-ZÀ-Þ]?[a-zß-ÿ]{2,}(?=[A-Z./])/ : /^[A-ZÀ-Þ][a-zß-ÿ]+/;
    const piece = rest.slice(0, length) || word.exec(rest)?.[0];
    if (!piece) return [token];
    pieces.push(piece);
    rest = rest.slice(piece.length).replace(/^[./&+]+/, '');
  }
  return pieces;
}

/** The text as `{ text, key }` mentions. Tokens are joined where a code has a space in it. */
function* mentionsIn(book, text) {
  const tokens = [];
  yield* eachInSteps(tokensOf(text), (token) => unglue(book, token).forEach((piece) => tokens.push(piece)));
  const mentions = [];
  let next = 0;
  yield* eachInSteps(tokens, (_, at) => {
    if (at < next) return;
    const run = tokens.slice(at, at + book.mostTokens);
    while (run.length > 1 && !couldBeCode(book, keyOf(run))) run.pop();
    mentions.push({ text: run.join(' '), key: keyOf(run) });
    next = at + run.length;
  });
  return mentions;
}

/** "3 plots", and both numbers of "12 March 2026". */
const isQuantity = ({ key }, at, mentions) => {
  if (!NUMBER.test(key)) return false;
  const [before, after] = [at - 1, at + 1].map((index) => fold(mentions[index]?.key ?? ''));
  return COUNTED.has(after) || MONTHS.has(after) || MONTHS.has(before);
};

/** The farms that some keys name. A member stands for all their plots, unless one of those is named too. */
function farmsNamed(book, keys) {
  const plots = new Set(keys.flatMap((key) => book.plots.get(key) ?? []));
  const members = keys.filter((key) => !book.plots.has(key)).map((key) => book.members.get(key) ?? []);
  return [...plots, ...members.filter((farms) => !farms.some((farm) => plots.has(farm))).flat()];
}

/**
 * Steps to `{ farms, missing, isSure }`: the farms that a text names, the codes in it that name none, and
 * whether it is surely about codes. A bare "12" may also be a street number, and "M0" a code half typed.
 */
export function* findCodes(farms, text) {
  const book = yield* codeBookOf(farms);
  const mentions = (yield* mentionsIn(book, text)).filter((...mention) => !isQuantity(...mention));
  const isList = mentions.every(({ key }) => knows(book, key)) && (mentions.length > 1 || /\d/.test(text));
  const hasDistinct = mentions.some(({ key }) => (
    isDistinct(key) && (knows(book, key) || book.patterns.has(patternOf(key)))
  ));
  // Among distinct codes and prose, small numbers count the lines and long ones are seldom members.
  const counts = (key) => isList || !hasDistinct || isDistinct(key) || (/^\d{3,}$/.test(key) && book.plots.has(key));

  const keys = [];
  const missing = [];
  const unique = new Map(mentions.map(({ key, text: written }) => [key, written]));
  yield* eachInSteps([...unique], ([key, written]) => {
    if (!counts(key)) return;
    if (knows(book, key)) keys.push(key);
    else if (/\d/.test(key) && (couldBeCode(book, key) || /^[A-Z]/.test(written))) missing.push(written);
  });
  return { farms: farmsNamed(book, keys), missing, isSure: mentions.length > 0 && (isList || hasDistinct) };
}
