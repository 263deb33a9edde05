import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/browserOptions';

const PORT = 5199;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'test-results/e2e',
  fullyParallel: true,
  timeout: 180_000,
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    locale: 'en-IE',
    viewport: { width: 390, height: 844 },
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  expect: { timeout: 20_000 },
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    url: baseURL,
  },
});
