import fc from 'fast-check';
import Papa from 'papaparse';
import { withValues } from '../../src/plots/checks/revise';
import { COMMODITIES } from '../../src/plots/commodities';
import {
  FIELDS, changedFields, fieldNamed, searchedTexts,
} from '../../src/plots/farm/fields';
import { ownHeadersOf } from '../../src/plots/formats/import/ownColumns';
import { UNITS } from '../../src/plots/units';
import { exportOf } from './support/files';
import { Register, statusesOf } from './support/register';
import {
  anyOutline, anyPlace, between, farmOf, holds, inMetres, rectangle,
} from './support/shapes';

const FORMATS = [['csv', ','], ['csv', ';'], ['geojson', undefined]];
const AWKWARD = [
  '=', '+', '-', '@', "'", '"', ',', ';', '\t', '\n', '\r\n', ' ', '007', '1.234', 'SUM(A1)', 'Ama', 'é', 'e\u0301', 'ሰላም', '田', '🌱',
  'null', 'N/A', 'Total', '#', '\\', 'cacao', 'other',
];
const anyText = fc.array(fc.constantFrom(...AWKWARD), { maxLength: 7 }).map((parts) => parts.join(''));
const anyCell = anyText.map((text) => text.trim().replaceAll('\r', ''));

const anyFields = fc.record({
  ...Object.fromEntries(FIELDS.filter(({ isText }) => isText).map(({ name }) => [name, anyText])),
  farmerName: anyText.filter((text) => text.trim()),
  country: fc.constantFrom(null, 'GH', 'NA'),
  commodity: fc.constantFrom(null, 'other', ...COMMODITIES),
  commodityOther: anyText,
  declaredSize: fc.oneof(fc.constantFrom(1.234, 12.5, 1e-7, 1e21), between(0.001, 50)),
  sizeUnit: fc.constantFrom(...UNITS),
  ownColumns: fc.dictionary(fc.constantFrom('Surname', 'GPS', '=Total', '__proto__'), anyCell),
  point: anyPlace,
  outline: fc.option(anyOutline, { freq: 2 }),
});

const anyLists = fc.array(anyFields, { minLength: 1, maxLength: 6 });
const anyFarms = anyLists.map((list) => list.map((fields, index) => {
  const point = [fields.point[0], fields.point[1] + index / 100];
  const polygon = fields.outline && inMetres(fields.outline.map(([x, y]) => [x * 90, y * 90]), point);
  return farmOf(`id-${index}`, {
    ...fields, plotId: fields.plotId.trim() && `${fields.plotId}#${index}`, point, polygon, source: 'imported',
  });
})).filter((farms) => farms.every((farm) => farm.farmerName));

const exportAll = (site, format, delimiter) => (
  site.export(format, { delimiter, ownHeaders: ownHeadersOf(site.farms) })
);

function expectWholeCopy(farms, format, delimiter) {
  const site = new Register('site', farms);
  const text = exportAll(site, format, delimiter);
  const copy = new Register('copy');
  copy.import(text, { keepRefused: true });
  expect(copy.farms.map((farm, index) => changedFields(farm, farms[index]).map(({ name }) => name)))
    .toEqual(farms.map(() => []));
  expect(copy.farms.map(({ findings }) => findings)).toEqual(farms.map(({ findings }) => findings));
  expect(statusesOf(site.preview(text))).toEqual(farms.map(() => 'unchanged'));
}

test.each(FORMATS)('a %s %s export imports as the same farms', (format, delimiter) => {
  holds(fc.property(anyFarms, (farms) => expectWholeCopy(farms, format, delimiter)), 500);
});

test.each(FORMATS)('so do plots that are still to be mended, as %s %s', (format, delimiter) => {
  const site = new Register('site');
  site.import(`name;country;size;lat;lon;polygon
    Unmapped;;1,234;;;
    No size;;;6,204517;-2,487631;
    Unread size;;three;6,214517;-2,487631;
    Unread country;Congo;1;6,224517;-2,487631;
    Unread shape;;1;;;near the river
    Off the earth;;1;95;-2,487631;
    Crossed;;;;;[[-2.48,6.2],[-2.47,6.21],[-2.47,6.2],[-2.48,6.21]]
    Line;;1;;;LINESTRING (-2.48 6.2, -2.47 6.21)`, { keepRefused: true });
  expect(site.farms.map(({ validation }) => validation)).toEqual(Array(8).fill('error'));
  expectWholeCopy(site.farms, format, delimiter);
});

