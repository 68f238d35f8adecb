export const trade = { refusals: {}, notices: {} };
