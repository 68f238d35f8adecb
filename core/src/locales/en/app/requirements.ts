export const requirements = {};
