/** The football pitch looks the same in both themes. */
export const pitchColors = {
  grass: '#0F3524',
  stripe: '#113C29',
  line: '#FFFFFF26',
  playerOutline: '#FFFFFF80',
};
