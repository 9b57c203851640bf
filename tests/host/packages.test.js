import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { devDependencies, files } from '../../package.json';

const manifestOf = (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`;
const permissionsIn = (manifest) => readFileSync(manifest, 'utf8').match(/android\.permission\.\w+/g) ?? [];
const nativeLibraries = Object.keys(devDependencies).filter((name) => existsSync(`node_modules/${name}/android/build.gradle`));

test('every native library is autolinked for both phones', () => {
  const { dependencies } = JSON.parse(execFileSync(process.execPath, ['node_modules/react-native/cli.js', 'config'], { encoding: 'utf8' }));
  const linked = Object.values(dependencies).filter(({ platforms }) => platforms.android && platforms.ios);
  expect(nativeLibraries).toContain('@notifee/react-native');
  expect(linked.map(({ name }) => name).sort()).toEqual([...nativeLibraries].sort());
});

test('no library brings a permission that our manifest neither asks for nor removes', () => {
  const decided = permissionsIn('android/app/src/main/AndroidManifest.xml');
  const brought = nativeLibraries.map(manifestOf).filter(existsSync).flatMap(permissionsIn);
  expect(brought.length).toBeGreaterThan(0);
  expect(decided).toEqual(expect.arrayContaining(brought));
});

describe('the installed geolocation library', () => {
  const source = readFileSync('node_modules/react-native-geolocation-service/android/src/main/java/com/agontuk/RNFusedLocation/LocationManagerProvider.java', 'utf8');
  const between = (start, end) => source.slice(source.indexOf(start), source.indexOf(end));

  test('asks for the GPS by name, and for no other provider when that is off', () => {
    expect(between('private String getBestProvider', 'Criteria criteria =')).toMatch(
      /LocationAccuracy\.high[^]*return isOn \? LocationManager\.GPS_PROVIDER : null;/,
    );
  });

  test('does not report a loss of signal as location switched off', () => {
    expect(between('void onStatusChanged', 'void onProviderEnabled')).toMatch(/^[^;]+$/);
  });
});

test('the package holds every file that the command and the server import', () => {
  const folders = files.filter((name) => /^(cli|server|src)/.test(name));
  const importsOf = (path) => [...readFileSync(path, 'utf8').matchAll(/(?:from |import\()'(\.[^']+)'/g)]
    .map(([, target]) => join(dirname(path), target));
  const imported = folders
    .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
    .filter((path) => path.endsWith('.js'))
    .flatMap(importsOf);
  expect(imported).toContain('server/start.js');
  expect(imported.filter((path) => ![...folders, 'package.json'].some((name) => path.startsWith(name)))).toEqual([]);
});

test('the lock file names no registry', () => {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  expect(Object.keys(packages).filter((path) => packages[path].resolved)).toEqual([]);
});
