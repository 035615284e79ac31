export const profile = {
  nationalId: 'National ID',
  languageHint: 'Used in the app and in your SMS.',
  wallet: 'Wallet',
  account: 'Account',
  security: 'Security',
};
