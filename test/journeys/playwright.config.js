const { execSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');

const PORT = 8099;

module.exports = defineConfig({
  testMatch: '*.journey.js',
  outputDir: '../../test-results',
  // The first page load waits for Metro to build the bundle.
  timeout: 300_000,
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 800, height: 844 },
    timezoneId: 'UTC',
    launchOptions: {
      executablePath: process.env.CHROMIUM ?? `${execSync('command -v chromium')}`.trim(),
    },
  },
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    cwd: '../..',
    port: PORT,
    timeout: 120_000,
  },
});
