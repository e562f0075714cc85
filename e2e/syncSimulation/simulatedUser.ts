import { buildRecipeContent } from '../../__tests__/support/factories';
import {
  createRecipe,
  deleteRecipe,
  updateRecipe,
  type RecipeDeletion,
} from '../../src/services/recipes/recipeActions';
import { restoreNotice } from '../../src/services/recipes/recipeRecovery';
import type { Recipe } from '../../src/types/recipe';
import type { SimulatedDevice } from './simulatedDevice';

/** The users' writes. A unique title identifies each saved version. */
export interface History {
  savedTitles: string[];
  /** The versions that a user had on screen when they edited, deleted or replaced them. */
  replacedTitles: string[];
  /** The user's handle, once for each dictation. */
  dictationHandles: string[];
}

/** Returns the writes that a user can make on `device`. `choice` selects the recipe or the scope. */
export function createUser(device: SimulatedDevice, householdId: string, history: History) {
  let recipeInForm: Recipe | undefined;
  let lastDeletion: (RecipeDeletion & { title: string }) | undefined;

  function buildVersion() {
    const title = `Version ${history.savedTitles.length + 1}`;
    history.savedTitles.push(title);
    return buildRecipeContent({ title });
  }

  async function selectRecipe(choice: number) {
    const recipes = await device.listRecipes();
    return recipes[choice % recipes.length];
  }

  /** The form covers the screen, so every other write calls this first. */
  async function saveForm() {
    if (recipeInForm) {
      history.replacedTitles.push(recipeInForm.title);
      const update = { baseRecipe: recipeInForm, content: buildVersion() };
      recipeInForm = undefined;
      await updateRecipe(device.getSession(), update);
    }
  }

  async function openForm(choice: number) {
    await saveForm();
    recipeInForm = await selectRecipe(choice);
  }

  return {
    openForm,

    async editRecipe(choice: number) {
      await openForm(choice);
      await saveForm();
    },

    async dictateRecipe(choice: number) {
      await saveForm();
      history.dictationHandles.push(device.handle);
      await createRecipe(device.getSession(), {
        content: buildVersion(),
        source: 'dictated',
        householdId: choice % 3 === 0 ? null : householdId,
      });
    },

    async deleteRecipe(choice: number) {
      await saveForm();
      const recipe = await selectRecipe(choice);
      if (recipe) {
        history.replacedTitles.push(recipe.title);
        lastDeletion = {
          ...(await deleteRecipe(device.getSession(), recipe)),
          title: recipe.title,
        };
      }
    },

    async undoDeletion() {
      await saveForm();
      if (lastDeletion) {
        const { replacedTitles } = history;
        replacedTitles.splice(replacedTitles.indexOf(lastDeletion.title), 1);
        await lastDeletion.undoDeletion();
        lastDeletion = undefined;
      }
    },

    async restoreNotice() {
      await saveForm();
      const notice = (await device.listNotices()).find((item) => item.kind === 'changedElsewhere');
      if (notice) {
        const recipes = await device.listRecipes();
        const replacedRecipes = recipes.filter((recipe) => recipe.id === notice.recipe.id);
        history.replacedTitles.push(...replacedRecipes.map((recipe) => recipe.title));
        const { sync } = device.getSession();
        await sync.commitChanges((transaction) => restoreNotice(transaction, notice));
      }
    },

    async restartApp() {
      recipeInForm = undefined;
      lastDeletion = undefined;
      await device.restartApp();
    },
  };
}

export type UserAction = keyof ReturnType<typeof createUser>;
