import {
  existsSync, mkdtempSync, readFileSync, readdirSync, rmSync, writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { runIn } from './support';

const REGISTER = resolve('examples/register.csv');
const LOT = ['--lot', 'October 1', '--lot-commodity', 'Cacao'];

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'farmtrace-lot-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

const convert = (...args) => runIn(folder, 'convert', ...args);

function lotOf(list, options = LOT, register = REGISTER) {
  writeFileSync(join(folder, 'list.csv'), list);
  return convert(register, '--to', 'eu', '--only', 'list.csv', '--out', 'out', ...options);
}

const filesIn = (name) => readdirSync(join(folder, name)).map((file) => join(folder, name, file));
const placesIn = (path) => JSON.parse(readFileSync(path, 'utf8')).features.map(({ properties }) => properties.ProductionPlace);

test('the example season names everyone who is not covered, writes the rest and exits 1', () => {
  convert(resolve('examples/boundaries.geojson'), '--into', REGISTER, '--to', 'csv', '--out', 'merged');
  const { status, stdout } = lotOf(readFileSync('examples/deliveries.csv'), LOT, filesIn('merged')[0]);
  expect(status).toBe(1);
  expect(stdout).toContain('7 listed: 4 covered, 1 blocked, 1 without cocoa, 1 unknown');
  expect(stdout).toMatch(/K-05, Afia Sarpong\n {2}no-plot.*\nK-06, Kwabena Ofori\n {2}blocked: K-06-B.*\nK-70\n {2}unknown/);
  const [file, summary] = filesIn('out');
  expect(file).toMatch(/lot-october-1-cocoa-\d{8}\.geojson$/);
  expect(placesIn(file)).toEqual(['K-01-A', 'K-01-B', 'K-02-A', 'K-03-A', 'K-04-A', 'K-06-A']);
  expect(readFileSync(summary, 'utf8').trim().split('\n')).toHaveLength(10);
});

test('a covered lot exits 0 whatever else is wrong in the register, with the same files on every run', () => {
  const texts = [1, 2].map(() => {
    expect(lotOf('K-01\nK-06-A', [...LOT, '--lot-harvest', '2026-10-01..2026-10-31']).status).toBe(0);
    return filesIn('out').map((path) => readFileSync(path, 'utf8'));
  });
  expect(texts[1]).toEqual(texts[0]);
  expect(texts[0][1]).toContain('2026-10-01,2026-10-31');
});

test('a lot with no plot to send names its members and writes nothing', () => {
  expect(lotOf('K-70')).toMatchObject({ status: 1, stdout: expect.stringMatching(/^K-70\n/) });
  expect(existsSync(join(folder, 'out'))).toBe(false);
});

test('a listed member\'s plot without a commodity is named', () => {
  writeFileSync(join(folder, 'register.csv'), `member_id,plot_id,farmer_name,commodity,size,latitude,longitude
M1,P1,Ama,cocoa,1,6.101234,-2.901234
M1,P2,Ama,,1,6.111234,-2.901234`);
  expect(lotOf('M1', [...LOT, '--country', 'GH'], 'register.csv').stdout).toContain('P2, Ama: left out, since it has no commodity');
});

test('--only-column chooses the column', () => {
  expect(lotOf('From,To\nK-01,K-07', [...LOT, '--only-column', 'to']).status).toBe(0);
  expect(placesIn(filesIn('out')[0])).toEqual(['K-07-A']);
});

test.each([
  ['an empty list', '', LOT, /list\.csv cannot be used.*no member ID/],
  ['a header alone', 'Member ID,kg\n', LOT, /no member ID/],
  ['a list that is not UTF-8', Buffer.from([0x4b, 0xe9, 0x0a]), LOT, /not UTF-8/],
  ['a list without a column of IDs', 'Ama,12\nYaw,14', LOT, /--only-column: 1 \("Ama"\), 2/],
  ['no name', 'K-01', LOT.slice(2), /--lot NAME/],
  ['a commodity that is not covered', 'K-01', ['--lot', 'A', '--lot-commodity', 'maize'], /--lot-commodity, one of: cocoa/],
  ['another format', 'K-01', [...LOT, '--to', 'csv'], /--to eu/],
])('%s is a clear error, and writes nothing', (_, list, options, cause) => {
  expect(lotOf(list, options)).toMatchObject({ status: 2, stdout: '', stderr: expect.stringMatching(cause) });
  expect(existsSync(join(folder, 'out'))).toBe(false);
});

test('a lot without --only does not write the whole register', () => {
  expect(convert(REGISTER, '--to', 'eu', '--out', 'out', ...LOT)).toMatchObject({ status: 2, stderr: expect.stringMatching(/--only/) });
});
