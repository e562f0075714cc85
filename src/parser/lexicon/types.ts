import type { UnitId } from '../units';
import type { AdjectiveTag, GrammarTag, NounTag, Tags } from './tags';
import type { WordIndex } from './wordIndex';

/**
 * Lower-case entries separated by commas. A slash separates alternatives for one word:
 * "salt, olive/sesame oil" holds "salt", "olive oil" and "sesame oil".
 */
export type WordList = string;

/** Maps a word ending to the endings that replace it. The longest matching ending applies. */
export type InflectionRules = Record<string, string[]>;

interface FoodGroup {
  /** Words that refer back to any member: "the cheese" after "cheddar". */
  hypernyms: WordList;
  members: WordList;
}

export interface Syntax {
  /** Whether the main noun of a name is first ("aceite de oliva") or last ("olive oil"). */
  headPosition: 'first' | 'last';
  /** Nouns are capitalized and join into one word: "Kichererbsencurry". */
  hasCompoundNouns: boolean;
  /** Numbers join into one word: "duecentoquaranta". */
  hasCompoundNumbers: boolean;
  /** An infinitive ends its clause: "die Zwiebel würfeln". */
  hasFinalInfinitives: boolean;
  /** An unlisted word with this ending is an adverb. */
  adverbEnding: string | null;
  /** An unlisted word with one of these endings is a verb of narration: "prendeva". */
  narrativeEndings: string[];
  /** A verb form with this ending continues the clause before it: "removiendo". */
  gerundEnding: string | null;
}

export interface Measures {
  /** Each entry of the next four lists ends with its value: "twelve 12". */
  cardinals: WordList;
  /** The value is the denominator: "quarter 4". */
  fractions: WordList;
  multipliers: WordList;
  /** Regional weights that are stored in grams: "etto 100". */
  gramMultiples: WordList;
  timeUnits: Record<'second' | 'minute' | 'hour' | 'day', WordList>;
  /** Singular forms. */
  units: Partial<Record<UnitId, WordList>>;
  /** Case-sensitive letters that are units only in a written line: "T" and "t". */
  unitSymbols?: Record<string, UnitId>;
}

export interface Verbs {
  infinitives: WordList;
  conjugation: InflectionRules;
  /** Forms that `conjugation` does not produce. */
  irregularForms: WordList;
  /** Expressions of several words that act as a verb: "deep fry", "lid on". */
  phrases: WordList;
  /** Particles joined to the front of a verb: "dazu" in "dazugeben". */
  prefixes: WordList;
  /** Pronouns joined to the end of a verb: "las" in "tritúralas". */
  suffixes: WordList;
}

/** The words and symbols of formatted output. */
export interface Labels {
  decimalSeparator: '.' | ',';
  untitled: string;
  and: string;
  servings: string;
  prepTime: string;
  cookTime: string;
  tags: string;
  ingredients: string;
  steps: string;
  /** Joins a unit to a name that starts with a consonant, then to one that starts with a vowel. */
  unitLinks: [string, string];
  /** The singular, then the plural if it differs. */
  units: Record<UnitId, [string, string?]>;
}

/** Everything that the parser knows about one language. Data only. */
export interface LexiconSource {
  syntax: Syntax;
  grammar: Partial<Record<GrammarTag, WordList>>;
  nouns: Partial<Record<NounTag, WordList>>;
  nounInflection: InflectionRules;
  adjectives: Partial<Record<AdjectiveTag, WordList>>;
  adjectiveInflection: InflectionRules;
  foodGroups: Record<string, FoodGroup>;
  verbs: Verbs;
  measures: Measures;
  labels: Labels;
  /** Cooking words that a speech recognizer tends to mishear. */
  recognitionHints: WordList;
}

export interface LexiconEntry {
  /** The base form, without accents. */
  key: string;
  tags: Tags;
  /** The value of a number word, the seconds in a time unit, or the grams in a regional weight. */
  value: number | null;
  unit: UnitId | null;
  /** The food groups that the word is a member of. */
  groups: readonly string[];
}

/** A trie over the words of each entry. */
export interface PhraseNode {
  entry: LexiconEntry | null;
  children: Map<string, PhraseNode> | null;
}

export type VerbForm = 'infinitive' | 'conjugated';

/** A `LexiconSource` indexed for look-up. */
export interface Lexicon {
  syntax: Syntax;
  labels: Labels;
  words: WordIndex;
  verbPrefixes: string[];
  verbSuffixes: string[];
  unitSymbols: Map<string, UnitId>;
  /** The words that a compound number can consist of, by first letter, longest first. */
  numberMorphemes: Map<string, string[]>;
  /** The endings of singular and plural nouns, without accents, longest first. */
  nounEndings: string[];
  groupsByHypernym: Map<string, string[]>;
}
