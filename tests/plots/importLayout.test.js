import fc from 'fast-check';
import { refuseOtherFormats } from '../../src/plots/formats/table/otherFormats';
import {
  farmsOf, previewOf, tableOf, valuesOf,
} from './support/files';
import { holds } from './support/shapes';

const HEADER = 'farmer_name,commodity,latitude,longitude,size,village';
const ROWS = [
  'Asha Mwangi,cocoa,6.204517,-2.487631,2,Kibo',
  'Kofi Boadu,coffee,6.207731,-2.481254,1.5,Béyo',
  'Yaw Oppong,rubber,6.211347,-2.476458,3.25,Kibo',
];
const CLEAN = [HEADER, ...ROWS].join('\n');
const eachLine = (change) => [HEADER, ...ROWS].map(change).join('\n');
const withSecond = (line) => [HEADER, ROWS[0], line, ROWS[2]].join('\n');

test.each([
  ['a byte-order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}\r\n`],
  ['mixed line ends', `${HEADER}\r${ROWS[0]}\r\n${ROWS[1]}\n${ROWS[2]}`],
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['quoted decimal commas', CLEAN.replace(/(-?\d+)\.(\d+)/g, '"$1,$2"')],
  ['spaces round quoted cells', eachLine((line) => `"${line.split(',').join('" , "')}" `)],
  ['a sep= line', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['title rows', `Plots; north; 2026\nFarmer,all\n\n"Exported 4.3.2026, by Ama"\n${CLEAN}`],
  ['blank rows', `\n\n${CLEAN.replaceAll('\n', '\n,,,,,\n  \n')}\n\n`],
  ['a repeated header', [HEADER, ROWS[0], HEADER.toUpperCase(), ...ROWS.slice(1)].join('\n')],
  ['a total', `${CLEAN}\nTotal,,,,6.75,`],
  ['a total of every column', `${CLEAN}\nTOTAL,,18.623595,-7.445343,6.75,`],
  ['a total with a remark', `${CLEAN}\nTotal,,,,6.75,all villages`],
  ['comments and rules', `# plots\n${HEADER}\n---,---\n${ROWS.join('\n# checked, twice\n')}`],
  ['a row of units', [HEADER, ',,deg,deg,(ha),', ...ROWS].join('\n')],
  ['a separator after each row', [HEADER, ...ROWS.map((row) => `${row},`)].join('\n')],
  ['an empty first column', eachLine((line) => `,${line}`)],
  ['columns named after built-ins', eachLine((line, index) => `${line},${index ? 'x,y' : '__proto__,constructor'}`)],
  ['other headers and keywords', ['NOM DU PRODUCTEUR , Culture,Lat.,Long (WGS84),Superficie*,Localité', ...ROWS]
    .join('\n').replace('cocoa', ' CACAO').replace('coffee', 'Cafe\u0301')],
])('%s: the same farms', (_, text) => {
  expect(farmsOf(text)).toEqual(farmsOf(CLEAN));
});

test('rows are numbered as a spreadsheet shows them', () => {
  const text = `sep=,\nPlots\n\n${HEADER}\n"Asha\r\nMwangi",cocoa,6.204517,-2.487631,2\n\n${ROWS[1]}`;
  expect(previewOf(text).rows.map(({ row, name }) => [row, name])).toEqual([[4, 'Asha\nMwangi'], [6, 'Kofi Boadu']]);
});

test.each([
  ['a quote that is never closed', `"${ROWS[1]}`, 'row-unreadable'],
  ['a quoted nickname', ROWS[1].replace('Kofi', '"Kofi"'), '"Kofi" Boadu'],
  ['a quote inside a name', ROWS[1].replace('Kofi', 'K"ofi'), 'K"ofi Boadu'],
  ['an unquoted comma in a name', ROWS[1].replace(' ', ', '), 'row-unreadable'],
  ['an unquoted decimal comma', ROWS[1].replace('1.5', '4,8'), 'row-unreadable'],
  ['one before an empty cell', ROWS[1].replace('1.5,Béyo', '4,8,'), 'row-unreadable'],
  ['a village with a number for a name', ROWS[1].replace('1.5,Béyo', '4,8'), 'Kofi Boadu'],
  ['a row that stops short', ROWS[1].replace(',Béyo', ''), 'Kofi Boadu'],
  ['a farm called Total', ROWS[1].replace('Kofi Boadu', 'Total'), 'Total'],
])('%s does not touch the other rows', (_, line, second) => {
  expect(valuesOf(withSecond(line), 'farmerName')).toEqual(['Asha Mwangi', second, 'Yaw Oppong']);
});

test('an unquoted decimal comma shows where other rows stop short, or where a unit belongs', () => {
  const short = [HEADER, ROWS[0].replace(',Kibo', ''), ROWS[1].replace('1.5,Béyo', '4,8')];
  expect(valuesOf(short.join('\n'), 'declaredSize')).toEqual([2, 'row-unreadable']);
  expect(valuesOf([HEADER.replace('village', 'unit'), short[2]].join('\n'), 'declaredSize')).toEqual(['row-unreadable']);
});

test('two stray quotes do not swallow the rows between them', () => {
  const text = [HEADER, `"${ROWS[0]}`, ROWS[1], ROWS[2].replace('Oppong', 'Oppong"')].join('\n');
  expect(valuesOf(text, 'farmerName')).toEqual(['row-unreadable', 'Kofi Boadu', 'Yaw Oppong"']);
});

test.each([
  ['', 'file-empty'],
  [',,,\n,,,', 'file-empty'],
  [HEADER, 'file-empty'],
  [ROWS.join('\n'), 'header-missing'],
  ['f\0a\0r\0m\0', 'not-utf8'],
  ['<?xml version="1.0"?><kml/>', 'format-unknown'],
  ['{"type":"FeatureCollection","features":[{', 'json-broken'],
  ['// plots\n{\n "type": "FeatureCollection",\n "features": []\n}', 'json-broken'],
  ['{"rows":[]}', 'not-geojson'],
  [`${'['.repeat(100000)}${']'.repeat(100000)}`, 'not-geojson'],
  [`${HEADER}${`\n${ROWS[0]}`.repeat(20001)}`, 'too-many-rows'],
  [`${'a,'.repeat(20000)}\n${ROWS[0]}`, 'too-many-columns'],
].map(([text, code]) => [code, text]))('refuses a whole file as %s', (code, text) => {
  expect(() => tableOf(text)).toThrow(expect.objectContaining({ name: 'FileProblem', code }));
});

test('20,000 rows are not too many', () => {
  expect(tableOf(`${HEADER}${`\n${ROWS[0]}\n`.repeat(20000)}`).rowCount).toBe(20000);
});

describe('nothing vanishes', () => {
  const skippedIn = (...lines) => previewOf([CLEAN, ...lines].join('\n')).skipped.map(({ row, reason }) => [row, reason]);

  test('lines that are no plots are listed with the reason', () => {
    expect(skippedIn('Subtotal Kibo,,,,6.75,', '# checked', '---,---', HEADER, ...ROWS.slice(1), 'Jumlah,,,,4.75', 'TOTAL,,,,12 ha'))
      .toEqual([[5, 'total'], [6, 'comment'], [7, 'rule'], [8, 'header'], [11, 'total'], [12, 'total']]);
    expect(previewOf([HEADER, ',,deg,deg,ha,', ROWS[0]].join('\n')).skipped).toEqual([{ row: 2, reason: 'units', text: ',,deg,deg,ha,' }]);
  });

  test.each([
    'Soma,,,,2,', 'SUMA,cocoa,,,6.75,', 'Jumlah,,6.204517,-2.487631,,', 'Soma,,6.204517,-2.487631,6.75,', 'Sum,,,,,',
    'Soma Ali,,,,6.75,', 'Total,cocoa,,,2,Kibo', 'Total,,6.204517,,2,', '#12,cocoa,,,,',
  ])('%s is a plot that lacks something', (line) => {
    expect(previewOf(`${CLEAN}\n${line}`).rows.map(({ row }) => row)).toEqual([2, 3, 4, 5]);
  });

  test('a farmer called Lima is no row of units', () => {
    expect(valuesOf([HEADER, 'Lima,,,,,', ROWS[0]].join('\n'), 'farmerName')).toEqual(['position-missing', 'Asha Mwangi']);
  });

  test('every line under the header that is not blank is a row or is skipped, once', () => {
    const cell = fc.constantFrom('', '', ' ', 'Soma', 'Total', 'Jumlah', 'Ama', 'cocoa', '2', '4', '6.204517', '-', '#', 'ha', 'N/A', 'P-1');
    const line = fc.oneof(fc.array(cell, { maxLength: 8 }).map(String), fc.constantFrom(HEADER, ...ROWS));
    holds(fc.property(fc.array(line), fc.boolean(), (lines, rowsAreCorners) => {
      const body = [...lines, ROWS[0]];
      const { rows, skipped } = previewOf([`${HEADER},plot_id`, ...body].join('\n'), { rowsAreCorners });
      const filled = body.flatMap((text, index) => (/[^ ,]/.test(text) ? [index + 2] : []));
      expect([...rows, ...skipped].map(({ row }) => row).sort((a, b) => a - b)).toEqual(filled);
    }), 1000);
  });
});

test.each([
  ['PK\x03\x04 … plots.dbf plots.SHP', /zipped shapefile/],
  ['PK\x03\x04 … xl/workbook.xml', /workbook/],
  ['PK\x03\x04 … content.xml META-INF/manifest.xml', /workbook/],
  ['\xd0\xcf\x11\xe0\xa1', /workbook/],
  ['PK\x03\x04 … doc.kml', /KMZ/],
  ['PK\x03\x04 … plots.csv', /Unpack/],
  ['\0\0\x27\x0a\0', /is a shapefile/],
  ['SQLite format 3\0', /GeoPackage/],
])('%j is told what it is', (start, message) => {
  expect(() => refuseOtherFormats(Buffer.from(start, 'latin1'))).toThrow(message);
});
