export const lots = {
  refusals: {
    stock_ran_short: 'Only {{available, number}} quintals of this lot remain.',
    lot_already_listed:
      'Your earlier try went through, and that lot is in My Lots. Send this again only if it is another lot.',
    lot_off_market: 'This lot is no longer on sale.',
    lot_is_own: 'This lot belongs to a business related to yours, so you cannot buy it.',
    lot_stock_moved:
      'The stock has changed since you opened this lot: it is now {{available, number}} quintals. Check it and save again.',
    lot_commodity_locked: 'This lot has been quoted, so its commodity cannot change. List a new lot instead.',
    lot_below_bulk: 'A lot needs {{min, number}} quintals to go on the Market. Top it up first.',
    lot_has_enough_proofs: 'A lot can have {{max}} proofs. Remove one first.',
    import_has_errors: 'Nothing was listed. Row {{row}}: {{problem}}',
  },
  notices: {
    proof_approved: 'A proof on lot {{lot}} was approved. Buyers can now see it.',
    proof_rejected: 'A proof on lot {{lot}} was rejected. See why, and replace it.',
    stock_check: 'Is lot {{lot}} still in stock? Confirm it, so that buyers know.',
    stock_checks: 'Are {{lots}} of your lots still in stock? Confirm them in My Lots, so that buyers know.',
  },
  events: {
    proof_approved: 'Approved a proof on lot {{lot}}',
    proof_rejected: 'Rejected a proof on lot {{lot}}',
    margin_set: 'Set the standing margin on {{commodity_id, commodity}} to {{margin_pct, percent}}',
  },
  template: { quantity: 'Quantity (quintals)', price: 'Price (₹ per quintal)' },
};
