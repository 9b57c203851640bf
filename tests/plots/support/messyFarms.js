import { checkPlot } from '../../../src/plots/checks/checkPlot.js';
import { localPlane } from '../../../src/plots/geometry/localPlane.js';

const { toLonLat } = localPlane([-2.487631, 6.204517]);

const SQUARE = [[0, 0], [100, 0], [100, 100], [0, 100]];
const SMALL_CROSSING = [[0, 0], [112, 0], [100, -12], [100, 100], [0, 100]];

/** Corners in metres, moved into one cell of a grid. */
const inCell = (cell, corners) => corners.map(([x, y]) => (
  toLonLat([300 * (cell % 100) + x, 300 * Math.floor(cell / 100) + y])
));

/** A farm as an import keeps it, whatever is wrong with it. */
export const keptFarm = (farmerName, fields) => checkPlot({
  farmerName, commodity: 'cocoa', source: 'imported', capturedAt: null, ...fields,
}, () => true).farm;

const unread = (code, geometry, params) => ({ text: JSON.stringify(geometry), finding: { code, params } });

/**
 * Each member's point from the agents, and the contractor's boundary round it or the point again, shifted.
 */
export const doubledFarms = (count) => Array.from({ length: count }, (_, index) => {
  const cell = 100 + index;
  const member = { memberId: `M-${index}` };
  const [point, shifted] = inCell(cell, [[30, 40], [36, 44]]);
  return [
    keptFarm(`Doubled ${index}`, {
      ...member, point, declaredSize: 1, village: 'Kibo',
    }),
    keptFarm(`Doubled ${index}`, {
      ...member, district: 'Juaboso', ...(index % 2 ? { point: shifted, declaredSize: 1 } : { polygon: inCell(cell, SQUARE) }),
    }),
  ];
}).flat();

export const crossedFarms = (count) => Array.from({ length: count }, (_, index) => (
  keptFarm(`Crossed ${index}`, { polygon: inCell(-100 - index, SMALL_CROSSING) })
));

/** One farm or pair for each mend that is chosen singly, named after it. */
export const oddFarms = () => {
  const [lon, lat] = inCell(9, [[0, 0]])[0];
  const parts = [SQUARE, [[130, 0], [180, 0], [180, 100], [130, 100]]].map((corners) => [inCell(4, corners)]);
  return [
    keptFarm('Bow Tie', { polygon: inCell(0, [[0, 0], [100, 100], [100, 0], [0, 100]]) }),
    keptFarm('Spiky', { polygon: inCell(1, [...SQUARE.slice(0, 3), [55, 100], [50, 220], [45, 100], [0, 100]]) }),
    keptFarm('Strip West', { polygon: inCell(2, SQUARE) }),
    keptFarm('Strip East', { polygon: inCell(2, [[90, -10], [190, -10], [190, 110], [90, 110]]) }),
    keptFarm('Two Parts', {
      plotId: 'P7', declaredSize: 1.5, unreadShape: unread('multi-part', { type: 'MultiPolygon', coordinates: parts }, { count: 2 }),
    }),
    keptFarm('Wrong Size', { polygon: inCell(5, SQUARE), declaredSize: 2, ownColumns: { Phone: '024 555 0101' } }),
    keptFarm('Twice', { point: inCell(6, [[20, 30]])[0], declaredSize: 1, village: 'Kibo' }),
    keptFarm('Twice', { polygon: inCell(6, SQUARE), village: 'Kibo Juu', plotId: 'P9' }),
    keptFarm('Lost Minus', { polygon: inCell(8, SQUARE).map(([x, y]) => [-x, y]) }),
    keptFarm('Sound', { point: [lon, lat], declaredSize: 2 }),
    keptFarm('Unmapped', {
      commodity: null,
      unreadShape: { text: 'behind the school', finding: { code: 'position-unreadable' } },
      unreadSize: { text: '2 poles', finding: { code: 'unit-unknown', params: { text: 'poles' } } },
    }),
  ];
};
