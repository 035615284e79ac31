export const support = {
  title: 'Contact us',
  action: 'Contact us',
  section: 'Notifications and help',
  listTitle: 'Your messages',
  empty: 'Write to us, and the answer will appear here.',
  write: 'Write a message',
  getHelp: 'Get help with this payment',
  payment: 'Payment',
  paymentSubject: 'Payment {{reference}}',
  openReceipt: 'See the payment',
  thread: 'Conversation',
  number: 'No. {{number}}',
  reply: 'Your reply',
  authors: {
    customer: 'You',
    support: 'Agaseke support',
  },
  statuses: {
    open: 'Open',
    answered: 'Answered',
    closed: 'Closed',
  },
  statusNotes: {
    open: 'We have your message. We’ll notify you when we answer.',
    closed: 'This conversation is closed. A reply opens it again.',
  },
  form: {
    title: 'New message',
    subject: 'Subject',
    body: 'Message',
    bodyPlaceholder: 'Tell us what happened. Never write your PIN.',
    send: 'Send message',
    missing: {
      subject: 'Enter a subject.',
      body: 'Enter your message.',
    },
  },
  attachments: {
    add: 'Attach a file',
    remove: 'Remove {{name}}',
    hint: 'Up to {{maxCount}} pictures or PDF files, {{maxMegabytes}}\u00a0MB each.',
    discardWarning:
      'Your text is kept, but you’ll need to attach your files again.',
    pickerFailed: 'We couldn’t open that file. Please choose another.',
  },
};
