import { groundText, sizeText } from '../farm/digest.js';
import { givenCommodity, isMapped } from '../farm/fields.js';
import { BoxTree } from '../geometry/BoxTree.js';
import { pointFootprint } from '../geometry/footprint.js';
import { atSamePlace, samePlaceBox } from './comparisons.js';

export function nameKey(name) {
  const key = name.normalize('NFKC').toLowerCase();
  // Names seldom hold tabs or line breaks, and a regular expression is slow on Hermes.
  return key.replaceAll(key.includes('\t') || key.includes('\n') ? /\s/g : ' ', '');
}

export const duplicateFinding = (row) => (
  row === null ? { code: 'duplicate', variant: 'site' } : { code: 'duplicate', variant: 'file', params: { row: String(row) } }
);

const entryFor = (farm, row) => ({ farm, row, box: pointFootprint(farm) });

const cropOf = (farm) => farm.commodityOther ?? givenCommodity(farm);

/** A boundary that is centred on a point says more than that point does, so it is no duplicate of it. */
const mayRepeat = (farm, other) => !(farm.polygon && !other.polygon)
  && (cropOf(farm) === cropOf(other) || !cropOf(farm) || !cropOf(other));

// Two plot IDs tell two farms apart, so farms that have one are kept apart, where others of them never look.
const numbered = (name) => `${name}\n`;

const unmappedKey = (farm) => (
  [nameKey(farm.farmerName), farm.memberId, cropOf(farm), sizeText(farm), groundText(farm)].join('\n')
);

/** Finds the farm of the same name within 1 m, unless their plot IDs or commodities tell them apart. */
export class DuplicateIndex {
  // Each name's `{ farm, row, tree }`. A second farm brings the tree, since one producer may have thousands.
  byName = new Map();

  hasNumbered = false;

  // The site's alone: a member may well have two unmapped plots of one size, so each matches one row.
  unmapped = new Map();

  treeOf(key) {
    const first = this.byName.get(key);
    if (!first.tree) {
      first.tree = new BoxTree();
      first.tree.add(entryFor(first.farm, first.row));
    }
    return first.tree;
  }

  twinUnder(key, farm) {
    if (!this.byName.has(key)) return null;
    let twin = null;
    this.treeOf(key).some(samePlaceBox(farm), (entry) => {
      twin = mayRepeat(farm, entry.farm) && atSamePlace(farm, entry.farm) ? entry : null;
      return twin !== null;
    });
    return twin;
  }

  /** `row` is null for a farm of the site. */
  add(farm, row, name = nameKey(farm.farmerName)) {
    if (isMapped(farm)) {
      const key = farm.plotId ? numbered(name) : name;
      if (farm.plotId) this.hasNumbered = true;
      if (this.byName.has(key)) this.treeOf(key).add(entryFor(farm, row));
      else this.byName.set(key, { farm, row, tree: null });
    } else if (row === null && !farm.plotId) {
      const alike = unmappedKey(farm);
      if (!this.unmapped.has(alike)) this.unmapped.set(alike, []);
      this.unmapped.get(alike).push({ farm, row });
    }
  }

  /** Adds a row's farm and returns null, or returns the `{ farm, row }` that it repeats. */
  admit(farm, row) {
    if (!isMapped(farm)) return this.unmapped.get(unmappedKey(farm))?.shift() ?? null;
    const name = nameKey(farm.farmerName);
    const twin = this.twinUnder(name, farm)
      ?? (farm.plotId || !this.hasNumbered ? null : this.twinUnder(numbered(name), farm));
    if (!twin) this.add(farm, row, name);
    return twin;
  }
}
