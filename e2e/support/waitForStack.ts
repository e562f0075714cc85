import { chromium, expect } from '@playwright/test';
import { API_URL, findChromium, PREVIEW_URL } from './environment';

const API_START_TIMEOUT_MS = 60_000;
const BUNDLE_TIMEOUT_MS = 900_000;

/** Builds the bundle and waits for the API, so that neither counts against a test's timeout. */
export default async function waitForStack(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  await page.goto(PREVIEW_URL, { timeout: BUNDLE_TIMEOUT_MS });
  await browser.close();
  await expect(() => fetch(`${API_URL}/health`)).toPass({ timeout: API_START_TIMEOUT_MS });
}
