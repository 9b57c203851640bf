import fc from 'fast-check';
import Papa from 'papaparse';
import { previewImport } from '../../src/plots/formats/import/previewImport';
import { writeRefusedRows } from '../../src/plots/formats/import/refusedRows';
import { matchColumns } from '../../src/plots/formats/table/matchColumns';
import { describe as describeFinding } from '../../src/plots/messages';
import { finish } from '../../src/plots/steps';
import { collectionOf, tableOf } from './support/files';
import { holds } from './support/shapes';

/** Imports a file as the app does: with the choices that it holds, and then the user's. */
function importOf(text, chosen = {}, siteFarms = []) {
  const table = tableOf(text);
  const choices = { ...table.choices, columns: matchColumns(table).columns, ...chosen };
  const preview = finish(previewImport(table, choices, siteFarms));
  return {
    farms: preview.rows.filter(({ status }) => status === 'valid').map(({ farm }) => farm),
    refused: finish(writeRefusedRows(table, preview, describeFinding, choices)),
  };
}

const rowsOf = (text) => Papa.parse(text.trim()).data;

test('refused rows keep their cells, after their number and reason', () => {
  const cells = ['-', '-6.204517', '-0.552234, 36.941234', '-6.2 36.9 0 0;-6.3 36.9 0 0', '+233 24 123 4567', '-6°12\'16"', "'=kept"];
  const { refused } = importOf(Papa.unparse([['name', 'lat', 'lon', 'size', ...'abcdefg'], ['Ama', '95.123456', '2.5', '1', ...cells]]));
  expect(rowsOf(refused)[1]).toEqual(['2', expect.stringMatching(/^Latitude 95/), '1', 'Ama', '95.123456', '2.5', '1', ...cells]);
});

test.each(['=1+1', '-2+3', '+cmd|x', '@SUM(A1)', '-A1'])('%s stays text in a spreadsheet, and is read back whole', (name) => {
  const { refused } = importOf(`name,lat,lon,size\n${name},95.123456,2.512345,1`);
  expect(rowsOf(refused)[1][3]).toBe(`'${name}`);
  expect(importOf(refused.replace(',95.', ',5.')).farms).toMatchObject([{ farmerName: name }]);
});

test('import, correct and import again equals importing the corrected file', () => {
  const FIELDS = 'member_id plot_id farmer_name latitude longitude polygon size commodity country captured_at';
  const COLUMNS = Object.fromEntries(FIELDS.split(' ').map((field, column) => [field, column]));
  const plot = fc.record({
    name: fc.constantFrom('', 'Ama', '-', '=Kofi'),
    isBoundary: fc.boolean(),
    size: fc.constantFrom('', '2', '1,5', '1,234', '3 Hktr'),
    crop: fc.constantFrom('', 'cacao', 'Kaffee'),
    country: fc.constantFrom('', 'KE', 'Congo'),
    date: fc.constantFrom('', '03/04/2026', '13/04/2026'),
    isWrong: fc.boolean(),
  });
  const options = fc.record({
    swapAxes: fc.boolean(),
    keepColumns: fc.boolean(),
    unit: fc.constantFrom('ha', 'acre'),
    size: fc.constant(2),
    commodity: fc.constant('rubber'),
    country: fc.constant('UG'),
    pairOrder: fc.constantFrom('lon-lat', 'lat-lon'),
    words: fc.constant({ Kaffee: 'coffee' }),
    countryWords: fc.constant({ Congo: 'CD' }),
    unitWords: fc.constant({ Hktr: 'ha' }),
  }, { requiredKeys: [] });

  holds(fc.property(fc.array(plot, { minLength: 1, maxLength: 8 }), options, fc.constantFrom(',', ';', '\t'), (plots, picked, delimiter) => {
    const rows = plots.map((each, index) => {
      const lat = `${each.isWrong ? 'WRONG' : ''}-0.${index}52234`;
      const place = each.isBoundary ? ['', '', `${lat},36.941234;-0.${index}52234,36.942234;-0.${index}53234,36.942234`] : [lat, '36.941234', ''];
      return [`M${Math.floor(index / 2)}`, 1 + (index % 2), each.name, ...place, each.size, each.crop, each.country, each.date, `-${index}`];
    });
    // No header tells what its column holds, and some are the same.
    const text = Papa.unparse([['a', 'b', 'c', 'y', 'x', 'c', 'd', 'e', 'f', 'g', 'note'], ...rows], { delimiter });
    const chosen = { ...picked, columns: COLUMNS, numberPlots: true };
    const corrected = (wrong) => wrong.replaceAll('WRONG', '');

    const first = importOf(text, chosen);
    const second = rowsOf(first.refused).length > 1 ? importOf(corrected(first.refused)).farms : [];
    const whole = importOf(corrected(text), chosen).farms;
    // A corrected point can settle the order of the boundaries.
    fc.pre(Boolean(picked.pairOrder) || plots.every(({ isBoundary }) => !isBoundary));
    const inOrder = (farms) => farms.map((farm) => JSON.stringify(farm)).sort();
    expect(inOrder([...first.farms, ...second])).toEqual(inOrder(whole));
  }), 200);
});

test('rows that are refused twice keep their numbers, whatever was done to the columns', () => {
  const once = importOf('lat,lon,size\n6.204517,-2.487631,1\n96.214517,-2.487631,1', { numberPlots: true, unit: 'acre' }).refused;
  const twice = rowsOf(importOf(once).refused).map((cells, index) => cells.toSpliced(0, 0, index ? 'seen' : 'Note'));
  expect(importOf(Papa.unparse(twice).replace(',96.', ',6.')).farms)
    .toMatchObject([{ farmerName: 'Plot 2', latitude: 6.214517, sizeUnit: 'acre' }]);
});

test('a refused feature comes back as a row', () => {
  const geometry = { type: 'Point', coordinates: [-2.487631, 96.204517] };
  const { refused } = importOf(collectionOf([[{ farmer: { name: 'Ama' }, size: 1.234 }, geometry]]));
  expect(importOf(refused.replace(',96.', ',6.')).farms).toMatchObject([{ farmerName: 'Ama', latitude: 6.204517, declaredSize: 1.234 }]);
});

test('all the corners of a refused boundary come back', () => {
  const corners = ['6.204517,-2.487631', '6.205417,-2.486731', '6.204517,-2.486731', '6.205417,-2.487631'];
  const { refused } = importOf(['plot_id,name,lat,lon', ...corners.map((corner) => `P-1,Ama,${corner}`)].join('\n'), { rowsAreCorners: true });
  const [header, a, b, c, d] = rowsOf(refused);
  expect(importOf(Papa.unparse([header, a, c, b, d])).farms).toMatchObject([{ plotId: 'P-1', geometryType: 'polygon' }]);
});

test.each(['{"columns":', '{"columns":{"size":"size"},"unit":"rod","words":{"a":7},"size":"x"}', 'null'])('choices spoilt into %s are not trusted', (saved) => {
  const table = tableOf(Papa.unparse([['refused_row', 'refused_because', `refused_reading ${saved}`, 'size'], [2, 'x', 1, 2]]));
  expect(table.headers).toEqual(['size']);
  expect(Object.keys(table.choices ?? {}).filter((name) => !/columns/i.test(name))).toEqual([]);
});
