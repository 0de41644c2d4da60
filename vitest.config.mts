import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    include: ['test/services/**/*.test.ts'],
    // A zone with a clock change, so that date faults show on any machine.
    env: { TZ: 'Europe/Berlin' },
    // Tests cause failures on purpose, and the app logs them.
    silent: 'passed-only',
    testTimeout: 60_000,
  },
});
