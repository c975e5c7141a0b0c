/** React Native's `URL` class is an approximation, so the scheme is checked explicitly. */
export const isHttpsUrl = url =>
  /^https:\/\/[^\s/@\\]+([/?#]\S*)?$/.test(url ?? '');
