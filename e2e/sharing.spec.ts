import { expect, type Page } from '@playwright/test';
import { buildIngredient, buildStep } from '../__tests__/support/factories';
import { test } from './support/fixtures';

const SAMPLES = [
  ['en-US', 'Pancakes', 'flour', 'sifted', 'eggs', 'Fry for 3 minutes.'],
  ['es-ES', 'Tortitas', 'harina', 'tamizada', 'huevos', 'Freír 3 minutos.'],
  ['fr-FR', 'Crêpes', 'farine', 'tamisée', 'œufs', 'Cuire 3 minutes.'],
  ['de-DE', 'Pfannkuchen', 'Mehl', 'gesiebt', 'Eier', '3 Minuten braten.'],
  ['it-IT', 'Frittelle', 'farina', 'setacciata', 'uova', 'Friggere per 3 minuti.'],
  ['pt-BR', 'Panquecas', 'farinha', 'peneirada', 'ovos', 'Frite por 3 minutos.'],
];

/** The preview's share sheet is an alert that contains the shared text. */
async function shareRecipe(page: Page) {
  const sharedText = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.message();
  });
  await page.getByRole('button', { name: 'Share as text' }).click();
  return sharedText;
}

for (const [language, title, flourName, note, eggName, stepText] of SAMPLES) {
  test(`shared text in ${language} pastes back as the same card`, async ({ openRecipe }) => {
    const { page } = await openRecipe({
      title,
      language,
      servings: 4,
      prepMin: 10,
      cookMin: 20,
      tags: ['brunch'],
      ingredients: [
        buildIngredient({ quantity: 1.5, unit: 'cup', name: flourName, note }),
        buildIngredient({ quantity: 2, name: eggName }),
      ],
      steps: [buildStep({ text: stepText, timerSeconds: 180 })],
    });
    const expectedRows = await page.getByRole('listitem').allTextContents();
    const sharedText = await shareRecipe(page);

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Add a recipe' }).click();
    await page.getByRole('button', { name: 'Paste text' }).click();
    await page.getByRole('textbox', { name: 'Recipe text' }).fill(sharedText);
    await page.getByRole('button', { name: 'Make the card' }).click();
    await page.getByRole('button', { name: 'Save', exact: true }).click();

    await expect(page.getByRole('heading', { name: title })).toBeVisible();
    await expect(page.getByRole('listitem')).toHaveText(expectedRows);
    expect(await shareRecipe(page)).toBe(sharedText);
  });
}
