import { normalizeDigits } from '../../../utils';

export const CODE_LENGTH = 6;

const STANDALONE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Reads a one-time code from typed digits, grouped digits or a whole SMS. */
export function extractCode(text: string): string {
  return (
    STANDALONE_CODE.exec(text)?.[0] ??
    normalizeDigits(text).slice(0, CODE_LENGTH)
  );
}
