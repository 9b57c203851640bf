// Holds the EU files against the Commission's GeoJSON file description. It shares no code with the writer.
import { kinks } from '@turf/turf';
import { withIds } from '../../bench/coreFiles';
import { generateFarms } from '../../bench/sites';
import { exportOf } from './support/files';
import { farmOf, rectangle } from './support/shapes';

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
    .map((farm, index) => ({ ...farm, commodity: 'cocoa', farmerName: `Grower ${index % 2500}` }));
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
