import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

function project(name: string, include: string): TestProjectInlineConfiguration {
  return { extends: true, test: { name, include: [include] } };
}

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    setupFiles: ['scripts/seed-properties.ts'],
    projects: [
      project('unit', '{apps,packages,scripts}/**/*.test.ts'),
      project('browser', 'apps/preview/e2e/**/*.e2e.ts'),
      project('recorded', 'packages/**/*.recorded.ts'),
    ],
  },
});
