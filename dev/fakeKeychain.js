export function createFakeKeychain() {
  return {};
}
