import { describe as describeFinding } from '../../src/plots/messages';
import { writeRefusedRows } from '../../src/plots/formats/import/refusedRows';
import { finish } from '../../src/plots/steps';
import {
  farmsOf, previewOf, tableOf, valuesOf,
} from './support/files';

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

test('refused rows are saved with their cells and reason, and import once mended', () => {
  const text = withSecond('=Kofi,coffee,95,-2.481254,1.5,Béyo');
  const saved = finish(writeRefusedRows(tableOf(text), previewOf(text), describeFinding));
  expect(saved).toMatch(/^\ufeffrefused_row,refused_because,farmer_name,.*\r\n3,.*Latitude 95 .*,'=Kofi,coffee,95,-2.481254,1.5,Béyo\r\n$/);
  expect(farmsOf(saved.replace(',95,', ',6.207731,'))).toMatchObject([{ farmerName: '=Kofi', declaredSize: 1.5 }]);
});
