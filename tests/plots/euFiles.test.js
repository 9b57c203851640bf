// Holds the EU files against the Commission's GeoJSON file description. It shares no code with the writer.
import fc from 'fast-check';
import { area, kinks } from '@turf/turf';
import { withIds } from '../../bench/coreFiles';
import { generateFarms } from '../../bench/sites';
import { checkPlot } from '../../src/plots/checks/checkPlot';
import { exportOf } from './support/files';
import {
  anyOutline, between, farmOf, holds, inMetres, rectangle,
} from './support/shapes';

function expectRingAccepted(ring) {
  expect(ring.length).toBeGreaterThanOrEqual(4);
  expect(ring.at(-1)).toEqual(ring[0]);
  expect(new Set(ring.map(String)).size).toBe(ring.length - 1);
  expect(kinks({ type: 'Polygon', coordinates: [ring] }).features).toEqual([]);
  const twiceArea = ring.slice(1)
    .reduce((sum, [x, y], index) => sum + (ring[index][0] - x) * (ring[index][1] + y), 0);
  expect(twiceArea).toBeGreaterThan(0);
}

function expectFeatureAccepted({ properties, geometry: { type, coordinates } }, commodity) {
  expect(properties).toEqual({
    ProducerName: expect.stringMatching(/\S/),
    ProducerCountry: expect.stringMatching(/^[A-Z]{2}$/),
    ProductionPlace: expect.stringMatching(/\S/),
    Area: expect.any(Number),
  });
  expect(properties.Area).toBeGreaterThanOrEqual(0.0001);
  if (type === 'Point') expect(properties.Area).toBeLessThanOrEqual(commodity === 'cattle' ? Infinity : 4);
  else {
    (type === 'Polygon' ? [coordinates] : coordinates).forEach((rings) => {
      expect(rings).toHaveLength(1);
      expectRingAccepted(rings[0]);
    });
  }
}

function acceptedFeatures({ text, commodity }) {
  expect(Buffer.byteLength(text)).toBeLessThanOrEqual(25e6);
  const numbers = text.match(/"coordinates":[^}]*/g).join().match(/[-\d.e]{2,}(?=[,\]])/g);
  expect(numbers.filter((number) => !/^-?\d{1,3}\.\d{6}$/.test(number))).toEqual([]);
  const { type, features } = JSON.parse(text);
  expect(type).toBe('FeatureCollection');
  features.forEach((feature) => expectFeatureAccepted(feature, commodity));
  const producers = features.map(({ properties }) => properties.ProducerCountry + properties.ProducerName);
  expect(new Set(producers).size).toBeLessThanOrEqual(1000);
  return features;
}

test.each([1, 2, 3])('every file of generated site %d is accepted', (seed) => {
  const { files } = exportOf('eu', withIds(generateFarms({ count: 300, seed })));
  expect(files.map((file) => file.name.slice('site-north-ridge-'.length)))
    .toEqual(['cocoa', 'coffee', 'oil-palm', 'rubber'].map((commodity) => `${commodity}-20260304.geojson`));
  expect(files.flatMap(acceptedFeatures)).toHaveLength(300);
});

test("2,500 producers come in three parts, with each producer's plots together", () => {
  const farms = withIds(generateFarms({ count: 3000, seed: 4 }))
    .map((farm, index) => ({
      ...farm, commodity: 'cocoa', farmerName: `Grower ${index % 2500}`, memberId: `M${index % 2500}`,
    }));
  const { files } = exportOf('eu', farms);
  expect(files.map((file) => [file.name.slice(-13), acceptedFeatures(file).length]))
    .toEqual([['part1.geojson', 1500], ['part2.geojson', 1000], ['part3.geojson', 500]]);
});

test('sizes are hectares, and the place is the village or site with the start of the id', () => {
  const { files } = exportOf('eu', [
    farmOf('0a1b2c3d-4e5f', {
      farmerName: 'Ama', declaredSize: 9.8, sizeUnit: 'acre', village: 'Kibo', country: 'CI',
    }),
    farmOf('9f8e7d6c-5b4a', { farmerName: 'Yaw', declaredSize: 120, commodity: 'cattle' }),
  ], { country: 'GH' });
  expect(files.flatMap(acceptedFeatures).map((feature) => feature.properties)).toEqual([
    {
      ProducerName: 'Ama', ProducerCountry: 'CI', ProductionPlace: 'Kibo 0a1b2c3d', Area: 3.9659,
    },
    {
      ProducerName: 'Yaw', ProducerCountry: 'GH', ProductionPlace: 'North Ridge 9f8e7d6c', Area: 120,
    },
  ]);
});

test('errors and other commodities are left out with their reason, and a country is asked for', () => {
  const farms = [
    farmOf('ready', {}),
    farmOf('large', { declaredSize: 6 }),
    farmOf('maize', { commodity: 'other', commodityOther: 'maize' }),
    farmOf('untagged', { commodity: null }),
  ];
  const plan = exportOf('eu', farms);
  expect(plan).toMatchObject({ files: [], withoutCountry: 1 });
  expect(plan.leftOut.map(({ farm, reason }) => [farm.id, reason.code]))
    .toEqual([['large', 'polygon-required'], ['maize', 'commodity-not-covered'], ['untagged', 'commodity-missing']]);
  expect(exportOf('eu', farms, { country: 'GH' }).files).toMatchObject([{ farmCount: 1, hectares: 1 }]);
});

