export const liveDomain = {};
