export const syncDomain = {};
