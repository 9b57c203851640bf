import { placeText } from '../geometry/coordinates.js';
import { findCrossing, isLine } from '../geometry/crossing.js';
import { measureRing } from '../geometry/measureRing.js';
import { snapRing } from '../geometry/snapRing.js';
import { findSpike } from '../geometry/spike.js';
import { MAX_PLOT_HA, MAX_VERTICES } from '../limits.js';
import { rangeFinding } from './checkPosition.js';

const MIN_AREA_HA = 0.0001;
const TINY_PLOT_HA = 0.01;
const SPIKE_ANGLE = 10;
const SPIKE_SIDE_M = 50;

export function checkArea(hectares) {
  if (hectares > MAX_PLOT_HA) return [{ code: 'area-too-large', params: { limit: MAX_PLOT_HA } }];
  return hectares < MIN_AREA_HA ? [{ code: 'area-too-small' }] : [];
}

const refused = (finding, ring = null, areaHa = null) => (
  {
    ring, areaHa, centroid: null, findings: [finding],
  }
);

const tooFew = (count) => ({ code: 'too-few-vertices', params: { count } });

function lineFinding(ring) {
  const distinct = new Set(ring.map(String)).size;
  return distinct < 3 ? tooFew(distinct) : { code: 'zero-area' };
}

function adviceOn(snapped, areaHa) {
  const findings = checkArea(areaHa);
  if (areaHa < TINY_PLOT_HA) {
    findings.push({ code: 'tiny-plot', params: { area: Math.floor(areaHa * 1e6) / 100 } });
  }
  const spike = findSpike(snapped, SPIKE_ANGLE, SPIKE_SIDE_M);
  if (spike) {
    const params = { length: Math.round(spike.lengthM), place: placeText(spike.at) };
    findings.push({ code: 'spike', params, at: spike.at });
  }
  return findings;
}

/**
 * Checks an open or closed list of [lon, lat] corners. `ring` is what would be stored: six decimals,
 * no repeats, closed, counter-clockwise.
 * @returns {{ring: ?Array, areaHa: ?number, centroid: ?number[], findings: object[]}}
 */
export function checkBoundary(corners) {
  if (corners.length === 0) return refused(tooFew(0));
  const snapped = snapRing(corners);
  if (!snapped) return refused(rangeFinding(corners));
  const { ring, count } = snapped;
  if (count > MAX_VERTICES) {
    return refused({ code: 'too-many-vertices', params: { count, limit: MAX_VERTICES } }, ring);
  }
  if (isLine(snapped)) return refused(lineFinding(ring), ring, 0);

  const at = findCrossing(snapped);
  if (at) {
    // The centroid of a crossed ring can lie anywhere, so it is measured from its first corner.
    const { areaM2 } = measureRing({ ...snapped, centre: [0, 0] });
    return refused({ code: 'self-intersection', params: { place: placeText(at) }, at }, ring, areaM2 / 1e4);
  }
  const { areaM2, centroid } = measureRing(snapped);
  const areaHa = Number((areaM2 / 1e4).toPrecision(9));
  return {
    ring, areaHa, centroid, findings: adviceOn(snapped, areaHa),
  };
}

/** Where a boundary that was checked crosses itself, else null. */
export const crossingOf = ({ findings: [first] }) => (first?.code === 'self-intersection' ? first.at : null);
