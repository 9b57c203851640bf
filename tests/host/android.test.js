import { X509Certificate } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';

import { DOMParser } from '@xmldom/xmldom';

import { version } from '../../package.json';
import { colors, fonts } from '../../src/themes/theme';

const MAIN = 'android/app/src/main';

const xml = (path) => new DOMParser().parseFromString(readFileSync(`${MAIN}/${path}`, 'utf8'), 'text/xml');
const all = (parent, tag) => Array.from(parent.getElementsByTagName(tag));
const attributesOf = ({ attributes }) => Object.fromEntries(Array.from(attributes, ({ name, value }) => [name.replace('android:', ''), value]));

const manifest = xml('AndroidManifest.xml');
const declared = (tag) => all(manifest, tag).map(attributesOf);
const [application] = declared('application');
const permissions = (mergeRule) => declared('uses-permission')
  .filter((permission) => permission['tools:node'] === mergeRule)
  .map(({ name }) => name.replace('android.permission.', ''));
const gradle = readFileSync('android/app/build.gradle', 'utf8');

test('asks for these permissions, and no background location', () => {
  expect(permissions(undefined).sort()).toEqual([
    'ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_DATA_SYNC', 'FOREGROUND_SERVICE_LOCATION', 'INTERNET',
    'POST_NOTIFICATIONS', 'VIBRATE', 'WAKE_LOCK',
  ]);
});

test('removes the storage permissions that libraries bring', () => {
  expect(permissions('remove')).toEqual(expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']));
});

test('the foreground service has the types that Android 14 demands', () => {
  expect(declared('service')).toEqual([{
    name: 'app.notifee.core.ForegroundService',
    exported: 'false',
    foregroundServiceType: 'location|dataSync',
    'tools:replace': 'android:foregroundServiceType',
  }]);
});

test('turning the phone does not restart the screen', () => {
  expect(declared('activity')[0].configChanges.split('|')).toEqual(expect.arrayContaining(['orientation', 'screenSize']));
});

test.each(['cloud-backup', 'device-transfer'])('%s copies none of the app\'s data', (route) => {
  expect(application.allowBackup).toBe('false');
  const [rules] = all(xml(`res/${application.dataExtractionRules.slice(1)}.xml`), route);
  expect(all(rules, 'exclude').map(attributesOf)).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' })),
  );
});

test('plain HTTP reaches loopback only', () => {
  const config = xml(`res/${application.networkSecurityConfig.slice(1)}.xml`);
  expect(all(config, 'base-config').map(attributesOf)).toEqual([{ cleartextTrafficPermitted: 'false' }]);
  expect(all(config, 'domain').map(({ textContent }) => textContent)).toEqual(['localhost', '127.0.0.1']);
});

test('Android 7.0 is given the roots of Let\'s Encrypt beside its own', () => {
  const config = xml(`res/${application.networkSecurityConfig.slice(1)}.xml`);
  const [system, ...added] = all(config, 'certificates').map((source) => source.getAttribute('src'));
  const roots = added.map((name) => new X509Certificate(readFileSync(`${MAIN}/res/${name.slice(1)}.pem`)));
  expect(system).toBe('system');
  expect(roots.map(({ fingerprint256 }) => fingerprint256.replaceAll(':', ''))).toEqual([
    '96BCEC06264976F37460779ACF28C5A7CFE8A3C0AAE11A8FFCEE05C0BDDF08C6',
    '69729B8E15A86EFC177A57AFB7171DFC64ADD28C2FCA8CF1507E34453CCB1470',
  ]);
});

test('the look is light, in the theme\'s colours', () => {
  expect(attributesOf(all(xml('res/values/styles.xml'), 'style')[0]).parent).toBe('Theme.AppCompat.Light.NoActionBar');
  const native = all(xml('res/values/colors.xml'), 'color').map((color) => [color.getAttribute('name'), color.textContent]);
  expect(colors).toMatchObject(Object.fromEntries(native));
});

test('the typefaces and the notification icon are there under the names that the app uses', () => {
  const files = [...Object.values(fonts).map((font) => `assets/fonts/${font}.ttf`), `${MAIN}/res/drawable/ic_notification.xml`];
  expect(files.filter((file) => !existsSync(file))).toEqual([]);
  expect(gradle).toContain('main.assets.srcDirs += ["../../assets"]');
});

test('a release has our id and version, and never the debug key', () => {
  expect(gradle).toContain('applicationId "org.farmtrace.app"');
  expect(gradle).toContain(`versionName "${version}"`);
  expect(gradle.slice(gradle.lastIndexOf('release {'))).not.toContain('signingConfigs.debug');
});
