const fs = require('node:fs/promises');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} = require('expo/config-plugins');

const { Manifest, Permissions } = AndroidConfig;
const INTERNET = 'android.permission.INTERNET';

/** expo-notifications brings a library that badges the icon on each maker's launcher. */
const BADGE_PERMISSIONS = Object.entries({
  android: ['READ_APP_BADGE'],
  'com.anddoes.launcher': ['UPDATE_COUNT'],
  'com.htc.launcher': ['READ_SETTINGS', 'UPDATE_SHORTCUT'],
  'com.huawei.android.launcher': ['CHANGE_BADGE', 'READ_SETTINGS', 'WRITE_SETTINGS'],
  'com.majeur.launcher': ['UPDATE_BADGE'],
  'com.oppo.launcher': ['READ_SETTINGS', 'WRITE_SETTINGS'],
  'com.sec.android.provider.badge': ['READ', 'WRITE'],
  'com.sonyericsson.home': ['BROADCAST_BADGE'],
  'com.sonymobile.home': ['PROVIDER_INSERT_BADGE'],
  'me.everything.badger': ['BADGE_COUNT_READ', 'BADGE_COUNT_WRITE'],
}).flatMap(([maker, names]) => names.map((name) => `${maker}.permission.${name}`));

/** Expo's template and libraries declare these, and the app uses none. */
const UNUSED_PERMISSIONS = [
  INTERNET,
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ...BADGE_PERMISSIONS,
];

const EXCLUDE_EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_EVERYTHING}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_EVERYTHING}
  </device-transfer>
</data-extraction-rules>
`;

const withAndroidFiles = (config, change) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      await change(path.join(mod.modRequest.platformProjectRoot, 'app/src'));
      return mod;
    },
  ]);

async function writeExtractionRules(sources) {
  const folder = path.join(sources, 'main/res/xml');
  await fs.mkdir(folder, { recursive: true });
  await fs.writeFile(path.join(folder, 'data_extraction_rules.xml'), EXTRACTION_RULES);
}

/** A debug build loads its JavaScript from Metro. */
async function allowInternetInDebug(sources) {
  for (const variant of (await fs.readdir(sources)).filter((name) => name.startsWith('debug'))) {
    const file = path.join(sources, variant, 'AndroidManifest.xml');
    const manifest = await Manifest.readAndroidManifestAsync(file);
    Permissions.removePermissions(manifest, [INTERNET]);
    manifest.manifest['uses-permission'].push({
      $: { 'android:name': INTERNET, 'tools:node': 'replace' },
    });
    await Manifest.writeAndroidManifestAsync(file, manifest);
  }
}

/** iOS has no such setting: modules/vault marks the app's folders as it creates them. */
const withoutAndroidBackup = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [
    [Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    [withAndroidFiles, writeExtractionRules],
    [withAndroidFiles, allowInternetInDebug],
    withoutAndroidBackup,
    [
      'expo-local-authentication',
      { faceIDPermission: 'Starkept uses Face ID to unlock your notes.' },
    ],
  ]);
