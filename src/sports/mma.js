export const mma = {
  id: 'mma',
  icon: 'karate',
  usualDurationMinutes: 60,
  alertTypes: ['kickoff', 'periodEnd', 'fulltime'],
  standingsColumns: ['won', 'lost', 'drawn'],
};
