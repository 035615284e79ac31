export const deletion = {
  title: 'Delete my account',
  action: 'Delete my account',
  request: 'Request deletion',
  pinTitle: 'Enter your PIN to delete your account',
  cancel: 'Keep my account',
  notice: 'Your account will be deleted on {{date}}.',
  cancelled: 'Your account won’t be deleted.',
  review: 'Review or cancel',
  states: {
    ready: {
      title: 'Delete your account and data?',
      message:
        'You’ll have 14\u00a0days to change your mind. After that, it can’t be undone. Save any statements you need first.',
    },
    blocked: {
      title: 'Before you can delete your account',
      message: 'Settle what’s below, then come back here.',
    },
    scheduled: {
      title: 'Your account will be deleted on {{date}}',
      message:
        'You can cancel until then. If your wallet holds money or you have a loan on that day, we’ll cancel the request and tell you.',
    },
    scheduledBlocked: {
      title: 'Deletion is planned for {{date}}',
      message: 'Settle what’s below by then, or we’ll cancel your request.',
    },
  },
  blockers: {
    wallet_frozen: {
      title: 'Your wallet is frozen',
      remedy: 'Contact support to lift the freeze.',
    },
    transaction_pending: {
      title: 'A payment is pending',
      remedy: 'Wait for its result, or cancel an unused cash-out code.',
    },
    application_open: {
      title: 'A loan application is open',
      remedy: 'Cancel it in Loans.',
    },
    loan_active: {
      title: 'You have a loan to repay',
      remedy: 'Repay it in full. Repaying early has no penalty.',
    },
    sponsored_loan_active: {
      title: 'You sponsor an active loan',
      remedy: 'Wait until every loan you sponsor is repaid.',
    },
    partner_fees_unpaid: {
      title: 'We owe you partner fees',
      remedy: 'They reach your wallet when the month ends.',
    },
    balance_remaining: {
      title: 'You still have {{balance}}',
      remedy: 'Send it to your mobile money or bank account.',
    },
    small_balance: {
      title: 'You still have {{balance}}',
      remedy:
        'That’s too little for a transfer. Send it free to your own mobile money.',
    },
  },
  terms: {
    title: 'What happens to your data',
    erased: {
      title: 'Erased',
      message:
        'Your PIN, devices, settings, saved recipients, notifications and support messages.',
    },
    retained: {
      title: 'Kept for 10 years',
      message:
        'The law requires us to keep your identity, payment and loan records.',
    },
    freed: {
      title: 'You can come back',
      message: 'Your phone number and national ID can open a new account.',
    },
  },
};
