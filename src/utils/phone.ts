import { groupDigits, normalizeDigits, removeSeparators } from './digits';

type Network = 'netA' | 'netB';

type PhoneError =
  | 'empty'
  | 'invalidCharacters'
  | 'foreignNumber'
  | 'invalidLength'
  | 'unsupportedPrefix';

type PhoneParseResult =
  | { phone: string; network: Network; error?: undefined }
  | { phone?: undefined; network?: undefined; error: PhoneError };

const NATIONAL_LENGTH = 10;

const networksByPrefix: Partial<Record<string, Network>> = {
  '078': 'netA',
  '079': 'netA',
  '072': 'netB',
  '073': 'netB',
};

/**
 * Converts complete or partial input to national digits (`0780000123`). An
 * incomplete or foreign country code is kept, so that typing can continue.
 * Extra digits are kept too: truncation would yield another person's number.
 */
export function normalizePhoneInput(input: string): string {
  const text = removeSeparators(input);
  const prefix = text.startsWith('+') ? '+' : '';
  return `${prefix}${normalizeDigits(text)}`
    .replace(/^(\+|00)?250(0|(?=\d))/, '0')
    .replace(/^7/, '07');
}

/** Returns the network as soon as `input` has an accepted prefix. */
export function detectNetwork(input: string): Network | undefined {
  return networksByPrefix[normalizePhoneInput(input).slice(0, 3)];
}

/** Parses any usual spelling of a Rwandan mobile number to `+2507XXXXXXXX`. */
export function parsePhoneNumber(input: string): PhoneParseResult {
  const text = removeSeparators(input);
  if (text === '') {
    return { error: 'empty' };
  }
  if (!/^\+?\d*$/.test(text)) {
    return { error: 'invalidCharacters' };
  }
  const national = normalizePhoneInput(text);
  if (/^(\+|00)(?!250)\d{3}/.test(national)) {
    return { error: 'foreignNumber' };
  }
  if (national.length !== NATIONAL_LENGTH) {
    return { error: 'invalidLength' };
  }
  const network = detectNetwork(national);
  if (!network) {
    return { error: 'unsupportedPrefix' };
  }
  return { phone: `+250${national.slice(1)}`, network };
}

/** Formats a complete or partial number as `0780 000 123`. */
export function formatPhoneNumber(phone: string): string {
  const national = normalizePhoneInput(phone);
  return national.startsWith('0')
    ? groupDigits(national, [4, 3, Infinity])
    : national;
}
