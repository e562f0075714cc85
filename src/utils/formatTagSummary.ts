/** Approximately one line of a card's caption. */
const MAX_SUMMARY_LENGTH = 19;

/** Lists the leading tags that fit whole, at least one, and counts the rest: "dinner, quick +2". */
export function formatTagSummary(tags: string[]): string {
  const summaries = tags.map((_, index) => {
    const visibleText = tags.slice(0, index + 1).join(', ');
    const hiddenCount = tags.length - index - 1;
    return hiddenCount > 0 ? `${visibleText} +${hiddenCount}` : visibleText;
  });
  const shortSummaries = summaries.filter((summary) => summary.length <= MAX_SUMMARY_LENGTH);
  return shortSummaries.at(-1) ?? summaries[0] ?? '';
}
