export const tennis = {
  id: 'tennis',
  icon: 'tennis',
  usualDurationMinutes: 150,
  alertTypes: ['kickoff', 'periodEnd', 'fulltime'],
  standingsColumns: ['played', 'won', 'lost', 'points'],
};
