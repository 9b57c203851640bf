import { givenCommodity, givenSize, isMapped } from '../../farm/fields.js';
import { positionOf } from '../../geometry/coordinates.js';
import { distanceM } from '../../geometry/distance.js';
import { excerpt } from '../../words.js';

const NOTHING = '–';

function geometryChange(before, after, words) {
  const [from, to] = [before, after].map((farm) => words.geometry(farm.geometryType));
  if (before.computedAreaHa && after.computedAreaHa) {
    return `${from} ${words.area(before.computedAreaHa)} → ${words.area(after.computedAreaHa)}`;
  }
  if (from !== to || !isMapped(before) || !isMapped(after)) return `${from} → ${to}`;
  return words.moved(Math.ceil(distanceM(positionOf(before), positionOf(after))));
}

function sizeChange(before, after, words) {
  const textOf = (farm) => (givenSize(farm) === null
    ? farm.unreadSize?.text ?? NOTHING
    : `${words.number(farm.declaredSize)} ${words.unit(farm.sizeUnit)}`);
  const sharesUnit = givenSize(before) !== null && givenSize(after) !== null
    && before.sizeUnit === after.sizeUnit;
  return `${sharesUnit ? words.number(before.declaredSize) : textOf(before)} → ${textOf(after)}`;
}

const TEXT_OF = {
  country: (farm) => farm.unreadCountry?.text ?? farm.country,
  commodity: (farm, words) => (
    farm.commodityOther ?? (givenCommodity(farm) && words.commodity(farm.commodity))
  ),
  capturedAt: (farm, words) => farm.capturedAt && words.date(farm.capturedAt),
  accepted: (farm, words) => words.number(farm.accepted?.length ?? 0),
};

/**
 * How a field changes, such as "point → boundary" or "2.4 → 1.9 ha". `words` spells a `geometry` type,
 * `commodity`, `unit`, `number`, `area` or `date` in the reader's language, and that a point has `moved`.
 */
export function changeText(field, before, after, words) {
  if (field.name === 'geometry') return geometryChange(before, after, words);
  if (field.name === 'size') return sizeChange(before, after, words);
  const textOf = (farm) => excerpt((TEXT_OF[field.name] ?? field.valueOf)(farm, words) || NOTHING);
  return `${textOf(before)} → ${textOf(after)}`;
}
