export const accounts = { refusals: {}, notices: {} };
