export const transfers = { refusals: {}, notices: {} };
