export const football = {
  id: 'football',
  icon: 'soccer',
  usualDurationMinutes: 120,
  alertTypes: ['kickoff', 'goal', 'halftime', 'fulltime'],
  standingsColumns: [
    'played',
    'won',
    'drawn',
    'lost',
    'goalsFor',
    'goalsAgainst',
    'goalDifference',
    'points',
  ],
};
