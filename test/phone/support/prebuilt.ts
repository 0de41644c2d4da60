import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { inject } from 'vitest';

const require = createRequire(import.meta.url);
const { IOSConfig, XML } = require('expo/config-plugins');
const plist = createRequire(require.resolve('expo/config-plugins'))('@expo/plist').default;

const { folder, linked } = inject('prebuild');

/** The modules that autolinking finds, by platform. */
export { linked };

/** A file of the prebuilt project, such as `android/gradle.properties`. */
export const read = (path) => readFileSync(resolve(folder, path), 'utf8');
export const exists = (path) => existsSync(resolve(folder, path));
export const readPlist = (path) => plist.parse(read(path));

export const infoPlist = readPlist('ios/Starkept/Info.plist');
export const entitlements = readPlist('ios/Starkept/Starkept.entitlements');
/** The Xcode project's objects by kind, such as `PBXNativeTarget`. */
export const xcodeObjects = IOSConfig.XcodeUtils.getPbxproj(folder).hash.project.objects;

const readManifest = async (project) =>
  (await XML.parseXMLAsync(read(join(project, 'src/main/AndroidManifest.xml')))).manifest;

/** The app's own manifest as xml2js reads it, with each element's attributes under `$`. */
export const manifest = await readManifest('android/app');

const moduleProjects = linked.android
  .flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir))
  .filter((project) => exists(join(project, 'src/main/AndroidManifest.xml')));
const manifests = [manifest, ...(await Promise.all(moduleProjects.map(readManifest)))];

/** As Gradle merges them: the app's and every Expo module's, less those that the app removes. */
function merged(elementsOf) {
  const elements = manifests.flatMap((each) => elementsOf(each) ?? []);
  const byName = new Map(elements.reverse().map((each) => [each.$['android:name'], each]));
  return Object.fromEntries([...byName].filter(([, { $ }]) => $['tools:node'] !== 'remove'));
}

/** Full names, such as `android.permission.WAKE_LOCK`. */
export const permissions = Object.keys(merged((each) => each['uses-permission']));

/** Each `activity`, `service`, `receiver`, `provider` or `meta-data` element, by its name. */
export const components = (tag) => merged((each) => each.application?.[0][tag]);
