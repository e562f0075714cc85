import { saveSetting } from '../../src/services/database/settingsRepository';
import { recipeRecordType } from '../../src/services/recipes/recipeRecordType';
import type { Services } from '../../src/services/services';
import { openAccountStorage } from '../../src/services/session/accountStorage';
import type { HouseholdSummary, User } from '../../src/types/account';
import type { Recipe } from '../../src/types/recipe';
import { buildUser } from './factories';
import { seedRecords } from './testDatabase';

export interface AccountOptions {
  isSignedIn?: boolean;
  user?: Partial<User>;
  household?: HouseholdSummary | null;
  recipes?: Recipe[];
}

/** Puts the device in the state that a sign-in and a complete sync leave. Returns its database. */
export async function seedAccount(
  services: Pick<Services, 'credentialStorage' | 'fileStorage' | 'sqlDriver'>,
  { isSignedIn = true, user: userOverrides, household = null, recipes = [] }: AccountOptions
) {
  const user = buildUser(userOverrides);
  const { database } = await openAccountStorage(services, user.id);
  await saveSetting(database, 'account', { user, household });
  await saveSetting(database, 'hasSynced', true);
  await seedRecords(database, recipeRecordType, recipes);
  if (isSignedIn) {
    await services.credentialStorage.saveCredentials({ userId: user.id, token: 'test-token' });
  }
  return database;
}
