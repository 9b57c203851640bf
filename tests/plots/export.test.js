import { safeFileName } from '../../src/plots/formats/export/fileName';
import { MAX_FILE_BYTES } from '../../src/plots/limits';
import { exportOf } from './support/files';
import { farmOf, rectangle } from './support/shapes';

test('GeoJSON carries what comparing the whole scope finds', () => {
  const farms = [farmOf('a', {}), { ...farmOf('b', {}), siteId: 'another' }];
  const plan = exportOf('geojson', farms);
  expect(plan.warnedCount).toBe(2);
  expect(JSON.parse(plan.files[0].text).features[0].properties)
    .toMatchObject({ validation: 'warning', validation_notes: [expect.stringMatching(/within 1 m .* b\./)] });
});

test('what would pass the import limits comes in numbered parts', () => {
  const sizes = (farms) => exportOf('csv', farms).files.map((file) => [file.name.slice(-9), file.farmCount]);
  const farm = farmOf('a', {});
  expect(sizes(Array.from({ length: 20001 }, (_, id) => ({ ...farm, id: String(id) }))))
    .toEqual([['part1.csv', 20000], ['part2.csv', 1]]);

  const wordy = farmOf('a', { village: '田🌱é'.repeat(240), polygon: rectangle(0, 0, 2, 2) });
  const { files } = exportOf('geojson', Array.from({ length: 4200 }, (_, id) => ({ ...wordy, id: String(id) })));
  expect(files).toHaveLength(2);
  expect(Buffer.byteLength(files[0].text)).toBeLessThanOrEqual(MAX_FILE_BYTES);
  expect(Buffer.byteLength(files[0].text)).toBeGreaterThan(MAX_FILE_BYTES * 0.98);
});

test('no farms give no files', () => {
  expect(['csv', 'geojson', 'eu'].flatMap((format) => exportOf(format, []).files)).toEqual([]);
});

test.each([
  ['Béyo / Nord', 'beyo-nord'], ['../../etc', 'etc'], ['a\u202egpj.exe\n', 'a-gpj-exe'], ['咖啡 农场', '咖啡-农场'], ['?*', 'unnamed'],
  ['x'.repeat(300), 'x'.repeat(48)],
])('file name for %j', (name, safe) => expect(safeFileName(name)).toBe(safe));

test('an export of several sites measures each plot from its own site', () => {
  const site = (siteId, count, lon) => Array.from({ length: count }, (_, index) => (
    { ...farmOf(`${siteId}${index}`, { point: [lon + index / 100, 6.204517] }), siteId }
  ));
  const farms = [...site('west', 7, -2.487631), ...site('east', 5, 102.487631)];
  expect(exportOf('geojson', farms).warnedCount).toBe(0);
  expect(exportOf('geojson', [...farms, {
    ...farms[0], id: 'stray', siteId: 'east', latitude: 6.3,
  }]).warnedCount).toBe(1);
});

test('a selection has a name of its own, and is compared with the rest of its site', () => {
  const register = [farmOf('a', {}), farmOf('b', {})];
  const plans = [register, [register[0]], [register[1]]].map((farms) => exportOf('csv', farms, { register }));
  const names = plans.map(({ files }) => files[0].name);
  expect(names[1]).toMatch(/^site-north-ridge-selection-\w{4}-20260304\.csv$/);
  expect(new Set(names).size).toBe(3);
  expect(plans[1].warnedCount).toBe(1);
});
