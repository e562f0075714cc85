import type { Tags } from '../lexicon/tags';
import type { Syntax } from '../lexicon/types';
import { isConnective, isDeterminer, isEdible } from '../terms/predicates';
import { isCapitalized, type Term, type TermRange } from '../terms/term';
import type { TermList } from '../terms/termList';
import { isTitleWord } from './titlePhrases';

/**
 * - `first`: only greetings and articles precede the phrase.
 * - `opening`: the cook has given no instruction and no amount yet.
 * - `afterVerb`: the cook has used a cooking verb, but given no amount yet.
 * - `body`: after the first amount.
 * - `closing`: after the first amount, and in the last words.
 */
export type Position = 'first' | 'opening' | 'afterVerb' | 'body' | 'closing';

/** A noun phrase that may be the title. */
export interface TitleCandidate extends TermRange {
  position: Position;
}

interface Context {
  words: Term[];
  /** What the words name: a listed dish, else a listed food, else something that is not listed. */
  kind: 'dish' | 'food' | 'unlisted';
  isLate: boolean;
  isCued: boolean;
  /** The term before the phrase. */
  previous: Tags;
  /** The term before the phrase and its article. */
  lead: Tags;
  /** The term after the phrase. */
  next: Tags;
  /** The first term after the phrase that is neither a link nor a pronoun. */
  nextContent: Tags;
  hasAmountBefore: boolean;
  hasAmountAfter: boolean;
  syntax: Syntax;
}

const KIND_WEIGHTS = { dish: 3, food: -1, unlisted: -3 };
const POSITION_WEIGHTS = { first: 2, opening: 1, afterVerb: 1, body: -8, closing: -4 };

/** Each rule adds its weight if it applies. The example shows the phrase in brackets. */
const EVIDENCE_RULES: [weight: number, appliesTo: (context: Context) => boolean][] = [
  // "we call them [singing hinnies]"
  [13, ({ lead, previous }) => lead.namingCue || previous.namingCue],
  // "today I'm making [githeri]"
  [4, ({ isCued }) => isCued],
  // "[githeri] is easy"
  [2, ({ nextContent }) => nextContent.titleCue],
  // "[githeri] for four people"
  [5, ({ nextContent }) => nextContent.metadata],
  // "[githeri], you need maize", "[githeri] for the weekend"
  [5, ({ nextContent }) => nextContent.listCue || nextContent.for],
  // "…and that is [githeri]"
  [4, ({ isLate, lead }) => isLate && lead.common],
  // "[githeri], you boil the maize"
  [2, ({ nextContent }) => nextContent.verb],
  // "…and serve the [githeri]."
  [6, ({ lead, next }) => lead.verb && next.sentenceEnd],
  // "[Moreton prawns]"
  [3, ({ kind, words: [first] }) => kind === 'food' && first?.tags.unknown === true],
  // "…and you have [githeri] for four"
  [3, ({ isLate, next }) => isLate && next.metadata],
  // "It serves two. [Githeri]."
  [3, ({ lead, next }) => lead.punctuation && next.sentenceEnd],
  // "the [githeri]"
  [2, ({ previous }) => previous.definite],
  // "okay, [githeri]"
  [2, ({ lead }) => lead.punctuation || lead.discourse],
  // "[risotto]", unlike "[sauce]", which can also be an ingredient
  [2, ({ words }) => words.some(({ tags }) => isOnlyDish(tags))],
  // "[sol kadhi]"
  [5, ({ words }) => words.length > 1],
  // "…and the [cuñapés] are ready"
  [7, ({ isLate, previous, lead, next }) => isLate && previous.definite && isSubject(lead, next)],
  // "…then the [onions]"
  [-3, ({ isLate, kind }) => isLate && kind === 'food'],
  // "…until the [sauce] thickens"
  [-6, ({ isLate, words }) => isLate && !words.some(isDistinctive)],
  // "two cups of [masa]", "[masa], two cups."
  [-9, ({ hasAmountBefore, hasAmountAfter }) => hasAmountBefore || hasAmountAfter],
  // "a [small pumpkin]"
  [-3, ({ previous, kind }) => previous.amount && kind !== 'dish'],
  // "it is a [stew]"
  [-2, ({ previous }) => previous.indefinite],
  // "[stuck in traffic]"
  [-3, ({ kind, words }) => kind === 'unlisted' && words.some(({ tags }) => tags.preposition)],
  // "[Monday meal plan]"
  [-7, ({ kind, words }) => kind === 'unlisted' && words.some(({ tags }) => tags.nonFood)],
  // "rinse the [masa]", "you need [masa]"
  [-3, ({ lead }) => lead.listCue || (lead.verb && !lead.titleCue)],
  // "on the [porch]"
  [-2, ({ lead, isCued }) => lead.preposition && !lead.for && !lead.negation && !isCued],
  // "we [adore]"
  [-5, ({ previous }) => previous.subject || (previous.preverb && !previous.definite)],
  // "it is hot in [Delhi]"
  [-6, isProperName],
  // "[heuer]" is no German noun.
  [-9, ({ words, syntax }) => syntax.hasCompoundNouns && !words.some(isCapitalized)],
  // "the [church bake]"
  [-2, ({ words }) => words.some(({ tags }) => tags.nonFood || tags.equipment || tags.shape)],
];

