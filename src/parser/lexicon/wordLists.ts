import type { InflectionRules, WordList } from './types';

/** Returns every way to take one item from each list of `choices`. */
function combineChoices(choices: string[][]): string[][] {
  return choices.reduce<string[][]>(
    (prefixes, items) => prefixes.flatMap((prefix) => items.map((item) => [...prefix, item])),
    [[]]
  );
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

/** Returns the inflected forms of `word`, without `word` itself. */
export function inflectWord(word: string, rules: InflectionRules): string[] {
  for (let stemLength = 0; stemLength <= word.length; stemLength += 1) {
    const endings = rules[word.slice(stemLength)];
    if (endings) return endings.map((ending) => word.slice(0, stemLength) + ending);
  }
  return [];
}

/** Returns the forms of a phrase with its first word, its last word or both inflected. */
export function inflectPhrase(words: string[], rules: InflectionRules): string[][] {
  const choices = words.map((word, index) =>
    index === 0 || index === words.length - 1 ? [word, ...inflectWord(word, rules)] : [word]
  );
  return combineChoices(choices).slice(1);
}
