export const payouts = { refusals: {}, notices: {} };
