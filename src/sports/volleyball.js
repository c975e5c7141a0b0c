export const volleyball = {
  id: 'volleyball',
  icon: 'volleyball',
  usualDurationMinutes: 120,
  alertTypes: ['kickoff', 'periodEnd', 'fulltime'],
  standingsColumns: [
    'played',
    'won',
    'lost',
    'goalsFor',
    'goalsAgainst',
    'points',
  ],
};
