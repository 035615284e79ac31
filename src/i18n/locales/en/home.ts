export const home = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  balance: 'Wallet balance',
  balanceUnavailable: 'Balance unavailable',
  hideBalance: 'Hide balance',
  showBalance: 'Show balance',
  addMoney: 'Add money',
  actions: {
    airtime: 'Airtime',
    electricity: 'Electricity',
    bundles: 'Bundles',
    tax: 'Tax',
    send: 'Send',
    loans: 'Loans',
    scan: 'Scan',
    cashOut: 'Cash out',
  },
  lastToken: 'Last electricity token',
  recent: 'Recent',
  seeAll: 'See all',
  capUntil:
    'After your PIN reset, payments are limited to {{limit}} a day until {{date}}.',
  capUntilVerified:
    'After your PIN reset, payments are limited to {{limit}} a day. Contact support to confirm your identity and lift the limit.',
};
