export const documents = { refusals: {}, notices: {} };
