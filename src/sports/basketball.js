export const basketball = {
  id: 'basketball',
  icon: 'basketball',
  usualDurationMinutes: 120,
  alertTypes: ['kickoff', 'periodEnd', 'fulltime'],
  standingsColumns: [
    'played',
    'won',
    'lost',
    'goalsFor',
    'goalsAgainst',
    'goalDifference',
    'points',
  ],
};
