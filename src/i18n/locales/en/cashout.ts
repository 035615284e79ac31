export const cashout = {
  agentHint: 'Ask the agent for their 6-digit code.',
  overview:
    'You’ll get a withdrawal code for this agent, valid for 15\u00a0minutes. If you don’t use it, the amount and the fee come back.',
  unavailable: {
    title: 'Cash-out is unavailable',
    message:
      'No agent is active right now. You can still send money to mobile money or a bank.',
  },
  showCode: 'Show my code',
  codeTitle: 'Withdrawal code',
  expiresIn: 'Expires in {{time}}',
  instruction: 'Give the agent this code and your number, {{phone}}.',
  cashAmount: 'Cash to receive',
  warning:
    'Give the code only at the counter, never by phone or SMS. The fee is paid: give the agent nothing more.',
  expired: 'The code has expired',
  expiredMessage:
    'If the agent didn’t use it, the amount and the fee return to your wallet.',
  retry: 'Get a new code',
  expiredTitle: 'Withdrawal expired',
  refundedTitle: 'Withdrawal cancelled',
  cancel: {
    title: 'Cancel this withdrawal?',
    message: 'The code stops working, and {{total}} returns to your wallet.',
    action: 'Cancel withdrawal',
    keep: 'Keep the code',
  },
};
