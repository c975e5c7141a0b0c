export const motorsport = {
  id: 'motorsport',
  icon: 'flag-checkered',
  usualDurationMinutes: 90,
  alertTypes: ['kickoff', 'periodEnd', 'fulltime'],
  standingsColumns: ['won', 'points'],
};
