import {
  mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Register, statusesOf } from '../plots/support/register';
import { runIn } from './support';

const FIRST = `Plot ID,Name,Phone,Crop,Size,Latitude,Longitude
P1,Ama,0201,cocoa,2.4,6.204517,-2.487631
P2,Kofi,0202,cocoa,3,,
,Yaw,,cocoa,1,6.214517,-2.487631`;

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'farmtrace-register-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

const run = (...args) => runIn(folder, ...args);
const save = (name, text) => writeFileSync(join(folder, name), text) ?? name;
const fileIn = (out) => join(out, readdirSync(join(folder, out))[0]);
const textIn = (out) => readFileSync(join(folder, fileIn(out)), 'utf8');
const convert = (text, out, ...options) => run('convert', save('coop.csv', text), '--to', 'csv', '--out', out, ...options);

test('columns and rows that are not kept are named, with the option that keeps them', () => {
  const { stdout } = convert(FIRST, 'out');
  expect(stdout).toMatch(/Columns not kept: "Phone" \(see --keep-columns\)/);
  expect(stdout).toMatch(/1 row can be kept .*--keep-refused/);
  expect(textIn('out')).not.toMatch(/0201|Kofi/);
});

describe('--into', () => {
  beforeEach(() => convert(FIRST, 'first', '--keep-columns', '--keep-refused'));

  test('reads the register whole, and writes it merged; the same file again changes nothing', () => {
    const update = 'Plot ID,Size\nP1,1.9';
    expect(convert(update, 'second', '--into', fileIn('first')))
      .toMatchObject({ status: 0, stdout: expect.stringContaining('Row 2, Ama: size 2.4 → 1.9 ha') });
    expect(textIn('second')).toMatch(/Ama,.*,1\.9,ha,.*,0201\r\n.*Kofi,.*,0202\r\n.*Yaw/);
    convert(update, 'third', '--into', fileIn('second'));
    expect(textIn('third')).toBe(textIn('second'));
  });

  test('check --json says what changes and what the file lacks, and exits 1 on a new error', () => {
    const { status, stdout } = run('check', save('b.csv', 'Plot ID,Size\nP1,5'), '--into', fileIn('first'), '--json');
    expect(status).toBe(1);
    expect(JSON.parse(stdout)).toMatchObject({
      counts: { update: 1, unchanged: 0 },
      absent: [{ plotId: 'P2' }, { farmerName: 'Yaw' }],
      rows: [{ status: 'update', changes: [{ field: 'size', change: '2.4 → 5 ha' }], farm: { plotId: 'P1' } }],
    });
  });

  test('an older copy of the register, corrected, undoes nothing', () => {
    convert('Plot ID,Size\nP1,1.9', 'second', '--into', fileIn('first'));
    const { stdout } = convert(textIn('first').replace('Yaw', 'Yaw Oppong'), 'third', '--into', fileIn('second'));
    expect(stdout).toMatch(/Ama: size stays/);
    expect(textIn('third')).toMatch(/,1\.9,ha,.*Yaw Oppong/s);
  });

  test('never replaces the register, and stops at a row of it that cannot be read', () => {
    expect(convert(FIRST, 'first', '--into', fileIn('first'))).toMatchObject({ status: 2, stderr: expect.stringMatching(/itself/) });
    const broken = save('broken.csv', textIn('first').replace('Kofi', ''));
    expect(convert(FIRST, 'second', '--into', broken)).toMatchObject({ status: 2, stderr: expect.stringMatching(/broken.csv.*row 3/) });
  });
});

test('the app takes back its own export after the command has merged files into it', () => {
  const app = new Register('0a1b2c3d-site');
  app.import(FIRST, { keepRefused: true });
  convert('Plot ID,Name,Crop,Size,Latitude,Longitude\nP1,,,1.9,,\nP9,Esi,cocoa,1,6.224517,-2.487631', 'second', '--into', save('app.csv', app.export()));
  convert('Plot ID,Name\nP2,Kofi Boadu', 'third', '--into', fileIn('second'));
  app.edit(2, { farmerName: 'Yaw Oppong' });
  expect(statusesOf(app.import(textIn('third')))).toEqual(['update', 'update', 'unchanged', 'valid']);
  expect(app.farms.map(({ farmerName }) => farmerName)).toEqual(['Ama', 'Kofi Boadu', 'Yaw Oppong', 'Esi']);
});

test('the EU file is the same on every run, with and without plot IDs', () => {
  ['a', 'b'].forEach((out) => run('convert', save('coop.csv', FIRST), '--to', 'eu', '--country', 'GH', '--out', out));
  expect(textIn('a')).toBe(textIn('b'));
  expect(JSON.parse(textIn('a')).features.map(({ properties }) => properties.ProductionPlace))
    .toEqual(['P1', expect.stringMatching(/^coop [0-9a-f]{8}$/)]);
});

test('the report counts each finding and shows a few rows, or all', () => {
  const rows = Array.from({ length: 40 }, (_, index) => `Grower ${index},cocoa,9,6.2${index}4517,-2.487631`);
  const file = save('large.csv', ['name,crop,size,lat,lon', ...rows].join('\n'));
  expect(run('check', file).stdout).toMatch(/^polygon-required: 40 rows\n( {2}Row .*\n){3} {2}and 37 more/);
  expect(run('check', file, '--all').stdout.match(/\[polygon-required\]/g)).toHaveLength(40);
});
