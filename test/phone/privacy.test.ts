import { describe, expect, it } from 'vitest';
import {
  entitlements,
  infoPlist,
  manifest,
  permissions,
  read,
  readPlist,
  xcodeObjects,
} from './support/prebuilt';

describe('Android', () => {
  it('keeps the app’s files out of cloud backup and device transfer', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    const rules = read('android/app/src/main/res/xml/data_extraction_rules.xml');
    expect(rules.match(/<exclude domain="file" path="\." \/>/g)).toHaveLength(2);
  });

  it('has the internet only in a debug build', () => {
    expect(permissions).not.toContain('android.permission.INTERNET');
    expect(read('android/app/src/debug/AndroidManifest.xml')).toContain('permission.INTERNET');
  });

  it('declares just the permissions that the app uses', () => {
    expect(permissions.map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PROJECTION',
      'FOREGROUND_SERVICE_MICROPHONE',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'VIBRATE',
      'WRITE_CALENDAR',
    ]);
  });

  it.each([
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    'com.sec.android.provider.badge.permission.WRITE',
    'android.permission.READ_APP_BADGE',
  ])('removes %s, which a library that Gradle fetches would add', (name) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': name, 'tools:node': 'remove' },
    });
  });
});

describe('iOS', () => {
  it('gives the app and its extensions no entitlement but the app group: no push or iCloud', () => {
    const paths = Object.values(xcodeObjects.XCBuildConfiguration).flatMap(
      ({ buildSettings }) => buildSettings?.CODE_SIGN_ENTITLEMENTS?.replaceAll('"', '') ?? [],
    );
    expect(new Set(paths).size).toBe(4);
    for (const granted of [entitlements, ...paths.map((path) => readPlist(`ios/${path}`))]) {
      expect(Object.keys(granted)).toEqual(['com.apple.security.application-groups']);
    }
  });

  it('declares just the usages and background modes that the app uses', () => {
    const usages = Object.keys(infoPlist).flatMap(
      (key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? [],
    );
    expect(usages.sort()).toEqual([
      'Calendars',
      'CalendarsFullAccess',
      'FaceID',
      'LocalNetwork',
      'Microphone',
      'PhotoLibrary',
      'SpeechRecognition',
    ]);
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('asks for the local network only in a debug build', () => {
    const scripts = Object.values(xcodeObjects.PBXShellScriptBuildPhase).map(
      ({ shellScript }) => shellScript,
    );
    expect(scripts.join()).toContain('Delete :NSLocalNetworkUsageDescription');
    // That script leaves any other wording in place.
    expect(infoPlist.NSLocalNetworkUsageDescription).toContain('Expo Dev Launcher');
  });
});
