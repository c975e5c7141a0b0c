export const alertsDomain = {};
