export function MatchDetailScreen() {
  return null;
}
