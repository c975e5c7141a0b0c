export function createKeychain() {
  return {};
}
