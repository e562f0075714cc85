const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NON_ASCII_CHARACTERS = /[^ -~]/g;

/** Characters that Unicode does not decompose, with what people type in their place. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '⁄': '/',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

/** Whitespace and sentence punctuation, but not the separator in "1.5" or "1,5". */
const TERM_SEPARATOR = /[\s\p{Cc};!?。、]|[.,](?!\d)/u;

/** A run of cased letters and digits, or any other single character, such as "%" or "茄". */
const TOKEN_PATTERN = /[\p{Ll}\d]+|\S/gu;
const TOKEN_PREFIX = '  ';
const TRIGRAM_LENGTH = 3;

/** Removes case and accents. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(NON_ASCII_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/** Splits `text` into distinct folded terms. */
export function splitTerms(text: string): string[] {
  return [...new Set(foldText(text).split(TERM_SEPARATOR))].filter((term) => term !== '');
}

/** A term that is shorter than a trigram matches only at the start of a token. */
export function isShortTerm(term: string): boolean {
  return [...term].length < TRIGRAM_LENGTH;
}

/**
 * Returns `terms` as the trigram index stores them. Two spaces precede each token, so that its first
 * one or two characters also form a trigram, and short terms need no table scan.
 */
export function encodeIndexText(terms: string[]): string {
  return TOKEN_PREFIX + (terms.join(' ').match(TOKEN_PATTERN) ?? []).join(TOKEN_PREFIX);
}

/** Returns `term` as an FTS5 string, in which operators and punctuation are plain text. */
export function encodeQueryTerm(term: string): string {
  const indexText = encodeIndexText([term]);
  const phrase = isShortTerm(term) ? indexText : indexText.trimStart();
  return `"${phrase.replaceAll('"', '""')}"`;
}
