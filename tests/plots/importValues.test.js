import {
  farmsOf, previewOf, valuesOf, withColumn,
} from './support/files';
import { codesOf } from './support/shapes';

const sizes = (cells, header = 'size') => withColumn(header, cells, '');

describe('sizes', () => {
  test.each([
    [['4,8', '2.5', '3', ',5', '２', '1,5E+00'], [4.8, 2.5, 3, 0.5, 2, 1.5]],
    [['1 234,5', '1,234.5', '1.234,5', "1'234", '1,234,567'], [1234.5, 1234.5, 1234.5, 1234, 1234567]],
    [['1,234', '2'], ['number-ambiguous', 2]],
    [['1,234', '2,5'], [1.234, 2.5]],
    [['1,234', '2.5'], [1234, 2.5]],
    [['1.234', '2,5'], [1234, 2.5]],
    [['1,234', '2,5', '2.5'], ['number-ambiguous', 2.5, 2.5]],
    [['1.234', '2'], [1.234, 2]],
    [['0,125', '1234,567'], [0.125, 1234.567]],
    [['12.500 m2'], ['number-ambiguous']],
    [['', 'N/A'], ['size-missing', 'size-missing']],
    [['0', '-2', 'two', '2-3', '1 1/2', '0x10', 'Infinity', '1e999'], Array(8).fill('size-invalid')],
    [['2 bags', '3 manzanas'], ['unit-unknown', 'unit-unknown']],
  ])('%j are %j', (cells, expected) => {
    expect(valuesOf(sizes(cells), 'declaredSize')).toEqual(expected);
  });

  test('"1.234" is ambiguous beside coordinates with decimal commas', () => {
    expect(valuesOf('name;lat;lon;size\nAma;6,204517;-2,487631;1.234', 'declaredSize')).toEqual(['number-ambiguous']);
  });

  test.each([
    ['Superficie (ha)', '2', 'ha'],
    ['size_acres', '2', 'acre'],
    ['areaHa', '2', 'ha'],
    ['Luas lahan [m²]', '2', 'm2'],
    ['Area in square metres', '2', 'm2'],
    ['Hectáreas', '2', 'ha'],
    ['plot/area_acres', '2', 'acre'],
    ['size', '2 Acres', 'acre'],
    ['size', '2,5ha', 'ha'],
    ['size', '2', 'm2'],
    ['Área (manzanas)', '2', 'unit-unknown'],
    ['size_ha', '2 acres', 'unit-unknown'],
  ])('under "%s", "%s" is in %s when the file is said to be in m²', (header, cell, unit) => {
    expect(valuesOf(sizes([cell], header), 'sizeUnit', { unit: 'm2' })).toEqual([unit]);
  });

  test('a unit column takes any spelling, and blanks are counted', () => {
    const text = withColumn('Unité', ['HECTARES', 'square_meter', 'ac.', '', 'toString']);
    expect(valuesOf(text, 'sizeUnit')).toEqual(['ha', 'm2', 'acre', 'ha', 'unit-unknown']);
    expect(previewOf(text).concerns.unit).toBe(1);
  });

  test('a row of units under the header counts', () => {
    expect(valuesOf('name,lat,lon,size\n,,,acres\nAma,6.204517,-2.487631,2', 'sizeUnit')).toEqual(['acre']);
  });
});

