export const searchDomain = {};
