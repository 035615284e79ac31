const GROUP_SEPARATOR = /(\d) (?=\d{3}\b|RWF)/g;

/** Keeps each phone number and amount of a server's text on one line. */
export function preventNumberBreaks(text: string): string {
  return text.replace(GROUP_SEPARATOR, '$1\u00a0');
}
