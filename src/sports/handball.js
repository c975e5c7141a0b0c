export const handball = {
  id: 'handball',
  icon: 'handball',
  usualDurationMinutes: 100,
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
