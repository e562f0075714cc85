import { compileLexicon } from '../lexicon/compileLexicon';
import type { Labels, Lexicon, LexiconSource } from '../lexicon/types';
import { expandWordList } from '../lexicon/wordLists';
import { german } from './de';
import { english } from './en';
import { spanish } from './es';
import { french } from './fr';
import { generic } from './generic';
import { italian } from './it';
import { portuguese } from './pt';

/** The BCP 47 tag of text whose language is not known. */
export const UNDETERMINED_LANGUAGE = 'und';

/** The fully parsed languages, by primary language subtag. */
export const LEXICON_SOURCES = new Map<string, LexiconSource>([
  ['en', english],
  ['es', spanish],
  ['fr', french],
  ['de', german],
  ['it', italian],
  ['pt', portuguese],
]);

const compiledLexicons = new Map<LexiconSource, Lexicon>();

function getLexiconSource(language: string): LexiconSource {
  const [subtag = ''] = language.toLowerCase().split(/[-_]/);
  return LEXICON_SOURCES.get(subtag) ?? generic;
}

export function isFullyParsedLanguage(language: string): boolean {
  return getLexiconSource(language) !== generic;
}

/** Returns the lexicon for a BCP 47 tag, and compiles it on first use. */
export function getLexicon(language: string): Lexicon {
  const source = getLexiconSource(language);
  const lexicon = compiledLexicons.get(source) ?? compileLexicon(source);
  compiledLexicons.set(source, lexicon);
  return lexicon;
}

/** Returns the output words of `language` without compiling its lexicon. */
export function getLabels(language: string): Labels {
  return getLexiconSource(language).labels;
}

/** Returns cooking words with which to bias a speech recognizer. */
export function getRecognitionHints(language: string): string[] {
  return expandWordList(getLexiconSource(language).recognitionHints);
}
