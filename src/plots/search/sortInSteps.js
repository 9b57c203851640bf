import { eachInSteps } from '../steps.js';
import { wordsOf } from '../words.js';

const RUN_LENGTH = 1024;
const NUMBER_WIDTH = 16;

/** The key that sorts a text as people do: without case or accents, and M1-2 before M1-10. */
export const naturalKey = (text) => (
  text ? wordsOf(text).join(' ').replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0')) : null
);

function* merge(left, right, compare) {
  const merged = new Array(left.length + right.length);
  let [fromLeft, fromRight] = [0, 0];
  for (let at = 0; at < merged.length; at += 1) {
    const takesLeft = fromRight === right.length
      || (fromLeft < left.length && compare(left[fromLeft], right[fromRight]) <= 0);
    merged[at] = takesLeft ? left[fromLeft] : right[fromRight];
    if (takesLeft) fromLeft += 1;
    else fromRight += 1;
    if (at % RUN_LENGTH === 0) yield 1;
  }
  return merged;
}

/** Steps to the items in order of `keyOf(item)`, a text or number. Ties keep their order; null comes last. */
export function* sortInSteps(items, keyOf, descending = false) {
  const keyed = [];
  yield* eachInSteps(items, (item) => keyed.push({ item, key: keyOf(item) }));
  const compare = (a, b) => {
    if (a.key === b.key) return 0;
    if (a.key === null || b.key === null) return a.key === null ? 1 : -1;
    return (a.key < b.key) === descending ? 1 : -1;
  };

  function* sort(part) {
    if (part.length <= RUN_LENGTH) return part.sort(compare);
    const half = Math.floor(part.length / 2);
    return yield* merge(yield* sort(part.slice(0, half)), yield* sort(part.slice(half)), compare);
  }
  return (yield* sort(keyed)).map(({ item }) => item);
}
