export const transfer = {
  destinationLabel: 'Send to',
  segments: {
    user: 'Agaseke',
    mobile_money: 'Mobile money',
    bank: 'Bank',
    ewallet: 'E-wallet',
  },
  destinations: {
    user: 'Agaseke',
    mobile_money: 'Mobile money',
    bank: 'Bank transfer',
    ewallet: 'Partner e-wallet',
  },
  hints: {
    user: 'Reaches another Agaseke wallet at once.',
    mobile_money: 'Any mobile money number, including your own.',
    account: 'You’ll see the holder’s name before you pay.',
  },
  institution: {
    bank: {
      label: 'Bank',
      choose: 'Choose a bank',
      required: 'Choose the recipient’s bank.',
    },
    ewallet: {
      label: 'E-wallet',
      choose: 'Choose an e-wallet',
      required: 'Choose the recipient’s e-wallet.',
    },
    empty: 'None is available right now. Choose another way to send.',
  },
  accountNumber: 'Account number',
  accountRequired: 'Enter the account number.',
  mobileMoneyOffer: {
    message: 'You can still send to this number’s mobile money.',
    action: 'Send to mobile money',
  },
  fee: 'Fee {{fee}}',
  note: {
    label: 'Note',
    title: 'Add a note',
    add: 'Add a note',
    hints: {
      shared: 'Shown on your receipt and the recipient’s.',
      private: 'Shown only on your receipt.',
    },
  },
  receivedTitle: 'Money received',
  sender: 'From',
  sentThrough: 'Sent through',
  received: 'Received',
  sent: 'Sent',
};
