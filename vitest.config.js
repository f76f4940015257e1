import { defineConfig } from 'vitest/config';

const project = (name, include, options) => ({
  test: { name, include, testTimeout: 60_000, hookTimeout: 60_000, ...options },
});

export default defineConfig({
  test: {
    // Each test makes its own world, and loading the Admin SDK once per worker saves minutes.
    isolate: false,
    maxWorkers: 2,
    minWorkers: 1,
    projects: [
      project('unit', ['{domain,backend,dev}/**/*.test.js'], {
        exclude: ['dev/app/**', '**/node_modules/**'],
      }),
      project('rules', ['test/rules/**/*.test.js']),
      project('api', ['test/api/**/*.test.js']),
      project('indexes', ['test/indexes/**/*.test.js']),
      project('release', ['test/release/**/*.test.js'], { testTimeout: 600_000, hookTimeout: 900_000 }),
    ],
  },
});
