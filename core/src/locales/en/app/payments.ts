export const payments = {
  title: 'Payment',
  pay: 'Pay',
  retry: 'Retry payment',
  toPay: 'Amount to pay',
  how: 'How will you pay?',
  inFull: 'Pay in full',
  inFullHint: 'From your bank account',
  payAmount: 'Pay {{total, rupees}}',
  retryAmount: 'Retry {{total, rupees}}',
  paid: '{{total, rupees}} paid.',
  failed: 'The payment failed',
  failedHint: 'Nothing was taken, and your order is still confirmed. Try again.',
};
