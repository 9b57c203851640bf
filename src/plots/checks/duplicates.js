import { BoxTree } from '../geometry/BoxTree.js';
import { atSamePlace, samePlaceBox } from './comparisons.js';

function nameKey(name) {
  const key = name.normalize('NFKC').toLowerCase();
  // Names seldom hold tabs or line breaks, and a regular expression is slow on Hermes.
  return key.split(key.includes('\t') || key.includes('\n') ? /\s/ : ' ').join('');
}

export const duplicateFinding = (row) => (
  row === null ? { code: 'duplicate', variant: 'site' } : { code: 'duplicate', variant: 'file', params: { row: String(row) } }
);

function entryFor(farm, row) {
  const { longitude, latitude } = farm;
  return {
    farm,
    row,
    box: {
      west: longitude, south: latitude, east: longitude, north: latitude,
    },
  };
}

/** Finds the farm that has the same name as another and lies within 1 m of it. */
export class DuplicateIndex {
  // A tree for each name, since one producer may have thousands of plots.
  byName = new Map();

  /** `row` is null for a farm of the site. */
  add(farm, row, key = nameKey(farm.farmerName)) {
    if (!this.byName.has(key)) this.byName.set(key, new BoxTree());
    this.byName.get(key).add(entryFor(farm, row));
  }

  /** Adds a row's farm and returns null, or returns the finding that names what it duplicates. */
  admit(farm, row) {
    const key = nameKey(farm.farmerName);
    let twin = null;
    this.byName.get(key)?.some(samePlaceBox(farm), (entry) => {
      twin = atSamePlace(farm, entry.farm) ? entry : null;
      return twin !== null;
    });
    if (twin) return duplicateFinding(twin.row);
    this.add(farm, row, key);
    return null;
  }
}
