import { millisecondsInMinute, secondsInMinute } from 'date-fns/constants';
import { isPast } from 'date-fns/isPast';
import { milliseconds } from 'date-fns/milliseconds';
import { parseISO } from 'date-fns/parseISO';
import { parse as parseIsoDuration } from 'tinyduration';
import { parseTimerSeconds } from '../../parser';
import type { ArchivedContent } from '../../schemas/archive';
import { LIMITS } from '../../utils/limits';
import { countCodePoints } from '../../utils/text';
import { readFirstText, readLines, readTexts, type JsonObject } from './jsonValues';

/** Some fields of a card, and the source text that they could not hold. */
export type Conversion<Field extends keyof ArchivedContent> = Pick<ArchivedContent, Field> & {
  overflow: string[];
};

const NUMBER_OR_RANGE = /^[\d.]+(?: ?(?:-|–|to) ?\d+)?$/;
const SERVINGS_WORD = /serv|feeds|people|pers|pessoa|por[tczç]|raci[oó]n|comensal|\bparts?\b/i;

export function convertServings(node: JsonObject): Conversion<'servings'> {
  const yields = readTexts([node.recipeServings, node.recipeYield]).filter((text) => text !== '0');
  const servings = yields
    .filter((text) => NUMBER_OR_RANGE.test(text) || SERVINGS_WORD.test(text))
    .map((text) => Number(/\d+(\.\d+)?/.exec(text)?.[0]))
    .find((count) => Number.isInteger(count) && count >= 1 && count <= LIMITS.servings);
  return servings === undefined
    ? { servings: null, overflow: yields.map((text) => `Yield: ${text}`) }
    : { servings, overflow: [] };
}

export function convertTimes(
  node: JsonObject,
  language: string
): Conversion<'prepMin' | 'cookMin'> {
  const overflow: string[] = [];

  function readMinutes(label: string, ...values: unknown[]): number | null {
    const text = readFirstText(...values);
    const minutes = parseMinutes(text, language);
    if (minutes !== null && minutes <= LIMITS.durationMinutes) return Math.round(minutes) || null;
    overflow.push(`${label}: ${text}`);
    return null;
  }

  const prepMin = readMinutes('Prep time', node.prepTime);
  const cookMin = readMinutes('Cook time', node.cookTime, node.performTime);
  const remainingMin = (readMinutes('Total time', node.totalTime) ?? 0) - (prepMin ?? 0);
  return { prepMin, cookMin: cookMin ?? (remainingMin > 0 ? remainingMin : null), overflow };
}

/** Parses "PT1H5M", "1 hour 5 minutes" or "65". A blank duration is 0, and an invalid one null. */
function parseMinutes(text: string, language: string): number | null {
  if (/^(\d*|PT?)$/.test(text)) return Number(text) || 0;
  if (!/^P[T\d]/i.test(text)) {
    // Mealie writes English durations for recipes in any language.
    const seconds = parseTimerSeconds(text, language) ?? parseTimerSeconds(text, 'en');
    return seconds && seconds / secondsInMinute;
  }
  try {
    return Math.abs(milliseconds(parseIsoDuration(text.toUpperCase()))) / millisecondsInMinute;
  } catch {
    return null;
  }
}

export function convertTags(node: JsonObject): Conversion<'tags'> {
  const names = readLines([node.recipeCategory, node.recipeCuisine, node.tags, node.keywords])
    .flatMap((line) => line.split(/ ?[,;] ?/))
    .filter(Boolean);
  const uniqueNames = [...new Map(names.map((name) => [name.toLowerCase(), name])).values()];
  const tags = uniqueNames
    .filter((name) => countCodePoints(name) <= LIMITS.tagLength)
    .slice(0, LIMITS.tagCount);
  const otherNames = uniqueNames.filter((name) => !tags.includes(name));
  return { tags, overflow: otherNames.length > 0 ? [`More tags: ${otherNames.join(', ')}`] : [] };
}

/** Returns null unless the recipe has an ISO 8601 date between 1970 and now. */
export function readCreationTime(node: JsonObject): string | null {
  const date = parseISO(readDateText(node));
  return date.getTime() > 0 && isPast(date) ? date.toISOString() : null;
}

/** A date such as 01/02/2024 is ambiguous, so it is kept as text. */
export function readDateOverflow(node: JsonObject): string[] {
  const text = readDateText(node);
  return text && readCreationTime(node) === null ? [`Date: ${text}`] : [];
}

function readDateText(node: JsonObject): string {
  return readFirstText(node.dateCreated, node.createdAt, node.datePublished);
}
