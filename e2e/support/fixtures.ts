import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';
import type { NetworkMode } from '../../dev/standIns/network';
import { createTestSession } from '../../dev/testLogin';
import type { RecipeContent } from '../../src/types/recipe';
import { createAccount, type TestAccount } from './accounts';
import { API_URL, PREVIEW_URL } from './environment';
import { uploadRecipe } from './recipes';

const OWN_HOSTS = [API_URL, PREVIEW_URL].map((url) => new URL(url).host);

interface Fixtures {
  /** Opens the app with storage of its own, signed in to `account` if one is given. */
  openDevice: (account?: TestAccount, options?: BrowserContextOptions) => Promise<Page>;
  /** Creates an account with one recipe, and opens that recipe on a device. */
  openRecipe: (content?: Partial<RecipeContent>) => Promise<{ page: Page; account: TestAccount }>;
}

/** A test also fails if the app throws an uncaught error or contacts another host. */
export const test = baseTest.extend<Fixtures>({
  openDevice: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const requestedUrls: string[] = [];
    const uncaughtErrors: Error[] = [];

    await provideFixture(async (account, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      const page = await context.newPage();
      // Fast Refresh would reload the page when a file is saved during the test.
      await page.routeWebSocket(/\/(hot|message)\b/, () => undefined);
      page.on('request', (request) => requestedUrls.push(request.url()));
      page.on('websocket', (socket) => requestedUrls.push(socket.url()));
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto('/');
      if (account) {
        await signIn(page, account.handle);
      }
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(requestedUrls.filter(isThirdPartyUrl)).toEqual([]);
    expect(uncaughtErrors).toEqual([]);
  },

  openRecipe: ({ openDevice }, provideFixture) =>
    provideFixture(async ({ title = 'Pancakes', ...content } = {}) => {
      const account = await createAccount();
      await uploadRecipe(account, { title, ...content });
      const page = await openDevice(account);
      await page.getByRole('button', { name: title }).click();
      await page.getByRole('heading', { name: title }).waitFor();
      return { page, account };
    }),
});

export async function setNetworkMode(page: Page, networkMode: NetworkMode): Promise<void> {
  await page.evaluate(
    (mode) => window.standIns.networkMonitor.store.setState({ mode }),
    networkMode
  );
}

/** Call before the action that asks for confirmation. Playwright dismisses other dialogs. */
export function acceptNextDialog(page: Page): void {
  page.once('dialog', (dialog) => dialog.accept());
}

async function signIn(page: Page, handle: string): Promise<void> {
  await page.waitForURL('/sign-in');
  const testSession = await createTestSession(API_URL, { handle });
  await page.evaluate((session) => window.signIn(session), testSession);
  await page.waitForURL('/');
}

function isThirdPartyUrl(url: string): boolean {
  const { host } = new URL(url);
  // blob: and data: URLs have no host.
  return host !== '' && !OWN_HOSTS.includes(host);
}
