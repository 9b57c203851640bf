import { fieldsOf, givenSize } from './fields.js';

/** A few letters and digits that change when a text does (FNV-1a). It is no secret and no proof. */
export function digest(text, length = 6) {
  const { imul } = Math;
  let hash = 0x811c9dc5;
  /* eslint-disable no-bitwise */
  for (let index = 0, { length: end } = text; index < end; index += 1) {
    hash = imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36).padStart(length, '0').slice(-length);
  /* eslint-enable no-bitwise */
}

/**
 * Stands for a point or a boundary. No corner can move without changing the area's nine digits or the
 * centroid.
 */
export function groundText(farm) {
  const measure = farm.computedAreaHa ?? farm.polygon?.join() ?? farm.unreadShape?.text;
  return `${farm.latitude} ${farm.longitude} ${farm.polygon?.length} ${measure}`;
}

export const sizeText = (farm) => (
  givenSize(farm) === null ? farm.unreadSize?.text ?? '' : `${farm.declaredSize} ${farm.sizeUnit}`
);

/** Changes with any field of a farm, and with its site. */
export const digestOfFarm = (farm) => digest(JSON.stringify([farm.siteId, ...fieldsOf(farm).map((field) => (
  field.name === 'geometry' ? groundText(farm) : field.valueOf(farm)
))]));
