export const lots = { refusals: {}, notices: {} };