function isOnlyDish(tags: Tags): boolean {
  return tags.dish && !tags.product && !tags.food && !tags.equipment;
}

function isDistinctive({ tags }: Term): boolean {
  return isOnlyDish(tags) || tags.unknown;
}

function isSubject(lead: Tags, next: Tags): boolean {
  return !lead.verb && !lead.preposition && (next.common || next.preverb || next.untimedCue);
}

function isProperName({ words, kind, previous, syntax }: Context): boolean {
  const isCaseSignificant = !syntax.hasCompoundNouns && !previous.sentenceEnd;
  return isCaseSignificant && kind === 'unlisted' && words.slice(0, 1).some(isCapitalized);
}

function classifyPhrase(terms: TermList, phrase: TermRange): Context['kind'] | null {
  if (terms.hasTerm(phrase, (tags) => tags.dish)) return 'dish';
  if (terms.hasTerm(phrase, (tags) => tags.food || (isEdible(tags) && !tags.product))) {
    return 'food';
  }
  return terms.hasTerm(phrase, (tags) => tags.unknown && !tags.nonFood) ? 'unlisted' : null;
}

/** Whether a cue introduces the phrase at `from`: "making my mum's famous". */
function hasCue(terms: TermList, from: number): boolean {
  const index = terms.skipBackward(
    from,
    (tags) => !tags.titleCue && !tags.sentenceEnd && !tags.verb && !isTitleWord(tags)
  );
  return terms.getTags(index - 1).titleCue;
}

function isLinkOrPronoun(tags: Tags): boolean {
  return !tags.metadata && !tags.verb && (isConnective(tags) || tags.subject || tags.preverb);
}

export function isLatePosition(position: Position): boolean {
  return position === 'body' || position === 'closing';
}

/** Returns the sum of the evidence that `candidate` is the title. A title has a positive sum. */
export function weighCandidate(terms: TermList, candidate: TitleCandidate, syntax: Syntax): number {
  const { from, to, position } = candidate;
  const kind = classifyPhrase(terms, candidate);
  const previous = terms.getTags(from - 1);
  const next = terms.getTags(to);
  const isCued = hasCue(terms, from) || (next.titleCue && next.finalVerb);
  // "fry the [bacon] until [crisp]"
  const isInInstruction =
    position === 'afterVerb' &&
    !isCued &&
    ((kind === 'food' && to === from + 1) || previous.subordinator);
  if (!kind || isInInstruction) return 0;
  // Portuguese "a" is a preposition, a range link and an article.
  const hasArticle = isDeterminer(previous) && (!previous.preposition || previous.rangeLink);
  const contentIndex = terms.skipForward(to, isLinkOrPronoun);
  const context: Context = {
    words: terms.slice(from, to),
    kind,
    isLate: isLatePosition(position),
    isCued,
    previous,
    lead: hasArticle ? terms.getTags(from - 2) : previous,
    next,
    nextContent: terms.getTags(contentIndex),
    hasAmountBefore: terms.getTags(from - (previous.of ? 2 : 1)).amount && !previous.indefinite,
    hasAmountAfter:
      terms.getTerm(contentIndex).unit !== null && terms.getTags(contentIndex + 1).punctuation,
    syntax,
  };
  return EVIDENCE_RULES.reduce(
    (sum, [weight, appliesTo]) => (appliesTo(context) ? sum + weight : sum),
    KIND_WEIGHTS[kind] + POSITION_WEIGHTS[position]
  );
}
