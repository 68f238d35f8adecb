export const insurance = { refusals: {}, notices: {} };