describe('dates', () => {
  const datesOf = (cells) => valuesOf(withColumn('captured_at', cells), 'capturedAt');

  test.each([
    '2026-03-14T09:15:00Z', '2026-03-14 09:15', '2026-03-14T11:15:00.000+02:00', '2026-03-14T14:45:00+0530',
    '14/03/2026 09:15', '3/14/26 9:15 AM', '14.03.2026 09:15:00', '2026/03/14 09:15', '14 mars 2026 09h15',
    'March 14, 2026, 9:15 am', '14-Mar-26 09:15', 'Sat Mar 14 11:15:00 GMT+02:00 2026', 'Sat Mar 14 12:15:00 EAT 2026',
    '46095.385417', '1773479700', '1773479700000',
  ])('%s', (cell) => {
    expect(datesOf([cell])).toEqual(['2026-03-14T09:15:00.000Z']);
  });

  test('each time on one day keeps its own clock and zone', () => {
    const times = ['09:15', '10:15+02:00', '10:15 EAT', '23:30-05:00', '24:15'];
    expect(datesOf(times.map((time) => `2026-03-14 ${time}`))).toEqual([
      '2026-03-14T09:15:00.000Z', '2026-03-14T08:15:00.000Z', '2026-03-14T07:15:00.000Z', '2026-03-15T04:30:00.000Z', null,
    ]);
  });

  test.each([
    [['03/04/2026', '05/05/2026'], [null, '2026-05-05']],
    [['03/04/2026', '13/04/2026'], ['2026-04-03', '2026-04-13']],
    [['03/04/2026', '04/13/2026'], ['2026-03-04', '2026-04-13']],
    [['03/04/2026', '13/04/2026', '04/13/2026'], [null, '2026-04-13', '2026-04-13']],
  ])('%j are %j', (cells, days) => {
    expect(datesOf(cells).map((date) => date && date.split('T')[0])).toEqual(days);
  });

  test('one that cannot be read is reported, and its farm is kept', () => {
    const { rows } = previewOf(withColumn('commodity;date', ['cocoa;31/02/2026', 'cocoa;last week']));
    expect(rows.map((row) => [row.status, ...codesOf(row)])).toEqual(Array(2).fill(['valid', 'date-unreadable']));
  });
});

test('commodities are read in five languages, and an unknown word is kept', () => {
  const text = withColumn('crop', ['Cacau', 'CAFÉ', 'hévéa', 'Kelapa Sawit', 'oil_palm', 'soybean', 'ganado', 'constructor', '']);
  expect(farmsOf(text, { commodity: 'wood' }).map((farm) => farm.commodityOther ?? farm.commodity))
    .toEqual(['cocoa', 'coffee', 'rubber', 'oil palm', 'oil palm', 'soya', 'cattle', 'constructor', 'wood']);
  expect(previewOf(text).concerns.commodity).toBe(1);
});

test.each([
  ['Cocoa, plantain', 'cocoa'], ['cocoa beans dried', 'cocoa'], ['Cacao + banane', 'cocoa'], ['Café pergamino seco', 'coffee'],
  ['Arabica washed', 'coffee'], ['TBS kelapa sawit', 'oil palm'], ['régimes de palme', 'oil palm'], ['Soja em grão', 'soya'],
  ['ganado bovino de carne', 'cattle'], ['Kebun karet rakyat', 'rubber'], ['ganado', 'cattle'], ['palm', 'oil palm'],
  ...['cocoa and coffee', 'coconut palm', 'kayu manis', 'ubi kayu', 'cocoa yam', 'cocoyam', 'ganado ovino', 'cow peas', 'no cocoa',
    'sans cacao', 'gum arabica'].map((phrase) => [phrase, 'other']),
])('the commodity "%s" is %s', (phrase, commodity) => {
  expect(valuesOf(withColumn('crop', [phrase]), 'commodity')).toEqual([commodity]);
});

test('countries are read as codes or names', () => {
  const text = withColumn('Pays', ['gh', 'CIV', 'Côte d’Ivoire', 'Pantai Gading', 'Brasil', 'NA', '', 'Congo']);
  expect(valuesOf(text, 'country', { country: 'PE' })).toEqual(['GH', 'CI', 'CI', 'CI', 'BR', 'NA', 'PE', null]);
  expect(codesOf(previewOf(text).rows[7])).toContain('country-unknown');
});

test('nameless plots are numbered by their place among the rows', () => {
  const text = 'Plots\nname,lat,lon,size\n,6.204517,-2.487631,2\n\nAma,6.214517,-2.487631,2\n,6.224517,-2.487631,2';
  expect(valuesOf(text, 'farmerName', { numberPlots: true })).toEqual(['Plot 1', 'Ama', 'Plot 3']);
});

test.each([
  ["1°39'60.00 W", -1.666667],
  ["1°39'60.01 W", 'position-unreadable'],
  ["1°60'00 W", 'position-unreadable'],
])('the longitude %s, as a formula may round it, gives %s', (cell, expected) => {
  expect(valuesOf(`name;size;latitude;longitude\nAma;2;6.204517;${cell}`, 'longitude')).toEqual([expected]);
});
