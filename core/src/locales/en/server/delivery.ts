export const delivery = { refusals: {}, notices: {} };
