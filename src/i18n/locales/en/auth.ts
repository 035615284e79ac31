export const auth = {
  welcome: {
    tagline: 'Pay bills, buy airtime, send money and borrow, from one wallet.',
    createAccount: 'Create account',
    signIn: 'Sign in',
  },
  help: {
    open: 'Help',
    title: 'Contact support',
    call: 'Call us',
    email: 'Email us',
    fraudWarning: 'We will never ask for your PIN or your SMS code.',
    noApp: 'No app on this phone can open that. Use the details above.',
  },
  stepProgress: 'Step {{number}} of {{total}}',
  signUp: {
    title: 'Create your account',
    description: 'Enter your phone number. We’ll send you a code by SMS.',
    pinTitle: 'Choose a PIN',
  },
  signIn: {
    title: 'Sign in',
    pinTitle: 'Welcome back',
    description: 'Enter the phone number of your account.',
    account: 'Signing in as {{phone}}',
    existingAccount: '{{phone}} already has an account.',
    changeNumber: 'Use another number',
  },
  code: {
    title: 'Enter the code',
    description: 'We sent a 6-digit code by SMS to {{phone}}.',
    label: 'Verification code',
    paste: 'Paste',
    resend: 'Send a new code',
    resent: 'We sent you a new code.',
    resendIn: 'New code in {{time}}',
  },
  identity: {
    title: 'Tell us who you are',
    description: 'Enter your details as they appear on your national ID.',
    fullName: 'Full name',
    nationalId: 'National ID',
    nationalIdHint: 'The 16\u00a0digits on the front of your card.',
  },
  newPin: {
    description:
      'You’ll use these 5\u00a0digits to sign in and pay. Keep them secret.',
    confirmTitle: 'Confirm your PIN',
    confirmDescription: 'Enter the same 5\u00a0digits again.',
    mismatch: 'The PINs don’t match. Choose your PIN again.',
  },
  pin: {
    hint: 'Enter your PIN',
    lockedTitle: 'Account locked',
    lockedMessage_one:
      'Too many wrong PINs. Your account is locked for {{count}}\u00a0minute.',
    lockedMessage_other:
      'Too many wrong PINs. Your account is locked for {{count}}\u00a0minutes.',
  },
  biometrics: {
    confirm: 'Confirm in Agaseke',
    usePin: 'Use PIN',
    use: {
      fingerprint: 'Use fingerprint',
      face: 'Use face',
    },
  },
  pinReset: {
    title: 'Reset your PIN',
    description: 'You’ll need these two things.',
    smsCode: 'A code by SMS',
    sendCode: 'Send code',
    nationalIdTitle: 'Confirm it’s you',
    nationalIdDescription:
      'Enter the national ID that you opened the account with.',
    newPinTitle: 'Choose a new PIN',
    doneTitle: 'Your PIN is changed',
    done: 'Your account was signed out on every other phone.',
    doneSignedOut: 'Use your new PIN the next time you sign in.',
    capRule:
      'After a reset, you can pay up to 20,000\u00a0RWF a day and can’t apply for a loan. This lasts 24\u00a0hours if you’ve signed in on this phone before, and otherwise until support verifies you.',
    capUntilDate:
      'Until {{date}}, you can pay up to {{amount}} a day and can’t apply for a loan.',
    capUntilVerified:
      'You can pay up to {{amount}} a day and can’t apply for a loan until support verifies you. Contact us through Help.',
  },
  lock: {
    title: 'Hello, {{name}}',
    enterPin: 'Enter your PIN to unlock.',
    offline:
      'We can’t check your PIN offline. Use your phone’s screen lock to see your saved activity.',
    useScreenLock: 'Unlock with screen lock',
    screenLockPrompt: 'Unlock Agaseke',
    noScreenLock:
      'This phone has no screen lock. Connect to the internet to unlock with your PIN.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Agaseke?',
    message:
      'Your money stays in your account. You’ll need your PIN and a connection to sign in again.',
  },
};
