export const insurance = {
  refusals: {
    cover_unavailable: 'This order is closed or in dispute, so it cannot be insured.',
    cover_unavailable__unconfirmed: 'You can ask for cover once the order is confirmed.',
    cover_unavailable__unfinanced: 'Only an order paid with working capital has a financed amount.',
    cover_unavailable__dispatched: 'A shipment can be insured only before its first lorry leaves.',
    cover_already_requested: 'You have already asked for this cover.',
  },
  notices: {
    cover_recorded: 'The insurer has issued your policy for order {{order}}.',
    cover_declined: 'The cover that you asked for on order {{order}} was declined.',
  },
  events: { cover_recorded: 'Insurance policy recorded', cover_declined: 'Insurance declined' },
};
