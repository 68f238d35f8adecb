export const insurance = {};
