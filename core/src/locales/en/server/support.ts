export const support = { refusals: {}, notices: {} };
