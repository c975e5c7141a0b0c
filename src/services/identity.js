export function createIdentityService() {
  return {};
}
