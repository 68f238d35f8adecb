import { defineConfig } from 'vitest/config';

// The long reliability checks. They need TEST_DATABASE_URL, and the server built.
export default defineConfig({
  test: {
    include: ['server/src/**/*.soak.ts'],
    globalSetup: 'server/src/testing/global-setup.ts',
    reporters: 'verbose',
    testTimeout: 3_600_000,
    hookTimeout: 120_000,
  },
});
