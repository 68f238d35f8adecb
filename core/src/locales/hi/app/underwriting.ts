export const underwriting = {};
