/** Replaces spaces with no-break spaces, so that a sentence does not wrap inside `text`. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}
