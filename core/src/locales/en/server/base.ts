export const base = { refusals: {}, notices: {} };
