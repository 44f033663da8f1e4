import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,client,dev,scripts}/**/*.test.ts'],
    // jest-expo runs client/tests/phones under its ios and android presets.
    exclude: ['**/node_modules/**', 'client/tests/phones/**'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
