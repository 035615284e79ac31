export const crash = {
  title: 'Something went wrong',
  message:
    'Agaseke couldn’t show this screen. The money in your wallet is safe.',
  checkHistory:
    'If you were making a payment, check History before you pay again.',
  unresolvedPayment:
    'Your last payment may have gone through. Don’t pay again until you’ve checked it.',
  restart: 'Reopen Agaseke',
  checkPayment: 'Check my payment',
};
