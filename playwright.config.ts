import { defineConfig } from '@playwright/test';
import { findChromium, PREVIEW_URL, STACK_ENVIRONMENT } from './e2e/support/environment';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  globalSetup: './e2e/support/waitForStack.ts',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'poetry -C server run python -m dev.prepare --reset && npm run dev -- --no-dev',
    url: `${PREVIEW_URL}/status`,
    env: { ...STACK_ENVIRONMENT, CI: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
