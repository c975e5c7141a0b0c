export function FakeNotifications() {
  return null;
}
