import { defineConfig } from '@playwright/test';
import { launchOptions } from '../browserOptions';
import { VARIANTS } from './variants';

const PORT = 6007;
const baseURL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testMatch: 'captureStories.ts',
  outputDir: '../../test-results/screenshots',
  fullyParallel: true,
  timeout: 300_000,
  reporter: 'list',
  use: { baseURL, launchOptions },
  projects: VARIANTS.map(variant => ({
    name: variant.name,
    metadata: variant,
  })),
  // A static build, because the development server reloads the page as it finds dependencies.
  webServer: {
    command: `storybook build --config-dir dev/storybook --output-dir build/storybook --quiet && vite preview --outDir ../build/storybook --port ${PORT} --strictPort`,
    cwd: '../..',
    url: baseURL,
    timeout: 300_000,
  },
});
