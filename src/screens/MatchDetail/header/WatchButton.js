import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  Glyph,
  ThemedText,
  Touchable,
} from '../../../components/ui';
import { useWatchLink } from '../../../components/useWatchLink';
import { useChannel } from '../../../store/entities/hooks';
import { createStylesHook, corners, spacing } from '../../../theme';
import { isHttpsUrl } from '../../../utils/links';

/** Only a confirmed channel with a link gets the accent button. An unconfirmed one is dashed. */
export function WatchButton({ event }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const broadcast =
    event.broadcasts.find(item => isHttpsUrl(item.watchUrl)) ??
    event.broadcasts[0];
  const channel = useChannel(broadcast?.channelId);
  const openLink = useWatchLink(broadcast?.watchUrl);
  if (!broadcast && !event.hasNoBroadcast) {
    return null;
  }
  if (openLink && broadcast.isConfirmed) {
    return (
      <ActionButton
        role="link"
        icon="play"
        title={t('match:watch', { channel: channel.name })}
        onPress={openLink}
      />
    );
  }

  const isUnconfirmed = broadcast?.isConfirmed === false;
  const Container = openLink ? Touchable : View;
  const inertIcon = broadcast ? 'television' : 'television-off';
  return (
    <Container
      accessible
      {...(openLink && { role: 'link', onPress: openLink })}
      style={[styles.box, isUnconfirmed ? styles.unconfirmed : styles.inert]}
    >
      <Glyph name={openLink ? 'play' : inertIcon} />
      <ThemedText variant="labelStrong" align="center" style={styles.text}>
        {channel?.name ?? t('broadcast.none')}
        {isUnconfirmed && ` · ${t('broadcast.unconfirmed')}`}
      </ThemedText>
    </Container>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    minHeight: 48,
    padding: spacing.sm,
    borderRadius: corners.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  inert: { backgroundColor: colors.surfaceRaised },
  unconfirmed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSubdued,
  },
  text: { flexShrink: 1 },
}));
