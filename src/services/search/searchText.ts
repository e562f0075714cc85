import type { SearchField } from '../../types/search';
import { foldText } from '../../utils/text';

/** Whitespace and sentence punctuation, but not the separator in "1.5" or "1,5". */
const TERM_SEPARATOR = /[\s\p{Cc};!?。、]|[.,](?!\d)/u;

/** A run of cased letters and digits, or any other single character, such as "%" or "茄". */
const TOKEN_PATTERN = /[\p{Ll}\d]+|\S/gu;
/** Makes the first one or two characters of a token a trigram too. No term contains "!". */
const TOKEN_PADDING = '!!';
const TRIGRAM_LENGTH = 3;

/** Also removes apostrophes, so that "mums" matches "Mum's". */
export function foldSearchText(text: string): string {
  return foldText(text).replaceAll("'", '');
}

/** Splits `text` into distinct folded terms. */
export function splitTerms(text: string): string[] {
  return [...new Set(foldSearchText(text).split(TERM_SEPARATOR))].filter((term) => term !== '');
}

/** A term that is shorter than a trigram matches only at the start of a token. */
export function isShortTerm(term: string): boolean {
  return [...term].length < TRIGRAM_LENGTH;
}

/**
 * Returns the index entries of `term`, such as "title:!!e title:!eg title:egg". With the field in
 * each entry, a query reads only that field's matches; an FTS5 column filter would scan all of them.
 */
export function encodeIndexTerm(term: string, field: SearchField): string {
  return listTrigrams(term, field).join(' ');
}

/** Returns `term` as an FTS5 phrase, in which operators and punctuation are plain text. */
export function encodeQueryTerm(term: string, field: SearchField): string {
  const trigrams = listTrigrams(term, field).slice(isShortTerm(term) ? 0 : TOKEN_PADDING.length);
  return `"${trigrams.join(' ').replaceAll('"', '""')}"`;
}

function listTrigrams(term: string, field: SearchField): string[] {
  const characters = [...term.replace(TOKEN_PATTERN, `${TOKEN_PADDING}$&`)];
  return characters
    .slice(TRIGRAM_LENGTH - 1)
    .map(
      (lastCharacter, index) =>
        `${field}:${characters[index]}${characters[index + 1]}${lastCharacter}`
    );
}
