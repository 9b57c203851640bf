import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runIn } from './support';

const FILE = [
  'name\tcrop\tcountry\tsize\tunit\tdate\tlat\tlon\tGPS\tboundary',
  'Ama\tKaffee\tCongo\t1,250\tHktr\t03/04/2026\t\t\t\t29.471234,0.491234;29.472134,0.491234;29.472134,0.492134',
  'Peter\tcoffee\tKE\t\t\t\t-0.552234\t36.941234 O\t\t',
  'Kofi\tcocoa\tGH\t2\tha\t\t\t\t6.204517, -2.487631\t',
].join('\n');

let folder;

beforeAll(() => {
  folder = mkdtempSync(join(tmpdir(), 'farmtrace-reading-'));
  writeFileSync(join(folder, 'plots.tsv'), FILE);
});
afterAll(() => rmSync(folder, { recursive: true }));

const check = (options = '') => runIn(folder, 'check', 'plots.tsv', ...options.split(' ').filter(Boolean));

test('the report names the option that answers each question', () => {
  const { status, stdout } = check();
  expect(status).toBe(1);
  [
    '--pair-order lon-lat: latitude, longitude 0.491234, 29.471234', '--date-order month-first: 2026-03-04', '--letter-o east',
    'read as lat-lon (see --point-order)', '"Kaffee" (1) (see --word', '"Congo" (1) (see --country-word', '"Hktr" (1) (see --unit-word',
  ].forEach((line) => expect(stdout).toContain(line));
});

test('each question has an option', () => {
  const { status, stdout } = check([
    '--json --pair-order lon-lat --point-order lat-lon --letter-o east --decimal-mark comma --date-order day-first',
    '--word kaffee=café --country-word Congo=CD --unit-word Hktr=ha --size 2,5 --unit acre',
  ].join(' '));
  expect(status).toBe(0);
  expect(JSON.parse(stdout).rows.map(({ farm }) => farm)).toMatchObject([
    {
      commodity: 'coffee', country: 'CD', declaredSize: 1.25, sizeUnit: 'ha', capturedAt: '2026-04-03T00:00:00.000Z', latitude: 0.491534,
    },
    { longitude: 36.941234, declaredSize: 2.5, sizeUnit: 'acre' },
    { latitude: 6.204517 },
  ]);
});

test.each([
  ['--pair-order xy', /lon-lat, lat-lon/],
  ['--word Kaffee', /WORD=MEANING/],
  ['--word Kaffee=tea', /one of: cocoa/],
  ['--country-word Congo=Congo', /ISO code/],
  ['--size 0', /above 0/],
  ['--size 2,500', /above 0/],
])('%s is refused', (options, message) => {
  expect(check(options)).toMatchObject({ status: 2, stderr: expect.stringMatching(message) });
});
