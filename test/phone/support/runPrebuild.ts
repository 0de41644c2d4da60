import { cpSync, mkdtempSync, readdirSync, realpathSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ROOT, runExpo } from './project';

const NOT_SHIPPED = /^(\.|(node_modules|dev|test|test-results|bench|docs|dist|ios|android)$)/;

/** Prebuild writes into the project, so it runs once, in a copy. */
export default async function runPrebuild({ provide }) {
  const folder = realpathSync(mkdtempSync(join(tmpdir(), 'starkept-prebuild-')));
  const cleanUp = () => rmSync(folder, { recursive: true });
  for (const name of readdirSync(ROOT).filter((name) => !NOT_SHIPPED.test(name))) {
    cpSync(join(ROOT, name), join(folder, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));

  const linkedOn = async (platform) =>
    JSON.parse(await runExpo('autolinking', ['resolve', '-p', platform, '--json'], folder)).modules;
  try {
    await runExpo('cli', ['prebuild', '--no-install'], folder);
    const [apple, android] = await Promise.all([linkedOn('apple'), linkedOn('android')]);
    provide('prebuild', { folder, linked: { apple, android } });
  } catch (error) {
    cleanUp();
    throw error;
  }
  return cleanUp;
}
