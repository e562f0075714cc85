import { removeAccents } from '../text';
import { compileShard, type Definition, type Shard, type ShardSource } from './compileShard';
import type { LexiconSource, PhraseNode, VerbForm, WordList } from './types';
import { createInflector, expandWordList, type Inflector } from './wordLists';

/** No inflection rule changes this many leading letters of a word, apart from their accents. */
const SHARD_KEY_LENGTH = 2;

function getShardKey(phrase: string): string {
  const isOneLetter = ' .-'.includes(phrase.charAt(1));
  return removeAccents(phrase.slice(0, isOneLetter ? 1 : SHARD_KEY_LENGTH)).slice(
    0,
    SHARD_KEY_LENGTH
  );
}

/**
 * The words of a language, sharded by their first letters. A shard is inflected and indexed at its
 * first look-up, so the first parse does not wait for the whole vocabulary.
 */
export class WordIndex {
  private readonly sources = new Map<string, ShardSource>();
  private readonly shards = new Map<string, Shard>();
  private readonly conjugateVerb: Inflector;
  private readonly hasFinalInfinitives: boolean;

  constructor({ verbs, syntax }: LexiconSource) {
    this.conjugateVerb = createInflector(verbs.conjugation);
    this.hasFinalInfinitives = syntax.hasFinalInfinitives;
    for (const kind of ['infinitives', 'irregularForms'] as const) {
      for (const verb of expandWordList(verbs[kind])) this.getSource(verb)[kind].push(verb);
    }
  }

  /** Defines each phrase of `list`. All lists must be added before the first look-up. */
  addList(list: WordList, definition: Definition): void {
    for (const phrase of expandWordList(list)) {
      this.getSource(phrase).phrases.push({ phrase, definition });
    }
  }

  /** Returns the trie of the phrases that start with `word`. */
  findPhrases(word: string): PhraseNode | undefined {
    return this.findShard(word)?.root.children?.get(word);
  }

  findVerbForm(word: string): VerbForm | undefined {
    return this.findShard(word)?.verbForms.get(word);
  }

  private getSource(phrase: string): ShardSource {
    const key = getShardKey(phrase);
    let source = this.sources.get(key);
    if (!source) {
      source = { phrases: [], infinitives: [], irregularForms: [] };
      this.sources.set(key, source);
    }
    return source;
  }

  private findShard(word: string): Shard | undefined {
    // Most words start without an accent, so their prefix is already the key.
    const compiledShard = this.shards.get(word.slice(0, SHARD_KEY_LENGTH));
    if (compiledShard) return compiledShard;
    const key = getShardKey(word);
    const source = this.sources.get(key);
    if (source) {
      this.shards.set(key, compileShard(source, this.conjugateVerb, this.hasFinalInfinitives));
      this.sources.delete(key);
    }
    return this.shards.get(key);
  }
}
