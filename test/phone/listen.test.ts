import { expect, test } from 'vitest';
import {
  components,
  entitlements,
  infoPlist,
  permissions,
  read,
  readPlist,
  xcodeObjects,
} from './support/prebuilt';

test('iOS may record with the screen locked, and says why it listens', () => {
  expect(infoPlist.UIBackgroundModes).toContain('audio');
  expect(infoPlist.NSMicrophoneUsageDescription).toMatch(/stays on this phone/);
  expect(infoPlist.NSSpeechRecognitionUsageDescription).toMatch(/on this phone/);
});

test('the broadcast extension shares the app’s group', () => {
  const { buildSettings } = Object.values(xcodeObjects.XCBuildConfiguration).find((each) =>
    each.buildSettings?.PRODUCT_BUNDLE_IDENTIFIER?.includes('app.starkept.broadcast'),
  );
  const own = readPlist(`ios/${buildSettings.CODE_SIGN_ENTITLEMENTS.replaceAll('"', '')}`);
  for (const each of [own, entitlements]) {
    expect(each['com.apple.security.application-groups']).toEqual(['group.app.starkept']);
  }
});

test('Android has a private foreground service for each source', () => {
  expect(components('service')).toMatchObject({
    'app.starkept.audio.RecordingService': {
      $: { 'android:foregroundServiceType': 'microphone', 'android:exported': 'false' },
    },
    'app.starkept.systemaudio.ProjectionService': {
      $: { 'android:foregroundServiceType': 'mediaProjection', 'android:exported': 'false' },
    },
  });
  const needed = [
    'RECORD_AUDIO',
    'FOREGROUND_SERVICE_MICROPHONE',
    'FOREGROUND_SERVICE_MEDIA_PROJECTION',
  ];
  for (const name of needed) expect(permissions).toContain(`android.permission.${name}`);
});

test('an Android release is optimised, which strips the recogniser’s logging', () => {
  expect(read('android/gradle.properties')).toContain('android.enableMinifyInReleaseBuilds=true');
  expect(read('android/app/build.gradle')).toContain('proguard-android-optimize.txt');
});
