export const bills = {
  meterNumber: 'Meter number',
  meterHint:
    'Usually 11\u00a0digits. You’ll see the owner’s name before you pay.',
  meterRequired: 'Enter the meter number.',
  smsPhone: 'Send the token to (optional)',
  smsPhoneHint: 'Leave this empty to get the SMS on your own number.',
  bundles: {
    kind: 'Bundle type',
    kinds: { data: 'Internet', voice: 'Voice calls' },
    validity_one: 'Valid {{count}} day',
    validity_other: 'Valid {{count}} days',
    validityLabel: 'Valid for',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    empty: {
      data: 'No internet bundles are on sale for this network.',
      voice: 'No voice bundles are on sale for this network.',
    },
    buyAirtime: 'Buy airtime',
  },
  tax: {
    lookup: 'Find my tax',
    referenceHint:
      'The Doc ID on your declaration, not your TIN. You’ll see the amount due before you pay.',
    referenceRequired: 'Enter the tax reference.',
    amountDue: 'Amount due',
    type: 'Tax type',
    types: {
      PAYE: 'PAYE',
      VAT: 'VAT',
      'Income tax': 'Income tax',
      'Trading licence': 'Trading licence',
      'Rental income': 'Rental income tax',
    },
    payInFull: 'Pay in full',
    payPart: 'Pay part of it',
    partAllowed: 'You can pay in parts, from {{min}}.',
    fullOnly: 'This tax must be paid in full.',
  },
};
