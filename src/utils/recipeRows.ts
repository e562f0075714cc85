export type RowSection = 'ingredients' | 'steps';

export interface RowPosition {
  section: RowSection;
  index: number;
}

/** Maps a drag in the form's list (ingredients, one separator, then steps) to row positions. */
export function getDragPositions(
  { from, to }: { from: number; to: number },
  ingredientCount: number
): { source: RowPosition; target: RowPosition } {
  const source: RowPosition =
    from < ingredientCount
      ? { section: 'ingredients', index: from }
      : { section: 'steps', index: from - ingredientCount - 1 };
  // `to` indexes the list without the dragged row.
  const separatorIndex = source.section === 'ingredients' ? ingredientCount - 1 : ingredientCount;
  const target: RowPosition =
    to <= separatorIndex
      ? { section: 'ingredients', index: to }
      : { section: 'steps', index: to - separatorIndex - 1 };
  return { source, target };
}
