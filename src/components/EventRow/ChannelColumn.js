import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, spacing } from '../../theme';
import { ChannelChip } from '../ChannelChip';
import { ThemedText } from '../ui';

/** The first channel and "+n". An event that is over keeps the column, so that scores align. */
export function ChannelColumn({ event, isWatchable }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [firstBroadcast, ...otherBroadcasts] = isWatchable
    ? event.broadcasts
    : [];
  return (
    <View style={styles.column}>
      {firstBroadcast && <ChannelChip broadcast={firstBroadcast} />}
      {otherBroadcasts.length > 0 && (
        <ThemedText
          variant="tabLabel"
          color="textSubdued"
        >{`+${otherBroadcasts.length}`}</ThemedText>
      )}
      {isWatchable && event.hasNoBroadcast && (
        <ThemedText variant="tabLabel" color="textSubdued" align="center">
          {t('broadcast.none')}
        </ThemedText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  column: {
    width: 94,
    marginVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderColor: colors.border,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
