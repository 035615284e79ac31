export const payment = {
  types: {
    topup: {
      title: 'Add money',
      accountLabel: 'Mobile money',
      nameLabel: 'Paid by',
      successTitle: 'Money added',
    },
    loan_disbursement: {
      title: 'Loan received',
      accountLabel: 'Loan',
      nameLabel: 'Product',
      successTitle: 'Loan received',
    },
    loan_repayment: {
      title: 'Loan repayment',
      accountLabel: 'Loan',
      nameLabel: 'Product',
      successTitle: 'Repayment made',
    },
    partner_fee: {
      title: 'Partner fee',
      accountLabel: 'For',
      nameLabel: 'Details',
      successTitle: 'Borrower’s fee paid',
    },
    transfer: {
      title: 'Send money',
      accountLabel: 'Account',
      nameLabel: 'Recipient',
      successTitle: 'Money sent',
    },
    request_pay: {
      title: 'Payment request',
      accountLabel: 'Account',
      nameLabel: 'Requested by',
      successTitle: 'Request paid',
    },
    closing_transfer: {
      title: 'Closing transfer',
      accountLabel: 'Mobile money',
      nameLabel: 'Recipient',
      successTitle: 'Balance sent',
    },
    airtime: {
      title: 'Airtime',
      accountLabel: 'Phone number',
      nameLabel: 'Recipient',
      successTitle: 'Airtime sent',
    },
    bundle: {
      title: 'Bundles',
      accountLabel: 'Phone number',
      nameLabel: 'Recipient',
      successTitle: 'Bundle sent',
    },
    tax: {
      title: 'Tax',
      accountLabel: 'Tax reference',
      nameLabel: 'Taxpayer',
      successTitle: 'Tax paid',
    },
    electricity: {
      title: 'Electricity',
      accountLabel: 'Meter',
      nameLabel: 'Owner',
      successTitle: 'Electricity paid',
    },
    merchant: {
      title: 'Pay a merchant',
      accountLabel: 'Merchant code',
      nameLabel: 'Merchant',
      successTitle: 'Merchant paid',
    },
    reversal: {
      title: 'Reversal',
      accountLabel: 'Original reference',
      nameLabel: 'Other party',
      successTitle: 'Payment reversed',
    },
    cashout: {
      title: 'Cash out',
      accountLabel: 'Agent code',
      nameLabel: 'Agent',
      successTitle: 'Cash withdrawn',
    },
  },
  description: 'Details',
  amountLabel: 'Amount',
  fee: 'Fee',
  total: 'Total',
  network: 'Network',
  // useCatalog recognizes the server's default labels by these texts.
  defaultNetworkLabels: { netA: 'Network A', netB: 'Network B' },
  backToHome: 'Back to Home',
  resume: 'Continue your payment',
  phone: {
    ownMobileMoney: 'From my mobile money',
    owner: 'Whose number',
    own: 'My number',
    other: 'Another number',
    networkHint:
      'Detected from the number. Change it if the number moved to the other network.',
  },
  amount: {
    balance: 'Balance {{balance}}',
    range: 'Enter {{min}} to {{max}}.',
    paste: 'Paste',
    pasteHint: 'Press and hold to paste an amount',
  },
  confirm: {
    title: 'Confirm',
    purpose: 'For',
    smsPhone: 'Token SMS to',
    balanceAfter: 'Balance after: {{balance}}',
    submit: {
      in: 'Add {{total}}',
      out: 'Pay {{total}}',
    },
    pinTitle: {
      in: 'Enter your PIN to add {{total}}',
      out: 'Enter your PIN to pay {{total}}',
    },
    addMoney: 'Add money',
    earlierPayment:
      'We’re still checking your last payment. You can pay once it’s settled.',
    storageFailed:
      'Your phone couldn’t save this payment, so nothing was sent. Free up some space and try again.',
  },
  checking: {
    title: 'Checking your payment.\nDon’t pay again.',
    message:
      'The answer didn’t reach your phone. We’ll show the result as soon as we have it.',
    offline:
      'We’ll show the result as soon as you’re back online, even if you close the app.',
  },
  notPaid: {
    title: 'No money moved',
    message:
      'Your payment didn’t go through, and it can’t be taken later. It’s safe to start again.',
  },
  pending: {
    processing: {
      in: {
        title: 'Approve on your phone',
        message:
          'We asked {{account}} for {{total}}. Approve the prompt with the mobile money PIN within 5\u00a0minutes.',
      },
      out: {
        title: 'Processing your payment',
        message:
          'Paying {{total}} for {{account}}. This usually takes a few seconds.',
      },
    },
    delayed: {
      in: {
        title: 'Taking longer than usual',
        message:
          'Check {{account}} for the prompt. If you approved it, don’t pay again: we’ll notify you when the money arrives.',
      },
      out: {
        title: 'Taking longer than usual',
        message:
          'The provider hasn’t answered yet. Don’t pay again: we’ll notify you, and if it fails your money comes back.',
      },
    },
    lastChecked: 'Last checked: {{time}}',
    steps: {
      debited: 'Taken from your wallet',
      sent: 'Sent to the provider',
      awaitingProvider: 'Waiting for the provider',
      requested: 'Request sent',
      awaitingApproval: 'Waiting for approval',
      credited: 'Added to your wallet',
    },
  },
  receipt: {
    title: 'Receipt',
    date: 'Date',
    reference: 'Reference',
    failed: {
      title: 'Payment failed',
      topupTitle: 'Money not added',
      in: 'No money was taken, and your balance is unchanged.',
      out: 'Your {{total}} is back in your wallet.',
    },
    reversed: {
      title: 'Payment reversed',
      in: 'This payment was cancelled, and the money went back to its sender.',
      out: 'This payment was cancelled, and the money is back in your wallet.',
    },
  },
  failureReasons: {
    insufficient_funds: 'The mobile money account doesn’t have enough money.',
    declined: 'The request was declined.',
    payer_timeout: 'The request wasn’t approved in time.',
    account_not_found: 'The provider doesn’t know this number.',
    provider_refused: 'The provider couldn’t complete this payment.',
    cashout_cancelled: 'You cancelled this withdrawal.',
    cashout_expired: 'The withdrawal code wasn’t used within 15\u00a0minutes.',
    cashout_blocked:
      'The agent entered a wrong code 5\u00a0times, so we cancelled the withdrawal.',
  },
  token: {
    single: 'Your token',
    numbered: 'Token {{number}} of {{tokenCount}}',
    enterInOrder: 'Enter every token on your meter, in this order.',
    units: '{{units}}\u00a0kWh · also sent by SMS',
    resend: 'Resend',
    resent: 'We sent the SMS again to {{phone}}.',
  },
};
