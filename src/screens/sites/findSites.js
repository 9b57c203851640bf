import Fuse from 'fuse.js';

const SEARCH = {
  keys: ['site.name', 'site.village', 'site.district', 'site.agentName'],
  threshold: 0.3,
  ignoreDiacritics: true,
  ignoreLocation: true,
  ignoreFieldNorm: true,
  includeScore: true,
};
const SHORTEST_WITH_SLIP = 4;
const SWAP_SCORE = 0.2;

// Fuse counts two swapped letters as two mistakes, which is too many for a short name.
const withLettersSwapped = (word) => (word.length < SHORTEST_WITH_SLIP ? [] : [...word.slice(1)].map(
  (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
));

/** Each site that holds `word`, with a score from 0 (exactly) to 1. */
const scoresOf = (word, loose, exact) => {
  const swapped = withLettersSwapped(word).flatMap((variant) => exact.search(variant));
  return new Map([
    ...swapped.map(({ item }) => [item, SWAP_SCORE]),
    ...loose.search(word).map(({ item, score }) => [item, score]),
  ]);
};

/**
 * The sites that match every word of `query`, in any order and field, the best first; else the latest
 * first.
 */
export const findSites = (summaries, query) => {
  const latestFirst = [...summaries].sort((a, b) => Date.parse(b.editedAt) - Date.parse(a.editedAt));
  const words = query.match(/[^\s,]+/g);
  if (!words) return latestFirst;

  const [loose, exact] = [SEARCH, { ...SEARCH, threshold: 0 }].map((options) => new Fuse(summaries, options));
  const scores = words.map((word) => scoresOf(word, loose, exact));
  const total = (summary) => scores.reduce((sum, score) => sum + score.get(summary), 0);
  return latestFirst.filter((summary) => scores.every((score) => score.has(summary)))
    .sort((a, b) => total(a) - total(b));
};
