export const transfers = {
  refusals: {
    utr_already_used: 'That UTR belongs to another transfer. Check it against the bank’s receipt.',
    transfer_not_awaited: 'This payment is no longer waiting for a bank transfer.',
    transfer_already_reported:
      'You have given a UTR for this payment, so our finance team must confirm or reject it.',
    transfer_held: 'Payouts to this business are on hold.',
    transfer_not_exported: 'Put this in a bank file first.',
    nothing_to_export: 'No payout or refund is waiting for a bank file.',
  },
  notices: {
    wrong_amount_returned:
      '{{arrived, rupees}} arrived, but {{due, rupees}} was due. We are returning it. Please pay the exact amount.',
  },
  events: {
    transfer_confirmed: 'Bank transfer of {{amount, rupees}} confirmed, dated {{value_date, day}}',
    transfer_returned: 'Wrong amount of {{amount, rupees}} returned',
    transfer_rejected: 'Bank transfer of {{amount, rupees}} marked as failed',
    bank_file_made: 'Bank file made for {{total, rupees}}',
  },
};
