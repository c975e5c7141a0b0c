import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectHasRegistrationFailed } from '../../store/alerts/slice';
import { selectIsOnline } from '../../store/device/slice';
import { createStylesHook, GUTTER, corners, spacing } from '../../theme';
import { Glyph, ThemedText } from '../ui';

/** Says why live alerts do not arrive, or why a change has not reached the server yet. */
export function DeliveryNotice({ limitation }) {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const isOnline = useSelector(selectIsOnline);
  const hasFailed = useSelector(selectHasRegistrationFailed);
  if (!limitation && isOnline && !hasFailed) {
    return null;
  }
  return (
    <View role="status" style={styles.notice}>
      <Glyph
        name={limitation ? 'information-outline' : 'cloud-off-outline'}
        color="textSubdued"
      />
      <ThemedText variant="label" color="textSubdued" style={styles.text}>
        {t(`notice.${limitation ?? (isOnline ? 'failed' : 'offline')}`)}
      </ThemedText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  notice: {
    marginHorizontal: GUTTER,
    marginBottom: spacing.sm,
    padding: spacing.md,
    borderRadius: corners.control,
    backgroundColor: colors.surfaceRaised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
}));
