import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useChannel } from '../store/entities/hooks';
import {
  createStylesHook,
  getReadableColor,
  MIN_TOUCH_SIZE,
  corners,
  useAppTheme,
} from '../theme';
import { Glyph, ThemedText, Touchable } from './ui';
import { UploadedImage } from './UploadedImage';
import { useWatchLink } from './useWatchLink';

const CHIP_HEIGHT = 24;
const HIT_SLOP = (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2;

/** A play glyph means that the chip opens a link; a dashed outline means unconfirmed. */
export function ChannelChip({ broadcast }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const channel = useChannel(broadcast.channelId);
  const openLink = useWatchLink(broadcast.watchUrl);
  const { isConfirmed } = broadcast;

  const color = isConfirmed
    ? getReadableColor(channel.color)
    : colors.textSubdued;
  const style = [
    styles.chip,
    isConfirmed ? { backgroundColor: channel.color } : styles.unconfirmed,
  ];
  const name = openLink
    ? t('broadcast.watch', { channel: channel.name })
    : channel.name;
  const label = isConfirmed ? name : `${name}, ${t('broadcast.unconfirmed')}`;
  const content = (
    <>
      {openLink && (
        <Glyph name="play" size={13} color={color} style={styles.playGlyph} />
      )}
      <UploadedImage path={channel.logoUrl} width={48} height={16}>
        <ThemedText
          variant="badge"
          numberOfLines={1}
          style={[styles.name, { color }]}
        >
          {channel.shortName}
        </ThemedText>
      </UploadedImage>
    </>
  );
  return openLink ? (
    <Touchable
      role="link"
      label={label}
      hitSlop={{ top: HIT_SLOP, bottom: HIT_SLOP, left: 3, right: 3 }}
      onPress={openLink}
      style={style}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  chip: {
    maxWidth: '100%',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 7,
    borderRadius: corners.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  unconfirmed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSubdued,
  },
  playGlyph: { marginLeft: -3, marginRight: 1 },
  name: { flexShrink: 1 },
}));
