import { removeAccents } from '../text';
import { compileShard, type Definition, type ShardSource } from './compileShard';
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
  private readonly pendingShards = new Map<string, ShardSource>();
  private readonly phrases = new Map<string, PhraseNode>();
  private readonly verbForms = new Map<string, VerbForm>();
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
    return this.phrases.get(word) ?? (this.loadShard(word) ? this.phrases.get(word) : undefined);
  }

  findVerbForm(word: string): VerbForm | undefined {
    return (
      this.verbForms.get(word) ?? (this.loadShard(word) ? this.verbForms.get(word) : undefined)
    );
  }

  private getSource(phrase: string): ShardSource {
    const key = getShardKey(phrase);
    let source = this.pendingShards.get(key);
    if (!source) {
      source = { phrases: [], infinitives: [], irregularForms: [] };
      this.pendingShards.set(key, source);
    }
    return source;
  }

  /** Compiles the shard of `word` if it is pending, and returns whether it was. */
  private loadShard(word: string): boolean {
    const key = getShardKey(word);
    const source = this.pendingShards.get(key);
    if (!source) return false;
    this.pendingShards.delete(key);
    const { root, verbForms } = compileShard(source, this.conjugateVerb, this.hasFinalInfinitives);
    root.children?.forEach((node, form) => {
      // The plural of "g" has another key. Keeping it would make results depend on the load order.
      if (getShardKey(form) === key) this.phrases.set(form, node);
    });
    verbForms.forEach((form, verb) => this.verbForms.set(verb, form));
    return true;
  }
}
