import { getLabels, getLexicon } from '../languages';
import { removeAccents } from '../text';
import type { ParsedIngredient, ParsedStep, RecipeContent } from '../types';
import { readIngredientLine } from '../written/ingredientLine';
import { readSteps } from '../written/parseWrittenRecipe';
import { formatTimerMark } from '../written/timerMarks';
import { formatAmount, formatUnit } from './amounts';

type ShareableRecipe = Omit<RecipeContent, 'tags'> & { language: string; tags?: string[] };

const QUANTITY_TOLERANCE = 1e-4;
const STARTS_WITH_VOWEL_SOUND = /^(?:[aeiou]|h[eu])/;

function formatNote(note: string | null): string {
  return note ? ` (${note})` : '';
}

function formatPlainLine(
  { quantity, unit, name, note }: ParsedIngredient,
  amount: string,
  language: string
): string {
  const [consonantLink, vowelLink] = getLabels(language).unitLinks;
  const link = STARTS_WITH_VOWEL_SOUND.test(removeAccents(name.toLowerCase()))
    ? vowelLink
    : consonantLink;
  const prefix = quantity === null && unit === null ? '' : `${amount} ${unit ? link : ''}`;
  return prefix + name + formatNote(note);
}

function isSameIngredient(first: ParsedIngredient, second: ParsedIngredient): boolean {
  const difference = Math.abs((first.quantity ?? -1) - (second.quantity ?? -1));
  const hasSameText = first.name === second.name && (first.note ?? '') === (second.note ?? '');
  return difference < QUANTITY_TOLERANCE && first.unit === second.unit && hasSameText;
}

/**
 * Writes "1½ cups flour (sifted)". If the parser would read that line differently, the quantity is
 * written in full or the name is put in quotation marks.
 */
export function formatIngredientLine(ingredient: ParsedIngredient, language: string): string {
  const { quantity, unit, name, note } = ingredient;
  const exactQuantity = String(quantity ?? '').replace('.', getLabels(language).decimalSeparator);
  const amounts = [
    formatAmount(quantity, unit, language),
    `${exactQuantity} ${formatUnit(unit, quantity, language)}`.trim(),
  ];
  const candidates = [
    ...amounts.map((amount) => formatPlainLine(ingredient, amount, language)),
    ...amounts.map((amount) => `${amount} “${name}”${formatNote(note)}`.trim()),
  ];
  const lexicon = getLexicon(language);
  const faithfulLine = candidates.find((line) =>
    isSameIngredient(readIngredientLine(line, lexicon), ingredient)
  );
  return faithfulLine ?? candidates[0] ?? name;
}

function formatStep({ text, timerSeconds }: ParsedStep, index: number, language: string): string {
  const [first, second] = readSteps(text, true, getLexicon(language));
  const isImplied = !second && first?.text === text && first.timerSeconds === timerSeconds;
  return `${index + 1}. ${text.replace(/\n/g, '\n   ')}${isImplied ? '' : formatTimerMark(timerSeconds)}`;
}

/** Writes `recipe` as plain text that `parseTranscript` reads back as the same card. */
export function formatRecipeText(recipe: ShareableRecipe): string {
  const { title, servings, prepMin, cookMin, tags = [], ingredients, steps, language } = recipe;
  const labels = getLabels(language);
  const header = [title];
  if (servings !== null) header.push(`${labels.servings}: ${servings}`);
  if (prepMin !== null) header.push(`${labels.prepTime}: ${prepMin} min`);
  if (cookMin !== null) header.push(`${labels.cookTime}: ${cookMin} min`);
  if (tags.length > 0) header.push(`${labels.tags}: ${tags.join(', ')}`);
  const blocks = [
    header,
    [labels.ingredients, ...ingredients.map((item) => `• ${formatIngredientLine(item, language)}`)],
  ];
  if (steps.length > 0) {
    blocks.push([labels.steps, ...steps.map((step, index) => formatStep(step, index, language))]);
  }
  return blocks.map((lines) => lines.join('\n')).join('\n\n');
}
