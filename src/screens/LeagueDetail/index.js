export function LeagueDetailScreen() {
  return null;
}
