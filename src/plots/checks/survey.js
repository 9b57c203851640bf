import { COMMODITIES } from '../commodities.js';
import { isMapped } from '../farm/fields.js';
import { sameRing } from '../geometry/coordinates.js';
import { MedianPlace } from '../geometry/MedianPlace.js';
import { eachInSteps } from '../steps.js';
import { hectaresOf } from '../units.js';
import { remembering } from '../words.js';
import { isAccepted } from './accepted.js';
import { checkBoundary } from './checkBoundary.js';
import { clashFinding, farFinding } from './comparisons.js';
import { Neighbourhood, entryFor } from './Neighbourhood.js';

const sameGround = (farm, other) => farm.longitude === other.longitude && farm.latitude === other.latitude
  && sameRing(farm.polygon, other.polygon);

function comparisons(entry, clashes, site) {
  const { farm } = entry;
  const findings = clashes.map((clash) => clashFinding(entry, clash))
    .filter((finding, index) => !isAccepted(farm, finding, clashes[index].other.farm));
  const far = entry.box && farFinding(farm, site);
  if (far && !isAccepted(farm, far)) findings.push(far);
  return findings;
}

/** A set of farms and what comparing them finds. It never changes a farm. */
class Survey {
  constructor(entries, neighbourhood, medianOf) {
    this.entries = entries;
    this.neighbourhood = neighbourhood;
    this.medianOf = medianOf;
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
    return entry ? this.comparisonsOfEntry(entry) : [];
  }

  comparisonsOfEntry(entry) {
    return comparisons(entry, this.neighbourhood.clashesOf(entry), this.medianOf(entry.farm));
  }

  /** A farm's own findings, then its comparisons. */
  findingsOf(id) {
    const own = this.get(id)?.findings ?? [];
    const compared = this.comparisonsOf(id);
    return compared.length === 0 ? own : own.concat(compared);
  }

  /** The distinct codes of `findingsOf`. */
  codesOf(id) {
    return Array.from(new Set(this.findingsOf(id).map(({ code }) => code)));
  }

  validationOf(id) {
    const entry = this.entries.get(id);
    return entry ? this.validationOfEntry(entry) : 'ok';
  }

  isFar(farm) {
    return isMapped(farm) && farFinding(farm, this.medianOf(farm)) !== null;
  }

  put(farm) {
    const known = this.entries.get(farm.id);
    if (known && sameGround(known.farm, farm)) {
      known.farm = farm;
      return;
    }
    if (known) this.unindex(known);
    const entry = entryFor(farm);
    this.entries.set(farm.id, entry);
    this.neighbourhood.add(entry);
    if (entry.box) this.medianOf(farm).add(farm);
  }

  remove(id) {
    const entry = this.entries.get(id);
    if (entry) this.unindex(entry);
    this.entries.delete(id);
  }

  /** The comparisons that `{ id?, polygon }` or `{ id?, latitude, longitude }` would have once saved. */
  probe(draft) {
    let farm = draft;
    if (draft.polygon) {
      const { ring, areaHa, centroid } = checkBoundary(draft.polygon);
      if (!centroid) return [];
      farm = {
        polygon: ring, computedAreaHa: areaHa, longitude: centroid[0], latitude: centroid[1],
      };
    }
    const entry = entryFor(farm);
    const saved = this.entries.get(draft.id);
    const site = { place: this.medianOf(draft).place, count: this.size + (saved ? 0 : 1) };
    return comparisons(entry, this.neighbourhood.findClashes(entry, saved), site);
  }

  /** The farms that touch [west, south, east, north]. */
  within([west, south, east, north]) {
    const box = {
      west, south, east: east < west ? east + 360 : east, north,
    };
    return this.neighbourhood.within(box).map((entry) => entry.farm);
  }

  readiness() {
    const counts = { ok: 0, warning: 0, error: 0 };
    const totals = new Map(COMMODITIES.map((commodity) => [commodity, { commodity, farms: 0, hectares: 0 }]));
    this.entries.forEach((entry) => {
      counts[this.validationOfEntry(entry)] += 1;
      const total = totals.get(entry.farm.commodity) ?? totals.get('other');
      total.farms += 1;
      total.hectares += hectaresOf(entry.farm);
    });
    return { ...counts, commodities: Array.from(totals.values()).filter((total) => total.farms > 0) };
  }

  // Every comparison is a warning.
  validationOfEntry(entry) {
    const { farm } = entry;
    if (farm.validation !== 'ok') return farm.validation;
    if (farm.accepted) return this.comparisonsOfEntry(entry).length > 0 ? 'warning' : 'ok';
    return this.neighbourhood.clashesOf(entry).length > 0 || this.isFar(farm) ? 'warning' : 'ok';
  }

  unindex(entry) {
    this.neighbourhood.remove(entry);
    if (entry.box) this.medianOf(entry.farm).remove(entry.farm);
  }
}

/** Makes the function from a farm to the median of its site. */
function siteMedians(farms, siteOf) {
  const bySite = new Map();
  farms.filter(isMapped).forEach((farm) => {
    if (!bySite.has(siteOf(farm))) bySite.set(siteOf(farm), []);
    bySite.get(siteOf(farm)).push(farm);
  });
  const medianOfSite = remembering((site) => new MedianPlace(bySite.get(site) ?? []));
  return (farm) => medianOfSite(siteOf(farm));
}

/**
 * Compares farms with each other. `idOf` stands in for the id of farms that have none yet. They count as
 * one site unless `siteOf` tells them apart.
 */
export function* surveyFarms(farms, { idOf = (farm) => farm.id, siteOf = () => null } = {}) {
  const entries = new Map();
  const neighbourhood = new Neighbourhood();
  yield* eachInSteps(farms, (farm, index) => entries.set(idOf(farm, index), entryFor(farm)), 0, 0.2);
  const listed = Array.from(entries.values());
  yield* eachInSteps(listed, (entry) => neighbourhood.load(entry), 0.2, 0.4);
  yield* eachInSteps(listed, (entry) => neighbourhood.clashesOf(entry), 0.4, 1);
  return new Survey(entries, neighbourhood, siteMedians(listed.map((entry) => entry.farm), siteOf));
}