describe('every field', () => {
  const SAMPLES = {
    plotId: 'M7-2',
    farmerName: 'Ama Serwaa',
    memberId: 'M7',
    village: 'Kibo',
    district: 'Moshi',
    country: { country: 'CI' },
    commodity: { commodity: 'other', commodityOther: 'vanilla' },
    size: { declaredSize: 2.5, sizeUnit: 'acre' },
    geometry: {
      polygon: rectangle(0, 0, 100, 100), source: 'imported', accuracyM: 41, lowAccuracy: true,
    },
    capturedAt: '2026-05-06T07:08:09.000Z',
    heldBack: 'Flagged by the buyer',
    accepted: [{ code: 'spike', note: 'A track', basis: 'abc123' }],
    'own:Phone': '0244',
  };

  test('has a sample here', () => expect(Object.keys(SAMPLES)).toEqual([...FIELDS.map(({ name }) => name), 'own:Phone']));

  describe.each(FORMATS)('in %s %s', (format, delimiter) => {
    test.each(Object.keys(SAMPLES))('%s is written, read, compared and updated alone', (name) => {
      const site = new Register('site', [farmOf('a', { source: 'imported' })]);
      const phone = new Register('phone');
      phone.import(site.export(format));
      const changed = phone.save(withValues(phone.farms[0], [[fieldNamed(name), SAMPLES[name]]]));

      const { rows: [row] } = site.import(exportAll(phone, format, delimiter));
      expect(row.changes.map((field) => field.name)).toEqual([name]);
      expect(changedFields(site.farms[0], changed)).toEqual([]);
      expect(Object.keys(site.farms[0].changedAt)).toContain(name);
    });
  });

  test('that is text is searched', () => {
    const farm = withValues(farmOf('a', {}), Object.entries(SAMPLES).map(([name, value]) => [fieldNamed(name), value]));
    expect(searchedTexts(farm)).toEqual(['M7-2', 'Ama Serwaa', 'M7', 'Kibo', 'Moshi', 'Flagged by the buyer', 'vanilla', '0244']);
  });
});

test('no CSV cell would run as a formula', () => {
  holds(fc.property(anyFarms, (farms) => {
    const cells = Papa.parse(exportAll(new Register('site', farms)), { delimiter: ',' }).data.flat();
    expect(cells.filter((cell) => /^[=+\-@\t\r]/.test(cell) && !/^-\d+\.\d{6}$/.test(cell))).toEqual([]);
  }));
});

test('a CSV has a byte-order mark, the first thirteen columns in their places, and own columns only when chosen', () => {
  const farm = farmOf('a', {
    plotId: 'P1', farmerName: 'Kouamé, A.', point: [-2.5, 6.20451], declaredSize: 6, ownColumns: { Phone: '0244', NIN: 'secret' },
  });
  const [file] = exportOf('csv', [farm], { sites: [{ id: 'site', country: 'CI' }], ownHeaders: ['Phone'] }).files;
  expect(file.text.replace(/ft1:[^,]*/, 'KEY').split('\r\n')).toEqual([
    '\ufeffid,farmer_name,member_id,village,district,country,commodity,size,size_unit,latitude,longitude,polygon,captured_at,'
      + 'plot_id,held_back,validation,validation_notes,accepted_warnings,capture_notes,export_key,Phone',
    'a,"Kouamé, A.",,,,CI,cocoa,6,ha,6.204510,-2.500000,,2026-03-04T09:15:42.123Z,P1,,error,Polygon required over 4 ha,,,KEY,0244',
    '',
  ]);
  expect(exportOf('geojson', [farm]).files[0].text).not.toMatch(/0244|secret/);
});
