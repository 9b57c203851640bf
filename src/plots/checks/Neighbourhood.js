import { isMapped } from '../farm/fields.js';
import { bandRound } from '../geometry/band.js';
import { BoxTree } from '../geometry/BoxTree.js';
import { footprintOf } from '../geometry/footprint.js';
import { Meter } from '../geometry/Meter.js';
import { eachInSteps } from '../steps.js';
import { isAccepted } from './accepted.js';
import { canOverlap, clashBetween, samePlaceBox } from './comparisons.js';

const MAX_CLASHES = 3;
// A boundary gets a band when it fills under an eighth of its box.
const BANDED_HECTARES_PER_DEGREE = 1.23e6 / 8;

// Limits of work, as Meter counts it. Every farm may do this much, which is ample for an ordinary plot.
const FIRST_WORK = 4e3;
const FIRST_WORK_PER_CORNER = 400;
// One that needs more may do this much, for as long as the site's allowance, or a change's, lasts.
const FARM_WORK = 8e6;
const SITE_WORK = 3e8;
const CHANGE_WORK = 3e7;
// What it takes to meet a neighbour at all.
const VISIT_WORK = 4;

const NONE = Object.freeze([]);
const TOO_CROWDED = { other: null, clash: { code: 'not-compared', variant: 'crowded' } };

function boxOf(farm) {
  const box = footprintOf(farm);
  const squareDegrees = (box.east - box.west) * (box.north - box.south);
  if (squareDegrees * BANDED_HECTARES_PER_DEGREE > farm.computedAreaHa) box.band = bandRound(box.ring);
  return box;
}

/**
 * A farm in a neighbourhood. `box` is null until it is mapped, and `clashes` until they are worked out.
 * `knowsAll` says that they leave none out, so that they answer for the other farm too.
 */
export const entryFor = (farm) => ({
  farm, box: isMapped(farm) ? boxOf(farm) : null, clashes: null, knowsAll: false, isGone: false,
});

const firstWorkOf = ({ box }) => FIRST_WORK + FIRST_WORK_PER_CORNER * (box.ring?.length ?? 0);

const isWithGone = ({ other }) => other?.isGone;

const forget = (entry) => Object.assign(entry, { clashes: null, knowsAll: false });

/** Which farms overlap or lie at the same place. A change costs a look at its neighbours, no more. */
export class Neighbourhood {
  points = new BoxTree();

  boundaries = new BoxTree();

  banded = new BoxTree();

  meter = new Meter();

  workLimit = 0;

  lastCrowd = NONE;

  treeOf({ ring, band }) {
    if (!ring) return this.points;
    return band ? this.banded : this.boundaries;
  }

  * load(mapped) {
    yield* eachInSteps(mapped, (entry) => this.treeOf(entry.box).add(entry), 0, 0.25);
    const unsettled = [];
    yield* eachInSteps(mapped, (entry) => {
      if (!this.settle(entry, firstWorkOf(entry))) unsettled.push(entry);
    }, 0.25, 0.9);
    // By now a large plot's small neighbours have the answers that it needs.
    this.workLimit = this.meter.work + SITE_WORK;
    yield* eachInSteps(unsettled, (entry) => this.hasWorkLeft() && this.settle(entry, FARM_WORK), 0.9, 1);
  }

  hasWorkLeft() {
    return this.meter.work < this.workLimit;
  }

  add(entry) {
    const { box } = entry;
    if (!box) return;
    const neighbours = box.ring ? this.within(box) : this.points.within(samePlaceBox(entry.farm));
    neighbours.filter(({ clashes }) => clashes?.length < MAX_CLASHES && !clashes.includes(TOO_CROWDED))
      .forEach(forget);
    this.treeOf(box).add(entry);
    this.workLimit = this.meter.work + CHANGE_WORK;
  }

  remove(entry) {
    if (entry.box) this.treeOf(entry.box).remove(entry);
    Object.assign(forget(entry), { isGone: true });
    this.workLimit = this.meter.work + CHANGE_WORK;
  }

  /** Up to three `{ other, clash }` that nobody has accepted. */
  clashesOf(entry) {
    if (!entry.box || entry.clashes === NONE) return NONE;
    if (entry.clashes === null || entry.clashes.some(isWithGone)) {
      this.settle(entry, this.hasWorkLeft() ? FARM_WORK : firstWorkOf(entry));
    }
    return entry.clashes;
  }

  /** The same for an entry that is not indexed, leaving `self` aside. */
  probe(entry, self) {
    return entry.box ? this.search(entry, self, FARM_WORK).clashes : NONE;
  }

  /** Works out an entry's clashes, and says whether the work allowed was enough. */
  settle(settled, allowedWork) {
    const entry = settled;
    const { clashes, isCutShort } = this.search(entry, entry, allowedWork);
    const isFull = clashes.length >= MAX_CLASHES;
    entry.clashes = clashes;
    entry.knowsAll = !isCutShort && !isFull && !entry.farm.accepted;
    this.lastCrowd = isFull && !isCutShort ? [entry, ...clashes.map(({ other }) => other)] : NONE;
    return !isCutShort;
  }

  search(entry, self, allowedWork) {
    const { farm, box } = entry;
    const { meter } = this;
    const isPoint = box.ring === null;
    const limit = meter.work + allowedWork;
    let clashes = NONE;
    const test = (other) => {
      if (other === self) return false;
      meter.work += VISIT_WORK;
      if (meter.work > limit) return true;
      if (clashes.some((known) => known.other === other)) return false;
      const clash = other.knowsAll && !isPoint && entry === self
        ? other.clashes.find((known) => known.other === entry)?.clash
        : clashBetween(entry, other, meter);
      if (clash && !isAccepted(farm, clash, other.farm)) clashes = [...clashes, { other, clash }];
      return clashes.length === MAX_CLASHES;
    };
    // Stacked plots tend to come one after another, and then the last one's clashes spare a search.
    const hasStopped = (isPoint || canOverlap(entry)) && (
      (this.lastCrowd !== NONE && this.lastCrowd.some((other) => (
        !other.isGone && (isPoint || other.box.ring) && test(other)
      )))
      || (isPoint && this.points.some(samePlaceBox(farm), test))
      || this.boundaries.some(box, test)
      || this.banded.some(box, test)
    );
    const isCutShort = hasStopped && clashes.length < MAX_CLASHES;
    if (isCutShort && !isAccepted(farm, TOO_CROWDED.clash)) clashes = [...clashes, TOO_CROWDED];
    return { clashes, isCutShort };
  }

  within(box) {
    return [this.boundaries, this.banded, this.points].flatMap((tree) => tree.within(box));
  }
}
