const { defineConfig } = require('@playwright/test');

const { findChromium } = require('./e2e/support/findChromium');

const PORT = Number(process.env.PREVIEW_PORT ?? 4173);

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    locale: 'en-US',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'accessibility', testDir: 'e2e/states', testMatch: 'accessibility.spec.ts' },
    { name: 'screenshots', testDir: 'e2e/states', testMatch: 'screenshots.spec.ts' },
    { name: 'bench', testDir: 'bench/screens', timeout: 600_000 },
  ],
  webServer: { command: `sirv dev/dist --quiet --port ${PORT}`, port: PORT },
});
