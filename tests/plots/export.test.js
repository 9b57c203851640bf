import fc from 'fast-check';
import Papa from 'papaparse';
import { COMMODITIES } from '../../src/plots/commodities';
import { safeFileName } from '../../src/plots/formats/export/fileName';
import { MAX_FILE_BYTES } from '../../src/plots/limits';
import { UNITS } from '../../src/plots/units';
import { exportOf, farmsOf } from './support/files';
import {
  anyOutline, anyPlace, between, farmOf, holds, inMetres, rectangle,
} from './support/shapes';

const AWKWARD = [
  '=', '+', '-', '@', "'", '"', ',', ';', '\t', '\n', '\r\n', ' ', '007', '1.234', 'SUM(A1)', 'Ama', 'é', 'e\u0301', 'ሰላም', '田', '🌱',
  'null', 'N/A', 'Total', '#', '\\', 'cacao', 'other',
];
const anyText = fc.array(fc.constantFrom(...AWKWARD), { maxLength: 7 }).map((parts) => parts.join(''));

const anyFields = fc.record({
  farmerName: anyText.filter((text) => text.trim()),
  memberId: anyText,
  village: anyText,
  district: anyText,
  country: fc.constantFrom(null, 'GH', 'NA'),
  commodity: fc.constantFrom(null, 'other', ...COMMODITIES),
  commodityOther: anyText,
  declaredSize: fc.oneof(fc.constantFrom(1.234, 12.5, 1e-7, 1e21), between(0.001, 50)),
  sizeUnit: fc.constantFrom(...UNITS),
  point: anyPlace,
  outline: fc.option(anyOutline, { freq: 2 }),
});

const anyLists = fc.array(anyFields, { minLength: 1, maxLength: 6 });
const anyFarms = anyLists.map((list) => list.map((fields, index) => {
  const point = [fields.point[0], fields.point[1] + index / 100];
  const polygon = fields.outline && inMetres(fields.outline.map(([x, y]) => [x * 90, y * 90]), point);
  return farmOf(`id-${index}`, {
    ...fields, point, polygon, source: 'imported',
  });
})).filter((farms) => farms.every((farm) => farm.farmerName));

test.each(['csv', 'geojson'])('a %s export imports as the same farms, and exports again to the letter', (format) => {
  holds(fc.property(anyFarms, (farms) => {
    const { text } = exportOf(format, farms).files[0];
    const imported = farmsOf(text).map((farm, index) => ({ ...farm, id: farms[index].id, siteId: 'site' }));
    expect(imported).toEqual(farms);
    expect(exportOf(format, imported).files[0].text).toBe(text);
  }), 500);
});

test('no CSV cell would run as a formula', () => {
  holds(fc.property(anyFarms, (farms) => {
    const cells = Papa.parse(exportOf('csv', farms).files[0].text, { delimiter: ',' }).data.flat();
    expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell) && !/^-\d+\.\d{6}$/.test(cell))).toEqual([]);
  }));
});

test('a CSV has a byte-order mark, the known columns and six decimals', () => {
  const farm = farmOf('a', { farmerName: 'Kouamé, A.', point: [-2.5, 6.20451] });
  expect(exportOf('csv', [farm], { sites: [{ id: 'site', country: 'CI' }] }).files).toMatchObject([{
    name: 'site-north-ridge-20260304.csv',
    text: '\ufeffid,farmer_name,member_id,village,district,country,commodity,size,size_unit,latitude,longitude,polygon,captured_at\r\n'
      + 'a,"Kouamé, A.",,,,CI,cocoa,1,ha,6.204510,-2.500000,,2026-03-04T09:15:42.123Z\r\n',
  }]);
});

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
