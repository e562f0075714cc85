import { parseQuantity, parseUnit } from '../parser';
import type { Ingredient } from '../types/recipe';

// The parser stores a range as its lower bound, with the whole range as one part of `note`.

/** Two bounds joined by a dash or one word, then an optional unit: "2-3", "two to three tbsp". */
const RANGE_PATTERN = /^([^\s–-]+)(?:\s*[–-]\s*|\s+(?!x\s)\p{L}+\s+)(\S+)(.*)$/u;

/** The inverse of `joinNotes`. */
export function splitNote(note: string | null): string[] {
  return note?.split(', ') ?? [];
}

/** Returns null unless `text` is a range whose lower bound is the amount of the ingredient. */
export function findUpperBound(
  text: string,
  { quantity, unit }: Ingredient,
  language: string
): number | null {
  const [, lowerText = '', upperText = '', unitText = ''] = text.match(RANGE_PATTERN) ?? [];
  const hasSameUnit = unitText === '' || parseUnit(unitText, language) === unit;
  return hasSameUnit && parseQuantity(lowerText, language) === quantity
    ? parseQuantity(upperText, language)
    : null;
}
