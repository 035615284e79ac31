import type { PaymentTarget, User } from '../../../api';
import { MAX_AMOUNT, parsePhoneNumber } from '../../../utils';
import { encodeFields, encodePayload, parseFields, parsePayload } from './emv';

const NETWORK_ID = 'rw.agaseke';
const RWF_CURRENCY_CODE = '646';
const MAX_NAME_LENGTH = 25;
const USSD_PATTERN = /^(tel:)?(\*|%2A)\d/i;

const tags = {
  format: '00',
  initiationMethod: '01',
  firstAccount: '26',
  lastAccount: '51',
  category: '52',
  currency: '53',
  amount: '54',
  country: '58',
  name: '59',
  city: '60',
};
const accountTags = { networkId: '00', merchantCode: '01', phone: '02' };

export type PaymentCodeError = 'notPaymentCode' | 'otherNetwork';

type PaymentCodeParseResult =
  | { target: PaymentTarget; amount?: number; error?: undefined }
  | { target?: undefined; amount?: undefined; error: PaymentCodeError };

function listOwnAccounts(fields: Map<string, string>) {
  return Array.from(fields)
    .filter(([tag]) => tag >= tags.firstAccount && tag <= tags.lastAccount)
    .flatMap(([, template]) => parseFields(template) ?? [])
    .filter((account) => account.get(accountTags.networkId) === NETWORK_ID);
}

function parseTarget(account: Map<string, string>): PaymentTarget | undefined {
  const merchantCode = account.get(accountTags.merchantCode);
  const phoneText = account.get(accountTags.phone);
  if (phoneText === undefined) {
    return merchantCode
      ? { type: 'merchant', account: merchantCode }
      : undefined;
  }
  const { phone } = parsePhoneNumber(phoneText);
  return phone && merchantCode === undefined
    ? { type: 'transfer', destination: 'user', account: phone }
    : undefined;
}

/** In EMVCo a period starts the decimals, so `2.500` is not 2,500. */
function isWholeAmount(text: string): boolean {
  const amount = Number(text);
  return /^\d+(\.0*)?$/.test(text) && amount > 0 && amount <= MAX_AMOUNT;
}

/** Parses the text of a QR code. The name in it is ignored: anyone can write one. */
export function parsePaymentCode(input: string): PaymentCodeParseResult {
  const text = input.trim();
  const fields = parsePayload(text);
  if (!fields) {
    return {
      error: USSD_PATTERN.test(text) ? 'otherNetwork' : 'notPaymentCode',
    };
  }
  const [account, ...otherAccounts] = listOwnAccounts(fields);
  if (!account) {
    return { error: 'otherNetwork' };
  }
  const target = parseTarget(account);
  const amountText = fields.get(tags.amount);
  if (
    !target ||
    otherAccounts.length > 0 ||
    fields.get(tags.currency) !== RWF_CURRENCY_CODE ||
    (amountText !== undefined && !isWholeAmount(amountText))
  ) {
    return { error: 'notPaymentCode' };
  }
  return amountText ? { target, amount: Number(amountText) } : { target };
}

/** Scanners guess the encoding of other characters, and a wrong guess fails the CRC. */
function convertToAscii(text: string): string {
  return text.normalize('NFD').replace(/[^ -~]/g, '');
}

/** Returns the text of the QR code that sends money to `user`. */
export function encodeUserCode(user: Pick<User, 'phone' | 'fullName'>): string {
  const account = encodeFields([
    [accountTags.networkId, NETWORK_ID],
    [accountTags.phone, user.phone],
  ]);
  return encodePayload([
    [tags.format, '01'],
    [tags.initiationMethod, '11'],
    [tags.firstAccount, account],
    [tags.category, '0000'],
    [tags.currency, RWF_CURRENCY_CODE],
    [tags.country, 'RW'],
    [
      tags.name,
      convertToAscii(user.fullName).slice(0, MAX_NAME_LENGTH) || user.phone,
    ],
    [tags.city, 'Kigali'],
  ]);
}
