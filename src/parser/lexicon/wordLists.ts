import { removeAccents } from '../text';
import type { InflectionRules, WordList } from './types';

export type Inflector = (word: string) => string[];

/** Returns every way to take one item from each list of `choices`. */
function combineChoices(choices: string[][]): string[][] {
  let combinations: string[][] = [[]];
  for (const items of choices) {
    const prefixes = combinations;
    combinations = [];
    for (const prefix of prefixes) {
      for (const item of items) combinations.push(prefix.concat(item));
    }
  }
  return combinations;
}

/** Returns the entries of `list`, with its alternatives expanded. */
export function expandWordList(list: WordList): string[] {
  return list.split(',').flatMap((item) => {
    const entry = item.trim();
    if (!entry.includes('/')) return entry === '' ? [] : [entry];
    const choices = entry.split(/\s+/).map((word) => word.split('/'));
    return combineChoices(choices).map((words) => words.join(' '));
  });
}

/** Splits `phrase` where the tokenizer does: at spaces, at hyphens and after apostrophes. */
export function splitPhrase(phrase: string): string[] {
  return phrase.match(/[^\s'.-]+'?|\./g) ?? [];
}

export function getPhraseKey(words: string[]): string {
  return removeAccents(words.join(' '));
}

/** Returns a function that lists the inflected forms of a word, without the word itself. */
export function createInflector(rules: InflectionRules): Inflector {
  const sortedRules = Object.entries(rules).sort(
    ([first], [second]) => second.length - first.length
  );
  return (word) => {
    const [ending = '', replacements = []] =
      sortedRules.find((rule) => word.endsWith(rule[0])) ?? [];
    const stem = word.slice(0, word.length - ending.length);
    return replacements.map((replacement) => stem + replacement);
  };
}

/** Returns the forms of a phrase with its first word, its last word or both inflected. */
export function inflectPhrase(words: string[], inflectWord: Inflector): string[][] {
  const choices = words.map((word, index) =>
    index === 0 || index === words.length - 1 ? [word, ...inflectWord(word)] : [word]
  );
  return combineChoices(choices).slice(1);
}
