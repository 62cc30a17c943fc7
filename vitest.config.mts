import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['domain/**/*.test.ts', 'test/{sync,memory}/**/*.test.ts'],
          exclude: ['**/node_modules/**', '**/*.emulator.test.ts'],
          // These files mock no module, so they can share the loaded ones.
          isolate: false,
          testTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'unit-isolated',
          include: ['{backend,mobile,dev,bench}/**/*.test.ts'],
          testTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: ['test/{rules,backend}/**/*.test.ts', 'test/**/*.emulator.test.ts'],
          // The files share one set of emulators, and loading the SDKs once saves seconds per file.
          fileParallelism: false,
          isolate: false,
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 60_000, interval: 100 } },
        },
      },
      {
        test: {
          name: 'build',
          include: ['test/build/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 1_800_000,
        },
      },
    ],
  },
});
