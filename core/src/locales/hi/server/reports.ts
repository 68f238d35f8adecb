export const reports = { refusals: {}, notices: {} };
