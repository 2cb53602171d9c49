const { defineConfig } = require('@playwright/test');
const { API_PORT, findChromium, PREVIEW_PORT } = require('./tests/e2e/support/environment');

const SERVER_TIMEOUT_MS = 600_000;

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'benchmarks', testDir: 'tests/benchmarks', timeout: SERVER_TIMEOUT_MS },
  ],
  webServer: [
    {
      command: 'node dev/temporaryServer.js',
      cwd: '../../services/api',
      env: { PORT: String(API_PORT) },
      url: `http://127.0.0.1:${API_PORT}/health`,
      timeout: SERVER_TIMEOUT_MS,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `npm run build:preview && npm run serve:preview -- --port ${PREVIEW_PORT}`,
      cwd: 'dev',
      url: `http://127.0.0.1:${PREVIEW_PORT}`,
      timeout: SERVER_TIMEOUT_MS,
      reuseExistingServer: Boolean(process.env.PREVIEW_PORT),
    },
  ],
});
