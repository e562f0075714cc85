/** Counts as the server does: an emoji outside the Basic Multilingual Plane is one character. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

export function removeSentenceEnd(text: string): string {
  return text.trimEnd().replace(/[.!。]$/, '');
}
