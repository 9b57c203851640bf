import fc from 'fast-check';
import geographiclib from 'geographiclib-geodesic';
import { checkPlot } from '../../../src/plots/checks/checkPlot';
import { localPlane } from '../../../src/plots/geometry/localPlane';

export const { WGS84 } = geographiclib.Geodesic;

export const HOME = [-2.487631, 6.204517];

export const holds = (property, numRuns = 300) => fc.assert(property, { seed: 2023, numRuns });

export const between = (min, max) => fc.integer({ min: 0, max: 1e6 })
  .map((step) => min + ((max - min) * step) / 1e6);

/** Anywhere that is farmed, and often astride 180°. */
export const anyPlace = fc.tuple(
  fc.oneof(between(-180, 180), fc.constantFrom(179.9999, -179.9999)),
  between(-60, 72),
);

export const inMetres = (corners, origin = HOME) => corners.map(localPlane(origin).toLonLat);

export const rectangle = (west, south, width, height, origin = HOME) => inMetres(
  [[west, south], [west + width, south], [west + width, south + height], [west, south + height]],
  origin,
);

/** Corners in metres round 0, 0, within 1 of it, of a ring that is concave as often as not. */
export const anyOutline = fc
  .array(fc.tuple(between(0, 0.9), between(0.25, 1)), { minLength: 4, maxLength: 30 })
  .map((spokes) => spokes.map(([shift, radius], index) => {
    const angle = (2 * Math.PI * (index + shift)) / spokes.length;
    return [radius * Math.cos(angle), radius * Math.sin(angle)];
  }));

export const PLOT = { farmerName: 'Asha Mwangi', commodity: 'cocoa', capturedAt: '2026-03-04T09:15:42.123Z' };

/** A stored farm, named like its id unless told otherwise. */
export const farmOf = (id, fields) => ({
  id,
  siteId: 'site',
  ...checkPlot({
    ...PLOT, farmerName: id, ...(fields.polygon ? {} : { point: HOME, declaredSize: 1 }), ...fields,
  }).farm,
});

export const codesOf = ({ findings }) => findings.map((finding) => finding.code);
