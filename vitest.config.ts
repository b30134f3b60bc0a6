import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,dev,test/integration,test/faults}/**/*.test.ts'],
    globalSetup: 'test/support/check-postgres.ts',
    setupFiles: 'test/support/configure-property-tests.ts',
    env: { TZ: 'UTC' },
    maxWorkers: '100%',
    unstubEnvs: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
