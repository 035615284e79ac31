export const recipients = {
  title: 'Saved recipients',
  saved: 'Saved',
  emptyMessage:
    'Save a number, a meter or an account from its receipt, and pay it next time without typing.',
  openHistory: 'Open History',
  saveAction: {
    recipient: 'Save recipient',
    meter: 'Save meter',
    number: 'Save number',
  },
  saveTitle: {
    recipient: 'Save recipient',
    meter: 'Save meter',
    number: 'Save number',
  },
  savedAs: 'Saved as {{nickname}}',
  editTitle: 'Edit recipient',
  nickname: 'Nickname',
  nicknameHint: {
    recipient: 'Only you see it. For example: Mama.',
    meter: 'Only you see it. For example: Home meter.',
  },
  nicknameRequired: 'Enter a nickname.',
  save: 'Save',
  remove: 'Remove',
  removed: 'Recipient removed',
  payAgain: { in: 'Add again', out: 'Pay again' },
  retry: 'Retry payment',
  warnings: {
    firstPayment:
      'This is your first payment to this recipient. Check the details.',
    duplicate: {
      in: 'You asked this number for the same amount in the last 5\u00a0minutes. Continue only to add it twice.',
      out: 'You sent this recipient the same amount in the last 5\u00a0minutes. Continue only to pay twice.',
    },
  },
};
