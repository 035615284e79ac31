const ASCENDING_DIGITS = '0123456789';
const DESCENDING_DIGITS = '9876543210';

/** True for one repeated digit or a sequence. A sequence does not wrap: 78901 is valid. */
export function isPinTooSimple(pin: string): boolean {
  return (
    new Set(pin).size === 1 ||
    ASCENDING_DIGITS.includes(pin) ||
    DESCENDING_DIGITS.includes(pin)
  );
}
