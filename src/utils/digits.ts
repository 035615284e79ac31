import { formatWithMask, type MaskArray } from 'react-native-mask-input';

/**
 * Removes the separators of a typed or pasted number: whitespace, periods,
 * parentheses, dashes and the bidirectional marks that contact apps add.
 * Letters remain, so that validation can reject them.
 */
export function removeSeparators(input: string): string {
  return input.replace(/[\s.()\-\u200b-\u2015\u202a-\u202e\u2066-\u2069]/g, '');
}

/** Returns only the digits of `input`. Leading zeros are kept. */
export function normalizeDigits(input: string): string {
  return input.replace(/\D/g, '');
}

/**
 * Separates groups with spaces: `0421 5566 778`. The last of `groupSizes`
 * repeats, so the mask never truncates `digits`.
 */
export function groupDigits(
  digits: string,
  groupSizes: readonly number[] = [4]
): string {
  const mask: MaskArray = [];
  for (let index = 0, start = 0; start < digits.length; index += 1) {
    const size = groupSizes[index] ?? groupSizes.at(-1) ?? digits.length;
    mask.push(...Array.from(digits.slice(start, start + size), () => /./), ' ');
    start += size;
  }
  return formatWithMask({ text: digits, mask }).masked;
}
