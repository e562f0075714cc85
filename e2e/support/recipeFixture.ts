import type { Page } from '@playwright/test';
import { buildRecipeContent } from '../../__tests__/support/factories';
import type { RecipeContent } from '../../src/types/recipe';
import { createAccount, type TestAccount } from './accounts';
import { test as baseTest } from './fixtures';
import { uploadRecipe } from './recipes';

interface OpenedRecipe {
  page: Page;
  account: TestAccount;
}

interface Fixtures {
  /** Creates an account with one recipe, and opens that recipe on a device. */
  openRecipe: (overrides?: Partial<RecipeContent>) => Promise<OpenedRecipe>;
}

export const test = baseTest.extend<Fixtures>({
  openRecipe: ({ openDevice }, provideFixture) =>
    provideFixture(async (overrides) => {
      const content = buildRecipeContent(overrides);
      const account = await createAccount();
      await uploadRecipe(account, content);
      const page = await openDevice(account);
      await page.getByRole('button', { name: content.title }).click();
      await page.getByRole('heading', { name: content.title }).waitFor();
      return { page, account };
    }),
});
