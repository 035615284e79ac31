export const profile = {
  account: 'Account',
  nationalId: 'National ID',
  languageHint: 'Used in the app and in your SMS.',
  languageNotSaved: 'Your SMS are still in another language.',
  saveLanguage: 'Send them in English',
  security: 'Security',
  signOut: 'Sign out',
  signOutTitle: 'Sign out of Agaseke?',
  signOutMessage:
    'Your money stays in your wallet. To sign in again, you’ll need your phone number and PIN.',
};
