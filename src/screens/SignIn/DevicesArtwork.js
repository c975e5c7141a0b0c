import times from 'lodash/times';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { TeamCrest } from '../../components/TeamCrest';
import { Glyph } from '../../components/ui';
import { selectFavoriteTargets } from '../../store/records/selectors';
import { createStylesHook, corners, spacing } from '../../theme';

const ROW_COUNT = 3;

function Phone({ style }) {
  const styles = useStyles();
  const { teams } = useSelector(selectFavoriteTargets);
  return (
    <View style={[styles.phone, style]}>
      <View style={styles.speaker} />
      {times(ROW_COUNT, index => (
        <View key={index} style={styles.row}>
          {teams[index] ? (
            <TeamCrest team={teams[index]} size={18} />
          ) : (
            <Glyph name="star" size={18} color="favorite" />
          )}
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
}

/** Two phones that show the same favourites, with the user's own crests where there are any. */
export function DevicesArtwork() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.artwork}>
      <Phone style={styles.leftPhone} />
      <View style={styles.badge}>
        <Glyph name="sync" size={28} color="accentForeground" />
      </View>
      <Phone style={styles.rightPhone} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  artwork: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  phone: {
    width: 76,
    height: 124,
    padding: spacing.sm,
    borderRadius: corners.panel,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
    gap: spacing.sm,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  leftPhone: { transform: [{ rotate: '-6deg' }] },
  rightPhone: { transform: [{ rotate: '6deg' }] },
  speaker: {
    alignSelf: 'center',
    width: 20,
    height: 4,
    marginBottom: spacing.xs,
    borderRadius: corners.pill,
    backgroundColor: colors.borderStrong,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  line: {
    flex: 1,
    height: 6,
    borderRadius: corners.pill,
    backgroundColor: colors.borderStrong,
  },
  badge: {
    width: 52,
    height: 52,
    borderRadius: corners.pill,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
