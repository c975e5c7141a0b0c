export const accountDomain = {};
