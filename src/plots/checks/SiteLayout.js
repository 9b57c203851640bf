import { positionOf } from '../geometry/coordinates.js';
import { footprintOf } from '../geometry/footprint.js';
import { finish } from '../steps.js';
import { findStrays } from './strays.js';

const CELLS_PER_DEGREE = 10;

const keyOf = ({ longitude, latitude }) => (
  Math.floor(longitude * CELLS_PER_DEGREE) * 2000 + Math.floor(latitude * CELLS_PER_DEGREE)
);

function cellFor({ count, lonSum, latSum }) {
  const mean = { longitude: lonSum / count, latitude: latSum / count };
  return {
    place: positionOf(mean), count, box: footprintOf(mean), group: null,
  };
}

/** Where a site's farms lie, counted in cells of about 11 km so that its strays are soon found again. */
export class SiteLayout {
  sums = new Map();

  /** By key, and null after a change that may matter. */
  cells = null;

  isOneGroup = false;

  /** `count` is 1 for a farm that comes, and -1 for one that goes. */
  tally(farm, count) {
    const key = keyOf(farm);
    let sum = this.sums.get(key);
    if (!sum) {
      sum = { count: 0, lonSum: 0, latSum: 0 };
      this.sums.set(key, sum);
    }
    sum.count += count;
    sum.lonSum += count * farm.longitude;
    sum.latSum += count * farm.latitude;
    if (sum.count === 0) this.sums.delete(key);
    if (!this.isOneGroup || sum.count === 0 || !this.cells?.has(key)) this.cells = null;
  }

  * settle() {
    const cells = new Map(Array.from(this.sums, ([key, sum]) => [key, cellFor(sum)]));
    this.isOneGroup = (yield* findStrays(Array.from(cells.values()))) === 1;
    this.cells = cells;
  }

  /** The `far-from-site` of a farm that was tallied, or null. */
  findingOf(farm) {
    if (this.cells === null) finish(this.settle());
    return this.isOneGroup ? null : this.cells.get(keyOf(farm))?.group.finding ?? null;
  }

  /** The same for a draft, as if it were saved in place of `saved`. */
  probe(draft, saved) {
    const copy = new SiteLayout();
    this.sums.forEach((sum, key) => copy.sums.set(key, { ...sum }));
    copy.tally(draft, 1);
    if (saved) copy.tally(saved, -1);
    return copy.findingOf(draft);
  }
}
