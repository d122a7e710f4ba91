import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './e2e/support/chromium';

const previewPort = process.env.PREVIEW_PORT ?? '4173';
const previewDirectory = process.env.PREVIEW_DIRECTORY ?? 'dev/dist';
const baseURL = `http://127.0.0.1:${previewPort}`;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: {
    command: `sirv ${previewDirectory} --host 127.0.0.1 --port ${previewPort} --quiet`,
    url: baseURL,
  },
});
