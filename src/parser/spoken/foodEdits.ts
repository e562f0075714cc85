import type { Tags } from '../lexicon/tags';
import { endsClause, isAdjective, isDeterminer, isPause } from '../terms/predicates';
import { updateTerm, type Term, type TermRange } from '../terms/term';
import { TermList } from '../terms/termList';

/** A spoken command that replaces or removes the previous mention of a food. */
interface FoodEdit extends TermRange {
  /** Null if the command removes the food. */
  replacement: Term | null;
}

function isCommandLead(tags: Tags): boolean {
  return tags.correction || tags.discourse || isPause(tags);
}

function isReplacementLead(tags: Tags): boolean {
  return !tags.amount && (isCommandLead(tags) || tags.subordinator || isDeterminer(tags));
}

/** Matches "scratch the eggs" or "wait, not butter, oil", where the first food is at `index`. */
function matchFoodEdit(terms: TermList, index: number): FoodEdit | null {
  const cueIndex = terms.skipBackward(index, (tags) => isDeterminer(tags) || tags.of) - 1;
  const cue = terms.getTags(cueIndex);
  if (!cue.removalCue && !cue.negation) return null;
  const from = terms.skipBackward(cueIndex, isCommandLead);
  if (cue.removalCue) {
    const next = terms.getTags(index + 1);
    const isComplete = endsClause(next) || next.verb || next.amount;
    // "don't scratch the pears", "from scratch pasta"
    const previous = terms.getTags(cueIndex - 1);
    const isCommand = !(previous.preverb || previous.negation || previous.preposition);
    return isCommand && isComplete ? { from, to: index + 1, replacement: null } : null;
  }
  const isRetraction = terms.hasTerm({ from, to: cueIndex }, (tags) => tags.correction);
  const replacementIndex = terms.skipForward(index + 1, isReplacementLead);
  const replacement = terms.getTerm(replacementIndex);
  // "Wait, no butter, no oil" excludes both foods.
  const isExcluded = terms.getTags(replacementIndex - 1).negation;
  return isRetraction && replacement.tags.food && !isExcluded
    ? { from, to: replacementIndex + 1, replacement }
    : null;
}

/** Returns the start of the amount and the modifiers before the food at `index`. */
function findMentionStart(terms: TermList, index: number): number {
  const from = terms.skipBackward(index, (tags) => tags.of || tags.definite || isAdjective(tags));
  return terms.getTags(from - 1).amount ? from - 1 : from;
}

function markRemoved(changes: Map<number, Term[]>, { from, to }: TermRange): void {
  for (let index = from; index < to; index += 1) changes.set(index, []);
}

/** Applies each command that edits an earlier food, and removes the command from `terms`. */
export function applyFoodEdits(terms: TermList): TermList {
  const lastIndexByKey = new Map<string, number>();
  const changes = new Map<number, Term[]>();
  terms.items.forEach(({ tags, key }, index) => {
    if (!tags.food) return;
    const targetIndex = lastIndexByKey.get(key);
    const edit = targetIndex !== undefined && matchFoodEdit(terms, index);
    if (!edit) {
      lastIndexByKey.set(key, index);
      return;
    }
    markRemoved(changes, edit);
    if (edit.replacement) {
      const { separator } = terms.getTerm(targetIndex);
      changes.set(targetIndex, [updateTerm(edit.replacement, { separator })]);
    } else {
      markRemoved(changes, { from: findMentionStart(terms, targetIndex), to: targetIndex + 1 });
    }
  });
  if (changes.size === 0) return terms;
  return new TermList(terms.items.flatMap((term, index) => changes.get(index) ?? term));
}
