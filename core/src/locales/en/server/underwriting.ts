export const underwriting = { refusals: {}, notices: {} };
