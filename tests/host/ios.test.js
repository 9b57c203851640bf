import { existsSync, readFileSync } from 'node:fs';

import plist from 'plist';
import xcode from 'xcode';

import { version } from '../../package.json';
import { fonts } from '../../src/themes/theme';

const read = (name) => readFileSync(`ios/FarmTrace/${name}`, 'utf8');
const info = plist.parse(read('Info.plist'));
const { objects } = xcode.project('ios/FarmTrace.xcodeproj/project.pbxproj').parseSync().hash.project;
const entriesOf = (kind) => Object.values(objects[kind]).filter(({ isa }) => isa);

const pathsOf = (id) => objects.PBXVariantGroup[id]?.children.flatMap(({ value }) => pathsOf(value))
  ?? [objects.PBXFileReference[id].path.replaceAll('"', '')];
const resources = entriesOf('PBXResourcesBuildPhase')[0].files
  .flatMap(({ value }) => pathsOf(objects.PBXBuildFile[value].fileRef));

test('location is asked for while in use only, and a walk goes on with the screen off', () => {
  expect(Object.keys(info).filter((key) => key.startsWith('NSLocation'))).toEqual(['NSLocationWhenInUseUsageDescription']);
  expect(info.UIBackgroundModes).toEqual(['location']);
});

test('the reason for it is given in English and French', () => {
  const reasonIn = (language) => /^"NSLocationWhenInUseUsageDescription" = "(.+)";$/m.exec(read(`${language}.lproj/InfoPlist.strings`))[1];
  expect(reasonIn('en')).toBe(info.NSLocationWhenInUseUsageDescription);
  expect(reasonIn('fr')).toContain('votre position');
});

test('the app is light, and refuses plain HTTP to the internet', () => {
  expect(info).toMatchObject({
    CFBundleDisplayName: 'FarmTrace', UIUserInterfaceStyle: 'Light', NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
  });
});

test('typefaces, texts and the privacy manifest are copied into the app', () => {
  const typefaces = Object.values(fonts).map((font) => `${font}.ttf`);
  expect(info.UIAppFonts).toEqual([...typefaces, 'MaterialDesignIcons.ttf']);
  expect(resources).toEqual(expect.arrayContaining([
    ...typefaces.map((file) => `../assets/fonts/${file}`),
    'FarmTrace/fr.lproj/InfoPlist.strings',
    'FarmTrace/PrivacyInfo.xcprivacy',
  ]));
  expect(resources.filter((path) => !existsSync(`ios/${path}`))).toEqual([]);
});

test('the privacy manifest declares positions and no tracking', () => {
  const privacy = plist.parse(read('PrivacyInfo.xcprivacy'));
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(privacy.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({ NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypePreciseLocation' }),
  );
});

test('a scene makes the window, as Xcode 27 demands', () => {
  const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [appDelegate, sceneDelegate] = read('AppDelegate.swift').split(/^class SceneDelegate: .*UIWindowSceneDelegate/m);
  expect(scene.UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
  expect(sceneDelegate).toMatch(/UIWindow\(windowScene:[^]*startReactNative/);
  expect(appDelegate).not.toContain('startReactNative');
});

test('the pods\' resource bundles are raised to an iOS that Xcode 27 takes', () => {
  expect(readFileSync('ios/Podfile', 'utf8')).toMatch(
    /resource_bundle_targets.*\n.*'IPHONEOS_DEPLOYMENT_TARGET'\] = min_ios_version_supported/,
  );
});

test('both configurations have our id and version', () => {
  const settings = entriesOf('XCBuildConfiguration').map(({ buildSettings }) => buildSettings)
    .filter(({ PRODUCT_NAME }) => PRODUCT_NAME)
    .map((each) => [each.PRODUCT_BUNDLE_IDENTIFIER, each.MARKETING_VERSION]);
  expect(settings).toEqual(Array(2).fill(['"org.farmtrace.app"', version]));
});
