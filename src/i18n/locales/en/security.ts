export const security = {
  biometrics: {
    title: 'Fingerprint or face',
    description: 'Sign in and pay without your PIN',
    notEnrolled: 'First set it up in your phone’s settings',
    unavailable: 'Not available on this phone',
    pinTitle: 'Enter your PIN to turn on fingerprint or face',
    prompt: 'Turn on for Agaseke',
    failed: 'Your phone didn’t confirm it’s you, so this stays off. Try again.',
    on: 'On',
    off: 'Off',
  },
  changePin: {
    title: 'Change PIN',
    description: 'Enter your current PIN.',
  },
  devices: {
    title: 'Trusted devices',
    description:
      'These phones can sign in to your account without an SMS code.',
    current: 'This device',
    others: 'Other devices',
    noOthers: 'No other device is trusted.',
    advice: 'Don’t recognize a device? Remove it, then change your PIN.',
    lastSeen: 'Last used {{date}}',
    added: 'Added',
    rename: 'Rename',
    nameLabel: 'Device name',
    save: 'Save',
    remove: 'Remove device',
    confirmRemoval: 'Remove and sign out',
    removeOther:
      'This device will be signed out now. Signing in on it again will need an SMS code and your PIN.',
    removeCurrent:
      'You’re using this device, so you’ll be signed out now. To sign in again, you’ll need an SMS code and your PIN.',
  },
  fees: {
    title: 'Fees and limits',
    remaining: 'Left of today’s limit',
    spent: '{{spent}} used of {{limit}}',
    limitRule:
      'Payments and their fees count towards the limit. It starts again at midnight, Kigali time.',
    capTemporary: 'Your limit is lower for 24 hours after your PIN reset.',
    capUntilVerified:
      'Your limit is lower after your PIN reset. Contact support to confirm it’s you and lift it.',
    upTo: 'Up to {{max}}',
    from: 'From {{min}}',
    sections: {
      send: 'Sending money',
      pay: 'Paying',
      cash: 'Adding and withdrawing',
    },
    types: {
      transfer_user: 'To an Agaseke user',
      request_pay: 'Paying a request',
      transfer_mobile_money: 'To mobile money',
      transfer_bank: 'To a bank',
      transfer_ewallet: 'To a partner e-wallet',
      airtime: 'Airtime',
      bundle: 'Bundles',
      electricity: 'Electricity',
      tax: 'Tax',
      merchant: 'Merchants',
      loan_repayment: 'Loan repayment',
      topup: 'Add money',
      cashout: 'Cash out at an agent',
    },
  },
};
