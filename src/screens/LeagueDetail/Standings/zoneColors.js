/** The palette role of each zone. No table has two zones of one colour. */
export const ZONE_COLORS = {
  champions_league: 'accent',
  next_round: 'accent',
  europe: 'info',
  best_thirds: 'info',
  playoff: 'info',
  relegation_playoff: 'favorite',
  relegation: 'danger',
};
