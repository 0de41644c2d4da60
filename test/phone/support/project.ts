import { execFile } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = resolve(import.meta.dirname, '../../..');

export const readSource = (path) => readFileSync(join(ROOT, path), 'utf8');

/** The paths, from the project's root, of the files below `folders` that match. */
export const findSources = (folders, pattern) =>
  folders
    .filter((folder) => existsSync(join(ROOT, folder)))
    .flatMap((folder) =>
      readdirSync(join(ROOT, folder), { recursive: true }).map((path) => join(folder, path)),
    )
    .filter((path) => pattern.test(path) && !path.includes('/android/build/'));

/** Runs one of Expo's programs offline, and gives what it printed. */
export async function runExpo(program, args, cwd = ROOT) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  // Vitest's value would put Babel in its test mode.
  delete env.NODE_ENV;
  const command = [join(ROOT, 'node_modules/expo/bin', program), ...args];
  const options = { cwd, env, maxBuffer: Infinity };
  return (await promisify(execFile)(process.execPath, command, options)).stdout;
}
