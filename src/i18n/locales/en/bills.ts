export const bills = {
  meterNumber: 'Meter number',
  meterHint: 'Usually 11 digits. You’ll see the owner’s name before you pay.',
  meterRequired: 'Enter the meter number.',
  smsPhone: 'Send the token to (optional)',
  smsPhoneHint: 'Leave this empty to get the SMS on your own number.',
};
