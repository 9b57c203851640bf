import { isMapped } from '../farm/fields.js';
import { sameRing } from '../geometry/coordinates.js';
import { eachInSteps, withinProgress } from '../steps.js';
import { isAccepted } from './accepted.js';
import { clashFinding } from './comparisons.js';
import { Neighbourhood, entryFor } from './Neighbourhood.js';
import { SiteLayout } from './SiteLayout.js';

const unlessAccepted = (farm, finding) => (finding && !isAccepted(farm, finding) ? finding : null);

function comparisons(entry, clashes, far) {
  const findings = clashes.map((clash) => clashFinding(entry, clash));
  if (far) findings.push(far);
  return findings;
}

/** Besides the ring, what a comparison or its acceptance depends on. */
const COMPARED_KEYS = [
  'longitude', 'latitude', 'siteId', 'farmerName', 'memberId', 'commodity', 'commodityOther', 'commodityMissing',
];

const comparesAlike = (farm, other) => !farm.accepted && !other.accepted
  && COMPARED_KEYS.every((key) => farm[key] === other[key]) && sameRing(farm.polygon, other.polygon);

/** A set of farms and what comparing them finds. It never changes a farm. */
class Survey {
  entries = new Map();

  neighbourhood = new Neighbourhood();

  layouts = new Map();

  constructor(siteOf) {
    this.siteOf = siteOf;
  }

  layoutOf(farm) {
    const site = this.siteOf(farm);
    return this.layouts.get(site) ?? this.layouts.set(site, new SiteLayout()).get(site);
  }

  * load(farms, idOf) {
    const mapped = [];
    yield* eachInSteps(farms, (farm, index) => {
      const entry = entryFor(farm);
      this.entries.set(idOf(farm, index), entry);
      if (!entry.box) return;
      mapped.push(entry);
      this.layoutOf(farm).tally(farm, 1);
    }, 0, 0.2);
    yield* withinProgress(this.neighbourhood.load(mapped), 0.2, 1);
    for (const layout of this.layouts.values()) yield* withinProgress(layout.settle(), 1, 1);
    return this;
  }

  get size() {
    return this.entries.size;
  }

  get(id) {
    return this.entries.get(id)?.farm;
  }

  farms() {
    return Array.from(this.entries.values(), (entry) => entry.farm);
  }

  comparisonsOf(id) {
    const entry = this.entries.get(id);
    return entry ? comparisons(entry, this.neighbourhood.clashesOf(entry), this.farOf(entry)) : [];
  }

  /** A farm's own findings, then its comparisons. */
  findingsOf(id) {
    const own = this.get(id)?.findings ?? [];
    const compared = this.comparisonsOf(id);
    return compared.length === 0 ? own : own.concat(compared);
  }

  /** The distinct codes of `findingsOf`, without the work of placing them on the map. */
  codesOf(id) {
    const entry = this.entries.get(id);
    if (!entry) return [];
    const codes = entry.farm.findings.map(({ code }) => code);
    this.neighbourhood.clashesOf(entry).forEach(({ clash }) => codes.push(clash.code));
    if (this.farOf(entry)) codes.push('far-from-site');
    return codes.length < 2 ? codes : Array.from(new Set(codes));
  }

  // Every comparison is a warning.
  validationOf(id) {
    const entry = this.entries.get(id);
    if (entry?.farm.validation !== 'ok') return entry?.farm.validation ?? 'ok';
    return this.neighbourhood.clashesOf(entry).length > 0 || this.farOf(entry) ? 'warning' : 'ok';
  }

  /** Whether one of the farms lies far from its site, even if that was accepted. */
  isFar(farm) {
    return isMapped(farm) && this.layoutOf(farm).findingOf(farm) !== null;
  }

  put(farm) {
    const known = this.entries.get(farm.id);
    if (known && comparesAlike(known.farm, farm)) {
      known.farm = farm;
      return;
    }
    if (known) this.unindex(known);
    const entry = entryFor(farm);
    this.entries.set(farm.id, entry);
    this.neighbourhood.add(entry);
    if (entry.box) this.layoutOf(farm).tally(farm, 1);
  }

  remove(id) {
    const entry = this.entries.get(id);
    if (entry) this.unindex(entry);
    this.entries.delete(id);
  }

  /** The comparisons that a checked farm would have once saved, in place of any that has its `id`. */
  probe(farm) {
    const saved = this.entries.get(farm.id);
    const entry = entryFor(farm);
    const far = entry.box && this.layoutOf(farm).probe(farm, saved?.box && saved.farm);
    return comparisons(entry, this.neighbourhood.probe(entry, saved), unlessAccepted(farm, far));
  }

  /** The farms that touch [west, south, east, north]. */
  within([west, south, east, north]) {
    const box = {
      west, south, east: east < west ? east + 360 : east, north,
    };
    return this.neighbourhood.within(box).map((entry) => entry.farm);
  }

  farOf({ farm, box }) {
    return box && unlessAccepted(farm, this.layoutOf(farm).findingOf(farm));
  }

  unindex(entry) {
    this.neighbourhood.remove(entry);
    if (entry.box) this.layoutOf(entry.farm).tally(entry.farm, -1);
  }
}

/**
 * Compares farms with each other, in steps. `idOf` stands in for the id of farms that have none yet. They
 * count as one site unless `siteOf` tells them apart.
 */
export const surveyFarms = (farms, { idOf = (farm) => farm.id, siteOf = () => null } = {}) => (
  new Survey(siteOf).load(farms, idOf)
);

/** The same for the stored farms of any number of sites. */
export const surveyRegister = (farms) => surveyFarms(farms, { siteOf: (farm) => farm.siteId });
