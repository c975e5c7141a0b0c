import { createSportDefinition } from './definition';

/** Describes a sport that a newer server has added. It assumes nothing about periods or clocks. */
export const unknownSport = createSportDefinition({
  id: 'unknown',
  icon: 'trophy-outline',
  usualDurationMinutes: 120,
  alertTypes: ['kickoff', 'fulltime'],
  standingsColumns: ['played', 'won', 'lost', 'points'],
  formatClock: () => null,
  summarySections: ['keyStats', 'classification'],
  finishedKey: 'ended',
});
