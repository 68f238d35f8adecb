export const sheets = { refusals: {}, notices: {} };
