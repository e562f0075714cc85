/** Formats `count` with an English `noun` whose plural is regular: "1 day", "14 days". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
