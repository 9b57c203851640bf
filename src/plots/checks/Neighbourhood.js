import { BoxTree } from '../geometry/BoxTree.js';
import { footprintOf } from '../geometry/footprint.js';
import {
  canOverlap, liesAt, overlapOf, samePlaceBox,
} from './comparisons.js';

const MAX_CLASHES = 3;

/** A farm in a neighbourhood. `clashes` is null until it is worked out. */
export const entryFor = (farm) => ({
  farm, box: footprintOf(farm), clashes: null, isGone: false,
});

const isWithGone = (clash) => clash.other.isGone;

// A list that was not cut short holds every clash, so it answers for the other farm too.
const knowsAll = (entry) => entry.clashes !== null && entry.clashes.length < MAX_CLASHES;

function overlapBetween(entry, other, isIndexed) {
  if (!isIndexed || !knowsAll(other)) return overlapOf(entry, other);
  return other.clashes.find((clash) => clash.other === entry)?.overlap;
}

/** Which farms overlap or lie at the same place. A change costs a look at its neighbours, no more. */
export class Neighbourhood {
  points = new BoxTree();

  boundaries = new BoxTree();

  /** Indexes an entry before any clash has been asked for. */
  load(entry) {
    (entry.box.ring ? this.boundaries : this.points).add(entry);
  }

  add(entry) {
    const forget = (neighbour) => {
      if (knowsAll(neighbour)) Object.assign(neighbour, { clashes: null });
      return false;
    };
    this.points.some(entry.box.ring ? entry.box : samePlaceBox(entry.farm), forget);
    if (entry.box.ring) this.boundaries.some(entry.box, forget);
    this.load(entry);
  }

  remove(entry) {
    (entry.box.ring ? this.boundaries : this.points).remove(entry);
    Object.assign(entry, { isGone: true, clashes: null });
  }

  /** Up to three `{ other, overlap }`; `overlap` is null for a point. */
  clashesOf(entry) {
    if (entry.clashes === null || entry.clashes.some(isWithGone)) {
      Object.assign(entry, { clashes: this.findClashes(entry, entry) });
    }
    return entry.clashes;
  }

  /** The same for any entry, indexed or not, leaving `self` aside. */
  findClashes(entry, self) {
    const clashes = [];
    if (!entry.box.ring) {
      const test = (other) => other !== self && liesAt(entry, other)
        && clashes.push({ other, overlap: null }) === MAX_CLASHES;
      if (!this.points.some(samePlaceBox(entry.farm), test)) this.boundaries.some(entry.box, test);
    } else if (canOverlap(entry)) {
      this.boundaries.some(entry.box, (other) => {
        const overlap = other !== self && canOverlap(other) && overlapBetween(entry, other, entry === self);
        return Boolean(overlap) && clashes.push({ other, overlap }) === MAX_CLASHES;
      });
    }
    return clashes;
  }

  within(box) {
    const entries = new Set();
    const collect = (entry) => {
      entries.add(entry);
      return false;
    };
    this.boundaries.some(box, collect);
    this.points.some(box, collect);
    return Array.from(entries);
  }
}
