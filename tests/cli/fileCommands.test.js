import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  mkdtempSync, readFileSync, readdirSync, rmSync, truncateSync, writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { COMMAND, runIn } from './support';

const HEADER = 'farmer_name,commodity,latitude,longitude,size';
const GOOD = 'Asha Mwangi,cocoa,6.204517,-2.487631,2';
const BAD = 'Ama Serwaa,coffee,95,-2.480013,1';

let folder;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'farmtrace-cli-'));
});
afterEach(() => rmSync(folder, { recursive: true }));

const save = (...lines) => writeFileSync(join(folder, 'plots.csv'), lines.join('\n'));
const run = (...args) => runIn(folder, ...args);

function expectUnusable({ status, stdout, stderr }, cause) {
  expect({ status, stdout }).toEqual({ status: 2, stdout: '' });
  expect(stderr).toMatch(cause);
  expect(stderr).not.toMatch(/\n\s+at /);
}

describe('check', () => {
  test('prints the same JSON every time, and exits 1 on a refused row', () => {
    save(HEADER, GOOD, BAD, GOOD);
    const { status, stdout } = run('check', 'plots.csv', '--json');
    expect(status).toBe(1);
    expect(run('check', 'plots.csv', '--json').stdout).toBe(stdout);
    expect(JSON.parse(stdout)).toMatchObject({
      counts: { valid: 1, invalid: 1, duplicate: 1 },
      rows: [
        {
          row: 2, status: 'valid', findings: [], farm: { farmerName: 'Asha Mwangi', declaredSize: 2, validation: 'ok' },
        },
        { row: 3, status: 'invalid', findings: [{ code: 'out-of-range', message: expect.stringMatching(/^Latitude 95/) }] },
        { row: 4, status: 'duplicate' },
      ],
    });
  });

  test('exits 0 on warnings and 1 on errors', () => {
    save(HEADER, GOOD.replace('cocoa', ''));
    expect(run('check', 'plots.csv')).toMatchObject({ status: 0, stdout: expect.stringMatching(/warning: No commodity/) });
    save(HEADER, `${GOOD}0`);
    expect(run('check', 'plots.csv')).toMatchObject({ status: 1, stdout: expect.stringMatching(/error: Polygon required/) });
  });

  test('counts the warnings of comparisons as convert does', () => {
    save(HEADER, GOOD, GOOD.replace('Asha', 'Kofi'), `${GOOD.replace('Asha', 'Yaw')}0`, BAD.replace('95', '6.21'));
    const summary = '4 rows: 4 valid (1 with errors, 2 with warnings)';
    expect(run('check', 'plots.csv').stdout).toContain(summary);
    expect(run('convert', 'plots.csv', '--to', 'csv', '--out', 'out').stdout).toContain(summary);
  });

  test('takes the file options', () => {
    save('where,how big,lat,lon', '"-2.487631,6.204517",2,1,1');
    expectUnusable(run('check', 'plots.csv'), /--number-plots.*--column size=HEADER.*"how big"/);
    const options = '--number-plots --column point=WHERE --column size=how_big --commodity café --unit acres --country gh --swap-axes';
    expect(JSON.parse(run('check', 'plots.csv', '--json', ...options.split(' ')).stdout).rows[0].farm).toMatchObject({
      farmerName: 'Plot 1', commodity: 'coffee', sizeUnit: 'acre', country: 'GH', latitude: 6.204517,
    });
  });

  test.each([
    [['check', 'absent.csv'], /no such file/],
    [['check', '.'], /folder/],
    [['check'], /missing required argument/],
    [['check', 'plots.csv', '--unit', 'rods'], /ha, acre, m2/],
    [['check', 'plots.csv', '--country', 'ZZ'], /ISO code/],
    [['check', 'plots.csv', '--column', 'colour=x'], /FIELD=HEADER/],
    [['check', 'plots.csv', '--column', 'size=x'], /no column "x"/],
    [['convert', 'plots.csv', '--to', 'kml', '--out', 'out'], /csv, geojson, eu/],
    [['convert', 'plots.csv', '--to', 'csv', '--out', 'plots.csv'], /not a folder/],
    [['convert', 'plots.csv', '--to', 'eu', '--out', 'out'], /--country/],
    [[], /Usage/],
  ])('%j is unusable', (args, cause) => {
    save(HEADER, GOOD);
    expectUnusable(run(...args), cause);
    expect(readdirSync(folder)).toEqual(['plots.csv']);
  });

  test('refuses another encoding, too many bytes and rival columns', () => {
    writeFileSync(join(folder, 'plots.csv'), `${HEADER}\n${GOOD}é`, 'latin1');
    expectUnusable(run('check', 'plots.csv'), /CSV UTF-8/);
    truncateSync(join(folder, 'plots.csv'), 10485761);
    expectUnusable(run('check', 'plots.csv'), /10 MB/);
    save(`${HEADER},size`, `${GOOD},3`);
    expectUnusable(run('check', 'plots.csv'), /Several columns could hold size/);
  });

  test('keeps control characters from the terminal', () => {
    save(HEADER, `\u001b[2J\u009b${GOOD}0`);
    expect(run('check', 'plots.csv').stdout).toContain('\\u001b[2J\\u009bAsha');
    const { stdout } = run('check', 'plots.csv', '--json');
    expect(stdout).not.toContain('\u009b');
    expect(JSON.parse(stdout).rows[0].farm.farmerName).toBe('\u001b[2J\u009bAsha Mwangi');
  });

  test('ends quietly when its reader goes away', async () => {
    save(HEADER, ...Array(5000).fill(GOOD));
    const child = spawn(process.execPath, [COMMAND, 'check', 'plots.csv'], { cwd: folder });
    child.stdout.destroy();
    const [errors, [status]] = await Promise.all([child.stderr.toArray(), once(child, 'close')]);
    expect({ errors, status }).toEqual({ errors: [], status: 0 });
  });
});

describe('convert', () => {
  test('writes the rest, and says what it left out and why', () => {
    save(HEADER, GOOD, BAD, 'Yaw,maize,6.211347,-2.476458,3', 'Kofi,cocoa,6.221347,-2.476458,5');
    const { status, stdout } = run('convert', 'plots.csv', '--to', 'eu', '--out', 'a/b', '--country', 'GH');
    expect(status).toBe(1);
    expect(stdout).toMatch(/Row 3.*left out: Latitude 95.*Row 4.*"maize".*Row 5.*Polygon required.*Wrote .*: 1 plot,/s);
    const [name] = readdirSync(join(folder, 'a/b'));
    expect(name).toMatch(/^site-plots-cocoa-\d{8}\.geojson$/);
    expect(JSON.parse(readFileSync(join(folder, 'a/b', name), 'utf8')).features).toHaveLength(1);
  });

  test('never replaces its input', () => {
    save(HEADER, GOOD);
    run('convert', 'plots.csv', '--to', 'csv', '--out', 'out');
    const written = join('out', readdirSync(join(folder, 'out'))[0]);
    const before = readFileSync(join(folder, written), 'utf8');
    expectUnusable(run('convert', written, '--to', 'csv', '--out', 'out'), /itself/);
    expect(readFileSync(join(folder, written), 'utf8')).toBe(before);
  });

  test('says so when there is nothing to write', () => {
    save(HEADER, GOOD.replace('cocoa', 'maize'));
    expect(run('convert', 'plots.csv', '--to', 'eu', '--out', 'out'))
      .toMatchObject({ status: 2, stderr: expect.stringContaining('Nothing to export') });
  });
});
