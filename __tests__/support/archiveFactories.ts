import { strToU8, zipSync } from 'fflate';
import { createMemoryInputFile } from '../../dev/standIns/archiveFiles';
import { readArchive } from '../../src/services/archive/readArchive';
import { TEST_USER_ID } from './factories';

export const PHOTO_BYTES = strToU8('photo content');

export async function ignoreProgress() {}

export function buildRecipeNode(overrides: Record<string, unknown> = {}) {
  return {
    '@context': 'https://schema.org',
    '@type': 'Recipe',
    name: 'Tomato soup',
    recipeIngredient: ['800 g tomatoes', '1 onion, chopped'],
    recipeInstructions: ['Fry the onion.', 'Add the tomatoes and simmer for 20 minutes.'],
    ...overrides,
  };
}

export function encodeJson(value: unknown) {
  return strToU8(JSON.stringify(value));
}

/** A value that is not a byte array is stored as JSON. */
export function buildZip(files: Record<string, unknown>, level: 0 | 6 = 6) {
  const entries = Object.entries(files).map(([path, value]) => [
    path,
    ArrayBuffer.isView(value) ? value : encodeJson(value),
  ]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level }));
}

export function readArchiveBytes(bytes: Uint8Array) {
  const options = { userId: TEST_USER_ID, defaultLanguage: 'en-US' };
  return readArchive(createMemoryInputFile('recipes', bytes), options, ignoreProgress);
}
