import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectToday } from '../store/device/slice';
import { createStylesHook, GUTTER, MIN_TOUCH_SIZE, spacing } from '../theme';
import { formatDate, formatTimeOfDay, toDateKey } from '../utils/dates';
import { Glyph, ThemedText, Touchable, useLiveRegion } from './ui';

function formatLastUpdated(fetchedAt, today, t) {
  const date =
    toDateKey(fetchedAt) === today
      ? ''
      : `${formatDate(fetchedAt, 'dayMonth', t)} `;
  return t('query.lastUpdated', { time: date + formatTimeOfDay(fetchedAt) });
}

/** The bar above rows that are not current. `query` is the result of `useQuery`. */
export function QueryBanner({ query }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useSelector(selectToday);
  useLiveRegion(
    { offline: t('query.offline'), failed: t('query.unavailable') }[
      query.status
    ],
  );
  if (!query.data || query.status === 'ready') {
    return null;
  }
  const lastUpdated = formatLastUpdated(query.fetchedAt, today, t);
  if (query.status === 'offline') {
    return (
      <View aria-live="polite" style={styles.bar}>
        <Glyph name="cloud-off-outline" size={16} color="textSubdued" />
        <ThemedText
          variant="detail"
          color="textSubdued"
          style={styles.text}
        >{`${t('query.offline')} · ${lastUpdated}`}</ThemedText>
      </View>
    );
  }
  return (
    <Touchable
      aria-live="polite"
      onPress={query.refresh}
      style={[styles.bar, styles.retryBar]}
    >
      <Glyph name="refresh" color="danger" />
      <View style={styles.text}>
        <ThemedText variant="label">{t('query.unavailable')}</ThemedText>
        <ThemedText variant="detail" color="textSubdued">
          {lastUpdated}
        </ThemedText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    marginBottom: spacing.sm,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    backgroundColor: colors.surfaceRaised,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  retryBar: { minHeight: MIN_TOUCH_SIZE },
  text: { flexShrink: 1 },
}));
