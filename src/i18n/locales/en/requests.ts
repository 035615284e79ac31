export const requests = {
  title: 'Requests',
  roles: {
    payer: 'Received',
    requester: 'Sent',
  },
  pendingCount_one: '{{count}} request to approve',
  pendingCount_other: '{{count}} requests to approve',
  empty: {
    payer:
      'No one has asked you for money. Requests from people and shops appear here.',
    requester: 'You haven’t asked anyone for money yet.',
  },
  merchant: 'Merchant',
  status: {
    pending: 'Pending',
    approved: 'Paid',
    declined: 'Declined',
    cancelled: 'Cancelled',
    expired: 'Expired',
  },
  expiresAt: 'Expires {{date}}',
  expiredAt: 'Expired {{date}}',
  createdAt: 'Requested {{date}}',
  approve: 'Approve',
  decline: 'Decline',
  declineTitle: 'Why are you declining?',
  declineHint: '{{name}} will see your answer.',
  declineAnswer: 'Answer: {{reason}}',
  declineReasons: {
    unknown_requester: 'I don’t know who this is',
    wrong_amount: 'The amount is wrong',
    already_paid: 'I already paid',
    cannot_pay_now: 'I can’t pay right now',
    not_owed: 'I don’t owe this',
  },
  cancel: 'Cancel request',
  create: {
    title: 'Request money',
    action: 'Request money',
    phoneHint:
      'Anyone with an Agaseke wallet. They have 3\u00a0days to answer.',
    reason: 'Reason',
    reasonPlaceholder: 'Lunch, rent, transport…',
    submit: 'Send request',
    sent: 'Request sent to {{name}}. We’ll tell you when they answer.',
  },
};
