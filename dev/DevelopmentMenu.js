export function DevelopmentMenu() {
  return null;
}
