export const insurance = {
  title: 'Trade insurance',
  indicative:
    'These premiums are indicative, and are paid to the insurer. Nothing is insured until a policy number shows here.',
  kinds: { shipment: 'Shipment', goods: 'Goods', finance: 'Financed amount' },
  statuses: { requested: 'Not covered yet', covered: 'Covered', declined: 'Declined' },
  insured: 'Sum insured',
  premium: 'Premium',
  indicativePremium: 'Indicative premium, {{rate, percent}}',
  insurer: 'Insurer',
  policyNumber: 'Policy number',
  request: 'Request cover',
  requestHint:
    'We will ask an insurer to cover {{amount, rupees}}, for about {{premium, rupees}}. You are not covered until it agrees.',
  desk: { stage: 'Stage', record: 'Record the policy' },
};
