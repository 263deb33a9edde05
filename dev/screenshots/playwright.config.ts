import { defineConfig } from '@playwright/test';
import { launchOptions } from '../browserOptions';
import { VARIANTS } from './variants';

const baseURL = 'http://127.0.0.1:6006';

export default defineConfig({
  testMatch: 'captureStories.ts',
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  timeout: 300_000,
  reporter: 'list',
  use: { baseURL, launchOptions },
 projects: VARIANTS.map(variant => ({ name: variant.name, metadata: variant })),
  webServer: { command: 'npm run storybook', url: baseURL, reuseExistingServer: true },
});
