import { defineConfig } from 'vitest/config';
import root from '../../vitest.config.mts';

export default defineConfig({
  resolve: root.resolve,
  test: { globalSetup: 'support/runPrebuild.ts', testTimeout: 60_000 },
  cacheDir: '../../node_modules/.vite/phone',
});
