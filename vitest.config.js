import { defineConfig } from 'vitest/config';

const setupFiles = ['./vitest.setup.js'];
const REFERENCE_TESTS = '{packages/core,apps/server}/**/*.reference.test.ts';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          setupFiles,
          include: ['{packages/core,apps/server}/**/*.test.ts'],
          exclude: [REFERENCE_TESTS, '**/node_modules/**'],
        },
      },
      // These read the recordings and published tables in the folder that REFERENCE_DATA names.
      { extends: true, test: { name: 'reference', setupFiles, include: [REFERENCE_TESTS] } },
    ],
  },
});
