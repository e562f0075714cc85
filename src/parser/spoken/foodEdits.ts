import type { Tags } from '../lexicon/tags';
import { endsClause, isAdjective, isDeterminer, isPause } from '../terms/predicates';
import { updateTerm, type Term, type TermRange } from '../terms/term';
import { TermList } from '../terms/termList';

/** A spoken command that replaces or removes the previous mention of a food. */
interface Command extends TermRange {
  /** Null if the command removes the food. */
  replacement: Term | null;
}

interface FoodEdit extends Command {
  /** The index of the mention that the command changes. */
  targetIndex: number;
}

function isCommandLead(tags: Tags): boolean {
  return tags.correction || tags.discourse || isPause(tags);
}

function isReplacementLead(tags: Tags): boolean {
  return !tags.amount && (isCommandLead(tags) || tags.subordinator || isDeterminer(tags));
}

/** Whether a command can end with the food at `index`: no predicate or further object follows. */
function endsCommand(terms: TermList, index: number): boolean {
  const next = terms.getTags(index + 1);
  const hasFurtherObject = (next.and || isPause(next)) && terms.getTags(index + 2).definite;
  return !hasFurtherObject && (endsClause(next) || next.verb || next.amount);
}

/** Matches "scratch the eggs", where the cue is at `cueIndex` and the food at `index`. */
function matchRemoval(terms: TermList, cueIndex: number, index: number): Command | null {
  if (!terms.getTags(cueIndex).removalCue || !endsCommand(terms, index)) return null;
  const from = terms.skipBackward(cueIndex, isCommandLead);
  const previous = terms.getTags(cueIndex - 1);
  // "sugar" in "the sugar cancels the vinegar"
  const hasSubject = previous.food && terms.getTags(cueIndex - 2).definite;
  // "don't actually scratch the pears", "from scratch pasta"
  const lead = terms.getTags(terms.skipBackward(cueIndex, (tags) => tags.hesitation) - 1);
  const isImperative = !(hasSubject || lead.preverb || lead.negation || lead.preposition);
  // "Vergiss Salz und Pfeffer nicht"
  const objectEnd = terms.skipForward(
    index + 1,
    (tags) => !(tags.negation || tags.verb || tags.sentenceEnd)
  );
  const isNegated = terms.getTags(objectEnd).negation;
  return isImperative && !isNegated ? { from, to: index + 1, replacement: null } : null;
}

/** Matches "wait, not butter, oil", where the cue is at `cueIndex` and the first food at `index`. */
function matchReplacement(terms: TermList, cueIndex: number, index: number): Command | null {
  if (!terms.getTags(cueIndex).replacementCue) return null;
  const from = terms.skipBackward(cueIndex, isCommandLead);
  if (!terms.hasTerm({ from, to: cueIndex }, (tags) => tags.correction)) return null;
  const replacementIndex = terms.skipForward(index + 1, isReplacementLead);
  const replacement = terms.getTerm(replacementIndex);
  // "Wait, no butter, no oil" excludes both foods.
  const isExcluded = terms.getTags(replacementIndex - 1).negation;
  return replacement.tags.food && !isExcluded && endsCommand(terms, replacementIndex)
    ? { from, to: replacementIndex + 1, replacement }
    : null;
}

/** Returns the start of the amount and the modifiers before the food at `index`. */
function findMentionStart(terms: TermList, index: number): number {
  const from = terms.skipBackward(index, (tags) => tags.of || tags.definite || isAdjective(tags));
  return terms.getTags(from - 1).amount ? from - 1 : from;
}

/** Matches a command at the food at `index`. `indexesByKey` has the earlier mentions of each food. */
function matchFoodEdit(
  terms: TermList,
  index: number,
  indexesByKey: Map<string, number[]>
): FoodEdit | null {
  const indexes = indexesByKey.get(terms.getTerm(index).key) ?? [];
  const targetIndex = indexes.at(-1);
  if (targetIndex === undefined) return null;
  const cueIndex = terms.skipBackward(index, (tags) => isDeterminer(tags) || tags.of) - 1;
  const command = matchRemoval(terms, cueIndex, index) ?? matchReplacement(terms, cueIndex, index);
  if (!command) return null;
  // Removing one of several mentions would keep the ingredient and truncate a step.
  if (!command.replacement) return indexes.length === 1 ? { ...command, targetIndex } : null;
  // "Wait, not the eggs, the flour first" orders two ingredients; neither takes the other's amount.
  const hasAmount = terms.getTags(findMentionStart(terms, targetIndex)).amount;
  const isMentioned = Boolean(indexesByKey.get(command.replacement.key)?.length);
  const endsSentence = terms.getTags(command.to).sentenceEnd;
  return hasAmount && isMentioned && !endsSentence ? null : { ...command, targetIndex };
}

function appendIndex(indexesByKey: Map<string, number[]>, key: string, index: number): void {
  const indexes = indexesByKey.get(key);
  if (indexes) indexes.push(index);
  else indexesByKey.set(key, [index]);
}

function markRemoved(changes: Map<number, Term[]>, { from, to }: TermRange): void {
  for (let index = from; index < to; index += 1) changes.set(index, []);
}

/** Applies each command that edits an earlier food, and removes the command from `terms`. */
export function applyFoodEdits(terms: TermList): TermList {
  const indexesByKey = new Map<string, number[]>();
  const changes = new Map<number, Term[]>();
  terms.items.forEach(({ tags, key }, index) => {
    if (!tags.food || changes.has(index)) return;
    const edit = matchFoodEdit(terms, index, indexesByKey);
    if (!edit) {
      appendIndex(indexesByKey, key, index);
      return;
    }
    const { targetIndex, replacement } = edit;
    markRemoved(changes, edit);
    indexesByKey.get(key)?.pop();
    if (replacement) {
      const { separator } = terms.getTerm(targetIndex);
      changes.set(targetIndex, [updateTerm(replacement, { separator })]);
      appendIndex(indexesByKey, replacement.key, targetIndex);
    } else {
      markRemoved(changes, { from: findMentionStart(terms, targetIndex), to: targetIndex + 1 });
    }
  });
  if (changes.size === 0) return terms;
  return new TermList(terms.items.flatMap((term, index) => changes.get(index) ?? term));
}
