import type { Span } from '../types';

export interface Token extends Span {
  kind: 'word' | 'digits' | 'symbol';
  text: string;
  /** `text` in lower case, with plain apostrophes and ASCII digits. */
  normalized: string;
  /** What stands between the previous token and this one: a space, a hyphen or nothing. */
  separator: string;
}

const DIGIT = '[0-9٠-٩۰-۹०-९０-９]';
const DIGITS = `(?:${DIGIT}+|(?<!\\S)\\.${DIGIT}+)(?:[.,٫/⁄:]${DIGIT}+)?|[¼-¾⅐-⅞]`;
// Japanese has no spaces. A run of hiragana is a separate word, which isolates its particles.
const WORD = `[ぁ-ゟ]+|(?:(?![ぁ-ゟº])[\\p{L}\\p{M}])+(?:['’](?=\\p{L}))?`;
/** Most words. They skip the Unicode classes and Unicode normalization, which are slow. */
const PLAIN_WORD = '[A-Za-zß-öø-ÿ]+(?=[ ,.])';
const TOKEN = new RegExp(`(?! )(?:(${PLAIN_WORD})|(${DIGITS})|(${WORD})|\\n|\\S)`, 'gu');
const NON_ASCII = /[^ -~]/;
const NATIVE_DIGITS = /[٠-٩۰-۹०-९]/g;
const NATIVE_DIGIT_ORDER = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९';

function normalizeToken(text: string, kind: Token['kind']): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  if (kind !== 'digits') return text.toLowerCase().normalize('NFC').replace('’', "'");
  return text
    .normalize('NFKC')
    .replace(NATIVE_DIGITS, (digit) => String(NATIVE_DIGIT_ORDER.indexOf(digit) % 10))
    .replace('⁄', '/')
    .replace('٫', '.');
}

/** Splits `source` into words, numbers in digits, and single symbols. */
export function tokenizeText(source: string): Token[] {
  const tokens: Token[] = [];
  let previous: Token | undefined;
  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(source); match; match = TOKEN.exec(source)) {
    const text = match[0];
    const start = match.index;
    const plainWord = match[1];
    const kind = plainWord || match[3] ? 'word' : match[2] ? 'digits' : 'symbol';
    let separator = previous?.end === start ? '' : ' ';
    if (kind === 'word' && separator === '' && previous?.text === '-' && !previous.separator) {
      tokens.pop();
      separator = '-';
    }
    const normalized = plainWord?.toLowerCase() ?? normalizeToken(text, kind);
    previous = { kind, text, normalized, separator, start, end: start + text.length };
    tokens.push(previous);
  }
  return tokens;
}