test('a boundary across 180° is cut there', () => {
  const farm = farmOf('a', { polygon: rectangle(-40, 0, 100, 100, [180, -16.8]), country: 'FJ' });
  const [{ geometry }] = acceptedFeatures(exportOf('eu', [farm]).files[0]);
  expect(geometry.coordinates.map(([ring]) => new Set(ring.map(([lon]) => Math.round(lon))))).toEqual(
    expect.arrayContaining([new Set([180]), new Set([-180])]),
  );
});

const across180 = (polygon) => farmOf('a', { polygon, country: 'FJ' });

function expectWrittenWhole(farm) {
  const [{ geometry }] = acceptedFeatures(exportOf('eu', [farm]).files[0]);
  const inOnePiece = farm.polygon.map(([lon, lat]) => [lon < 0 ? lon + 360 : lon, lat]);
  expect(area(geometry) / area({ type: 'Polygon', coordinates: [inOnePiece] })).toBeCloseTo(1, 2);
}

test.each([
  [[[-179.999735, 35.135534], [179.999886, 35.13497], [179.999745, 35.136481], [179.999014, 35.136397],
    [179.999743, 35.134757]]],
  [[[-179.975449, -7.141511], [-179.983833, -7.146505], [-179.986435, -7.153051], [-179.993851, -7.146398],
    [-179.987561, -7.163551], [179.999239, -7.14705], [179.99164, -7.154033], [-179.99921, -7.159161],
    [179.99267, -7.154612], [-179.990921, -7.168248], [-179.986922, -7.182725], [-179.981973, -7.166847]]],
  [[[180, -16.800011], [-179.999011, -16.800011], [-179.999011, -16.799011], [180, -16.799011]]],
])('a boundary that is a hair wide at 180°, or ends there, is written whole (%#)', (polygon) => {
  expectWrittenWhole(across180(polygon));
});

test('any boundary across 180° is written whole', () => {
  holds(fc.property(anyOutline, between(-60, 70), between(50, 3000), (outline, lat, reach) => {
    const farm = across180(inMetres(outline.map(([x, y]) => [x * reach, y * reach]), [179.9999, lat]));
    fc.pre(farm.validation === 'ok');
    expectWrittenWhole(farm);
  }));
});

test('a boundary that cannot be cut at 180° is left out, with the reason', () => {
  // Two corners lie within centimetres of the sides that cross, one north and one south of them.
  const farm = across180([
    [179.99, 1], [-179.99, 1.000003], [-179.99, 1.019997], [179.99, 1.02], [179.99, 1.015],
    [179.996, 1.019999], [179.993, 1.01], [179.996, 1.000001], [179.99, 1.005],
  ]);
  expect(farm.validation).toBe('error');
  expect(exportOf('eu', [farm])).toMatchObject({ files: [], leftOut: [{ reason: { code: 'not-cut-at-180' } }] });
});

describe('what the EU file calls producers and plots', () => {
  const member = (id, farmerName, memberId, fields) => farmOf(id, {
    farmerName, memberId, country: 'GH', ...fields,
  });
  const farms = [
    member('a', 'Kofi Koné', 'M1', { plotId: 'M1-1', ownColumns: { 'National ID': 'GHA-123' } }),
    member('b', 'Kofi Koné', 'M2', { plotId: 'M2-1' }),
    member('c', 'Kofi Koné', 'M1', { plotId: 'M1-2' }),
    member('d', 'Esi Badu', 'M3', { village: 'Kibo' }),
    member('e', 'Yaw Oppong', null),
  ];
  const namesIn = (scope, options) => acceptedFeatures(exportOf('eu', scope, options).files[0])
    .map(({ properties }) => `${properties.ProducerName}: ${properties.ProductionPlace}`);

  test('namesakes get their member ID, and a plot ID is the place', () => {
    expect(namesIn(farms)).toEqual([
      'Kofi Koné (M1): M1-1', 'Kofi Koné (M1): M1-2', 'Kofi Koné (M2): M2-1', 'Esi Badu: Kibo d', 'Yaw Oppong: North Ridge e',
    ]);
    expect(namesIn([farms[1]], { register: farms })).toEqual(['Kofi Koné (M2): M2-1']);
  });

  test('member IDs in place of names let no name out', () => {
    expect(namesIn(farms, { producerNames: 'member-id' })).toEqual([
      'M1: M1-1', 'M1: M1-2', 'M2: M2-1', 'M3: Kibo d', 'North Ridge e: North Ridge e',
    ]);
  });

  test('a member ID that two sites use is two producers', () => {
    const sites = [{ id: 'site', name: 'North' }, { id: 'other', name: 'South' }];
    expect(namesIn([farms[0], { ...farms[0], id: 'f', siteId: 'other' }], { sites, producerNames: 'member-id' }))
      .toEqual(['M1 (North): M1-1', 'M1 (South): M1-1']);
  });

  test('own columns stay out, even when they are asked for', () => {
    expect(exportOf('eu', farms, { ownHeaders: ['National ID'] }).files[0].text).not.toContain('GHA-123');
  });

  test('1,001 namesakes are too many producers for one statement', () => {
    const namesakes = Array.from({ length: 1001 }, (_, index) => ({ ...farms[0], id: `${index}`, memberId: `M${index}` }));
    expect(exportOf('eu', namesakes).files.map((file) => file.farmCount)).toEqual([1000, 1]);
  });
});

test('a plot that is held back or still to be mapped is left out', () => {
  const unmapped = { ...checkPlot({ farmerName: 'Ama', commodity: 'cocoa' }, () => true).farm, id: 'unmapped' };
  expect(exportOf('eu', [farmOf('held', { heldBack: 'Query' }), unmapped]).leftOut.map(({ reason }) => reason.code))
    .toEqual(['held-back', 'position-missing']);
});
