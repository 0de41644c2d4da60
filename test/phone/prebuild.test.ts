import { basename, dirname } from 'node:path';
import { expect, test } from 'vitest';
import {
  components,
  entitlements,
  exists,
  infoPlist,
  linked,
  read,
  readPlist,
  xcodeObjects,
} from './support/prebuilt';
import { findSources, readSource } from './support/project';

test('the app is Starkept, dark and upright', () => {
  expect(infoPlist).toMatchObject({
    CFBundleDisplayName: 'Starkept',
    UIUserInterfaceStyle: 'Dark',
  });
  expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  expect(read('android/app/src/main/res/values/strings.xml')).toContain('"app_name">Starkept<');
  expect(components('activity')['.MainActivity'].$['android:screenOrientation']).toBe('portrait');
});

test('it needs iOS 18 and Android 13', () => {
  const versions = read('ios/Starkept.xcodeproj/project.pbxproj').matchAll(
    /IPHONEOS_DEPLOYMENT_TARGET = "?([\d.]+)[^}]*?PRODUCT_NAME = "?Starkept"?;/g,
  );
  expect([...versions].map(([, version]) => Number(version))).toEqual([18, 18]);
  expect(JSON.parse(read('ios/Podfile.properties.json'))['ios.deploymentTarget']).toBe('18.0');
  expect(read('android/gradle.properties')).toContain('android.minSdkVersion=33');
});

test.each([
  'ios/Starkept/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'ios/Starkept/Images.xcassets/SplashScreenLogo.imageset/image.png',
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
])('%s is drawn', (path) => {
  expect(exists(path)).toBe(true);
});

test('Files shows the notes folder, and on Android only Files may open it', () => {
  expect(infoPlist).toMatchObject({
    UIFileSharingEnabled: true,
    LSSupportsOpeningDocumentsInPlace: true,
  });
  expect(components('provider')['app.starkept.vault.NotesProvider'].$['android:permission']).toBe(
    'android.permission.MANAGE_DOCUMENTS',
  );
});

test('the privacy manifest gives its reasons, and declares no tracking or collected data', () => {
  const privacy = readPlist('ios/Starkept/PrivacyInfo.xcprivacy');
  expect(privacy).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
  expect(privacy.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
    NSPrivacyAccessedAPITypeReasons: ['C617.1', '3B52.1'],
  });
});

test('it has the scene without which an Xcode 27 build is stopped at launch', () => {
  const { UISceneConfigurations: scenes } = infoPlist.UIApplicationSceneManifest;
  expect(scenes.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
  expect(read('ios/Starkept/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  expect(read('ios/Starkept/AppDelegate.swift')).not.toContain('startReactNative');
});

test('each extension is embedded once, although two plugins add them', () => {
  const embedded = Object.values(xcodeObjects.PBXCopyFilesBuildPhase)
    .flatMap(({ files = [] }) => files)
    .map(({ comment }) => comment.split('.')[0]);
  expect(embedded.sort()).toEqual(['Broadcast', 'ListenWidgets', 'SavetoStarkept']);
});

test('the app and its extensions share one app group', () => {
  expect(entitlements['com.apple.security.application-groups']).toEqual(['group.app.starkept']);
});

test.each(findSources(['modules'], /expo-module\.config\.json$/))('%s is linked', (path) => {
  for (const platform of JSON.parse(readSource(path)).platforms) {
    const names = linked[platform].map(({ packageName }) => packageName);
    expect(names).toContain(basename(dirname(path)));
  }
});

test('every component in our manifests has its class', () => {
  const classes = findSources(['modules'], /\.kt$/).flatMap((path) => {
    const source = readSource(path);
    const [, inPackage] = /^package (.+)/m.exec(source);
    return [...source.matchAll(/\bclass (\w+)/g)].map(([, name]) => `${inPackage}.${name}`);
  });
  const declared = ['activity', 'service', 'receiver', 'provider']
    .flatMap((tag) => Object.keys(components(tag)))
    .filter((name) => name.startsWith('app.starkept.'));
  expect(declared).not.toEqual([]);
  expect(classes).toEqual(expect.arrayContaining(declared));
});
