import { expect, test } from 'vitest';
import {
  components,
  entitlements,
  infoPlist,
  permissions,
  read,
  readPlist,
} from './support/prebuilt';

const EXTENSION = 'ios/SavetoStarkept';
const GROUPS = 'com.apple.security.application-groups';

test('the iOS share extension takes every kind of thing, and hands it to the app', () => {
  const { NSExtension } = readPlist(`${EXTENSION}/ShareExtension-Info.plist`);
  const rules = Object.keys(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).join();
  for (const kind of ['Text', 'WebURL', 'Image', 'Movie', 'File']) expect(rules).toContain(kind);
  const [group] = readPlist(`${EXTENSION}/ShareExtension.entitlements`)[GROUPS];
  expect([infoPlist.AppGroupIdentifier, ...entitlements[GROUPS]]).toEqual([group, group]);
  expect(read(`${EXTENSION}/ShareViewController.swift`)).toContain('"starkeptShareKey"');
});

test('Android offers the app for one file or several, of any type', () => {
  const main = components('activity')['.MainActivity'];
  const offers = main['intent-filter']
    .filter(({ data }) => data?.[0].$['android:mimeType'] === '*/*')
    .map(({ action }) => action[0].$['android:name']);
  expect(offers).toEqual(['android.intent.action.SEND', 'android.intent.action.SEND_MULTIPLE']);
  expect(main.$['android:launchMode']).toBe('singleTask');
});

test('it may read pictures, and not film, write to the library or read other media', () => {
  expect(
    permissions.filter((name) => /READ_MEDIA|MEDIA_LOCATION|CAMERA/.test(name)).sort(),
  ).toEqual([
    'android.permission.READ_MEDIA_IMAGES',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  ]);
  expect(Object.keys(infoPlist).filter((key) => /^NS(Photo|Camera)/.test(key))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
});
