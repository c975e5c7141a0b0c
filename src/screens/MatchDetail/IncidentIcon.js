import { View } from 'react-native';
import { Glyph } from '../../components/ui';
import { useAppTheme } from '../../theme';

const CARD_COLORS = { card_yellow: 'yellowCard', card_red: 'redCard' };
const GLYPHS = {
  own_goal: { color: 'danger' },
  sub: { name: 'swap-vertical', color: 'accent' },
  shootout_goal: { name: 'check-circle', color: 'accent' },
  shootout_miss: { name: 'close-circle', color: 'danger' },
};
const CANCELLED_GLYPH = { name: 'cancel', color: 'textSubdued' };

/** A card, a substitution's arrows, or the sport's ball for a goal. */
export function IncidentIcon({ incident, sport, size = 20 }) {
  const { colors } = useAppTheme();
  if (incident.type in CARD_COLORS && !incident.isCancelled) {
    const backgroundColor = colors[CARD_COLORS[incident.type]];
    return (
      <View
        style={{
          width: size * 0.6,
          height: size * 0.8,
          borderRadius: size / 8,
          backgroundColor,
        }}
      />
    );
  }
  return (
    <Glyph
      name={sport.goalIcon}
      size={size}
      {...(incident.isCancelled ? CANCELLED_GLYPH : GLYPHS[incident.type])}
    />
  );
}
