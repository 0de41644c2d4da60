import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runExpo } from './support/project';

const EXPORT_PATIENCE_MS = 15 * 60_000;

let folder;

beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'starkept-export-'));
  // Hermes ships no compiler for Arm Linux. Elsewhere it also checks the bundle's syntax.
  const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
  const flags = ['--source-maps', ...(hasCompiler ? [] : ['--no-bytecode'])];
  await runExpo('cli', ['export', '--output-dir', folder, ...flags]);
}, EXPORT_PATIENCE_MS);

afterAll(() => rmSync(folder, { recursive: true, force: true }));

test.each(['ios', 'android'])('the %s bundle holds the app and no dev tooling', (platform) => {
  const bundles = join(folder, '_expo/static/js', platform);
  const sources = readdirSync(bundles)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(bundles, name), 'utf8')).sources);

  expect(sources).toEqual(
    expect.arrayContaining(['/index.tsx', '/app/_layout.tsx', '/modules/vault/index.ts']),
  );
  const tooling = /^\/(dev|test|bench)\/|\/(sqlite-wasm|tesseract\.js|react-native-web)\//;
  expect(sources.filter((path) => tooling.test(path))).toEqual([]);
});
