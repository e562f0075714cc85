import {
  detectLanguage,
  joinNotes,
  parseIngredientLine,
  parseTimerSeconds,
  splitText,
} from '../../parser';
import { languageTagSchema, type ArchivedContent } from '../../schemas/archive';
import { LIMITS } from '../../utils/limits';
import { readFirstText, readTexts, readUrls, type JsonObject } from './jsonValues';
import {
  convertServings,
  convertTags,
  convertTimes,
  readDateOverflow,
  type Conversion,
} from './recipeDetails';
import type { RecipeLine } from './recipeLines';

interface RecipeText {
  title: string;
  ingredientLines: RecipeLine[];
  stepLines: RecipeLine[];
}

const LANGUAGE_SAMPLE_LENGTH = 1000;

/**
 * Converts another app's recipe to a card. The transcript receives any text that has no field or
 * exceeds its limit. The result can exceed the limits on row counts and transcript length.
 */
export function convertRecipe(
  node: JsonObject,
  text: RecipeText,
  defaultLanguage: string
): ArchivedContent {
  const language = readLanguage(node, text) ?? defaultLanguage;
  const [title = ''] = splitText(text.title, LIMITS.titleLength);
  const { servings, overflow: yieldOverflow } = convertServings(node);
  const { prepMin, cookMin, overflow: timeOverflow } = convertTimes(node, language);
  const { tags, overflow: tagOverflow } = convertTags(node);
  const { ingredients, overflow: lineOverflow } = convertIngredients(
    text.ingredientLines,
    language
  );
  const paragraphs = [
    ...(title === text.title ? [] : [text.title]),
    ...readTexts([node.description, node.notes, node.comment]),
    ...yieldOverflow,
    ...timeOverflow,
    ...lineOverflow,
    ...tagOverflow,
    ...readDateOverflow(node),
    ...readSources(node).map((source) => `Source: ${source}`),
  ];
  const transcript = paragraphs.join('\n\n') || null;
  const steps = convertSteps(text.stepLines, language);
  return { title, servings, prepMin, cookMin, tags, transcript, language, ingredients, steps };
}

function readLanguage(node: JsonObject, { ingredientLines, stepLines }: RecipeText): string | null {
  const declared = languageTagSchema.safeParse(readFirstText(node.inLanguage).replace('_', '-'));
  const sample = [...stepLines, ...ingredientLines].map((line) => line.text).join('\n');
  return declared.data ?? detectLanguage(sample.slice(0, LANGUAGE_SAMPLE_LENGTH));
}

function readSources(node: JsonObject): string[] {
  const urls = readUrls([node.url, node.orgUrl, node.isBasedOn]);
  return [...new Set([...readTexts([node.author, node.creditText]), ...urls])];
}

/** A card has no ingredient groups, so a heading goes into the note of each of its ingredients. */
function convertIngredients(lines: RecipeLine[], language: string): Conversion<'ingredients'> {
  const overflow: string[] = [];
  const ingredients = lines.flatMap(({ text, heading }) => {
    const ingredient = parseIngredientLine(text, language);
    const fullText = heading === null ? text : `${heading}: ${text}`;
    if (ingredient.name === '' || fullText.length > LIMITS.ingredientNoteLength) {
      overflow.push(fullText);
    }
    const [note] = splitText(
      joinNotes(ingredient.note, heading) ?? '',
      LIMITS.ingredientNoteLength
    );
    return ingredient.name === '' ? [] : [{ ...ingredient, note: note || null }];
  });
  return { ingredients, overflow };
}

/** A heading becomes the prefix of its first step. */
function convertSteps(lines: RecipeLine[], language: string): ArchivedContent['steps'] {
  return lines
    .map(({ text, heading }, index) =>
      heading === null || heading === lines[index - 1]?.heading ? text : `${heading}: ${text}`
    )
    .flatMap((text) => splitText(text, LIMITS.stepTextLength))
    .map((text) => ({ text, timerSeconds: parseTimerSeconds(text, language) }));
}
