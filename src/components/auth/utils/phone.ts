import { formatPhoneNumber, preventLineBreaks } from '../../../utils';

/** Formats `phone` with no-break spaces, so that a sentence does not wrap inside it. */
export function formatUnbrokenPhone(phone: string): string {
  return preventLineBreaks(formatPhoneNumber(phone));
}
