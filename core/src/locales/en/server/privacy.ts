export const privacy = { refusals: {}, notices: {} };
