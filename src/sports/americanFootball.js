export const americanFootball = {
  id: 'american_football',
  icon: 'football',
  usualDurationMinutes: 200,
  alertTypes: ['kickoff', 'goal', 'halftime', 'fulltime'],
  standingsColumns: ['won', 'lost', 'drawn', 'goalsFor', 'goalsAgainst'],
};
