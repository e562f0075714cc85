import { Parser } from 'htmlparser2';
import { UNSTORABLE_CHARACTERS } from '../../schemas/archive';

export type JsonObject = Record<string, unknown>;

const BLOCK_TAG = /^(br|p|div|li|ol|ul|tr|h[1-6])$/;
const UNCLOSED_ANGLE_BRACKET = /<(?![^<>]*>)/g;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Any JSON-LD property can hold one value or an array, and some sites nest the array. */
export function listValues(value: unknown): unknown[] {
  return [value].flat(2).filter((item) => item !== null && item !== undefined);
}

/** Reads strings, numbers and named objects as plain text with line breaks. Omits blank ones. */
export function readTexts(value: unknown): string[] {
  return listValues(value)
    .map((item) => (isJsonObject(item) ? item.text || item.name || item['@value'] : item))
    .filter((item) => typeof item === 'string' || typeof item === 'number')
    .map((item) => normalizeText(String(item)))
    .filter(Boolean);
}

export function readLines(value: unknown): string[] {
  return readTexts(value).flatMap((text) => text.split('\n'));
}

/** Reads the first text among `values` as a single line, which is empty if there is none. */
export function readFirstText(...values: unknown[]): string {
  return readTexts(values.flat())[0]?.replaceAll('\n', ' ') ?? '';
}

/** Reads URLs and `ImageObject`s verbatim: decoding entities would corrupt a query string. */
export function readUrls(value: unknown): string[] {
  return listValues(value)
    .map((item) => (isJsonObject(item) ? (item.url ?? item.contentUrl ?? item['@id']) : item))
    .filter((item) => typeof item === 'string')
    .map((url) => url.replace(UNSTORABLE_CHARACTERS, '').trim())
    .filter(Boolean);
}

function normalizeText(html: string): string {
  // Sites often encode twice, as in "&amp;frac12;" and "&lt;p&gt;".
  return convertHtml(convertHtml(html))
    .replace(UNSTORABLE_CHARACTERS, '')
    .normalize()
    .split(/[\r\n]/)
    .map((line) => line.replace(/[\s\u200b]+/g, ' ').trim())
    .filter(Boolean)
    .join('\n');
}

function convertHtml(html: string): string {
  if (!/[<&]/.test(html)) return html;

  const parts: string[] = [];
  const appendLineBreak = (tagName: string): void => {
    if (BLOCK_TAG.test(tagName)) parts.push('\n');
  };
  new Parser({
    ontext: (text) => parts.push(text),
    onopentagname: appendLineBreak,
    onclosetag: appendLineBreak,
  }).end(html.replace(UNCLOSED_ANGLE_BRACKET, '&lt;'));
  return parts.join('');
}
