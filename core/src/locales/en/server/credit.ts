export const credit = { refusals: {}, notices: {} };
