// Runs Expo's CLI on the browser entry, offline, once the vendor files are in place.
import { cpSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { VENDOR_FILES } from './vendor.mjs';

process.chdir(import.meta.dirname);

for (const [folder, files] of Object.entries(VENDOR_FILES)) {
  for (const file of files) {
    cpSync(`../node_modules/${file}`, `public/vendor/${folder}/${basename(file)}`, {
      recursive: true,
    });
  }
}

for (const name of ['EXPO_OFFLINE', 'EXPO_NO_TELEMETRY', 'EXPO_UNSTABLE_HEADLESS']) {
  process.env[name] = '1';
}
process.env.BROWSER ??= 'none';
createRequire(import.meta.url)('expo/bin/cli');
