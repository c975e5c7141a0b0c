export const plusDomain = {};
