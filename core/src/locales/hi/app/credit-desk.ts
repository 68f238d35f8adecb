export const creditDesk = {};
