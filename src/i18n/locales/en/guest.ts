export const guest = {
  title: 'Buy without account',
  action: 'Buy without account',
  introduction: 'Pay with mobile money. We send you the result by SMS.',
  products: {
    airtime: 'For any number, on both networks',
    electricity: 'A token for your prepaid meter',
  },
  recent: 'Recent on this phone',
  smsPhoneHint: 'Leave this empty to get the SMS on the number that pays.',
  payer: {
    title: 'Who pays?',
    label: 'Mobile money number',
    hint: 'This phone gets a prompt to approve the payment.',
  },
  confirm: {
    prompt:
      'We’ll ask {{payer}} to approve with the mobile money PIN. Nothing is taken before that.',
  },
  progress: {
    payment: 'Mobile money payment',
    collecting: {
      processing:
        'We asked {{payer}} for {{total}}. Approve the prompt with the mobile money PIN within 5\u00a0minutes.',
      delayed:
        'Check {{payer}} for the prompt. If you approved it, don’t pay again: we’ll send the result by SMS.',
    },
    vending: {
      processing:
        'We received your {{total}}. Delivery usually takes a few seconds.',
      delayed:
        'We received your {{total}}. Don’t pay again: we’ll send the result by SMS, and refund you if it fails.',
    },
  },
  confirmationSms: 'We sent a confirmation by SMS to {{payer}}.',
  failed: {
    not_collected: 'No money was taken from {{payer}}.',
    refunding:
      'We’re refunding {{total}} to {{payer}}. You’ll get an SMS when it arrives.',
    refunded: 'We refunded {{total}} to {{payer}}.',
  },
};
