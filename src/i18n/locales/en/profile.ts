export const profile = {
  nationalId: 'National ID',
  languageHint: 'Used in the app and in your SMS.',
  security: 'Security',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Agaseke?',
  signOutMessage:
    'Your money stays in your wallet. To sign in again, you’ll need your phone number and PIN.',
};
