import { isMapped } from '../farm/fields.js';
import { BoxTree } from '../geometry/BoxTree.js';
import { footprintOf } from '../geometry/footprint.js';
import {
  canOverlap, liesAt, overlapOf, samePlaceBox,
} from './comparisons.js';

const MAX_CLASHES = 3;

/** A farm in a neighbourhood. `clashes` is null until it is worked out, and `box` until it is mapped. */
export const entryFor = (farm) => ({
  farm, box: isMapped(farm) ? footprintOf(farm) : null, clashes: null, isGone: false,
});

const isWithGone = (clash) => clash.other.isGone;

// A list that was not cut short holds every clash, so it answers for the other farm too.
const knowsAll = (entry) => entry.clashes !== null && entry.clashes.length < MAX_CLASHES;

function overlapBetween(entry, other, isIndexed) {
  if (!canOverlap(other)) return null;
  if (!isIndexed || !knowsAll(other)) return overlapOf(entry, other);
  return other.clashes.find((clash) => clash.other === entry)?.overlap;
}

/** Which farms overlap or lie at the same place. A change costs a look at its neighbours, no more. */
export class Neighbourhood {
  points = new BoxTree();

  boundaries = new BoxTree();

  lastCrowd = [];

  /** Indexes an entry before any clash has been asked for. */
  load(entry) {
    if (entry.box) (entry.box.ring ? this.boundaries : this.points).add(entry);
  }

  add(entry) {
    if (!entry.box) return;
    const forget = (neighbour) => {
      if (knowsAll(neighbour)) Object.assign(neighbour, { clashes: null });
      return false;
    };
    this.points.some(entry.box.ring ? entry.box : samePlaceBox(entry.farm), forget);
    if (entry.box.ring) this.boundaries.some(entry.box, forget);
    this.load(entry);
  }

  remove(entry) {
    if (entry.box) (entry.box.ring ? this.boundaries : this.points).remove(entry);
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
    if (!entry.box) return [];
    const isPoint = entry.box.ring === null;
    const clashes = [];
    if (!isPoint && !canOverlap(entry)) return clashes;
    const test = (other) => {
      if (other === self || clashes.some((clash) => clash.other === other)) return false;
      const overlap = isPoint ? null : overlapBetween(entry, other, entry === self);
      if (isPoint ? liesAt(entry, other) : overlap) clashes.push({ other, overlap });
      return clashes.length === MAX_CLASHES;
    };
    // Stacked plots tend to come one after another, and then the last one's clashes spare a search.
    const isFull = this.lastCrowd.some((other) => !other.isGone && test(other))
      || (isPoint && this.points.some(samePlaceBox(entry.farm), test))
      || this.boundaries.some(entry.box, test);
    if (entry === self && (isFull || this.lastCrowd.length > 0)) {
      this.lastCrowd = isFull ? [entry, ...clashes.map((clash) => clash.other)] : [];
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
