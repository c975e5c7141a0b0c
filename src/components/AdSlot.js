import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsPlusActive } from '../store/plus/slice';
import { createStylesHook, corners, spacing } from '../theme';
import { PitchBackdrop } from './PitchBackdrop';
import { Glyph, Panel, ThemedText, Touchable } from './ui';

const HOUSE_ADS = [
  { id: 'plus', icon: 'lightning-bolt', routeName: 'Plus' },
  { id: 'guide', icon: 'television-play', routeName: 'TvGuide' },
  { id: 'leagues', icon: 'trophy', routeName: 'Leagues' },
];

/**
 * A house ad, or nothing with Plus. A list's footer promotes Plus; the slots inside a list pass
 * their `adIndex` to rotate through the others.
 */
export function AdSlot({ adIndex = 0 }) {
  const { t } = useTranslation('plus');
  const styles = useStyles();
  const navigation = useNavigation();
  if (useSelector(selectIsPlusActive)) {
    return null;
  }
  const { id, icon, routeName } = HOUSE_ADS[adIndex % HOUSE_ADS.length];
  const [label, title, action] = [
    t('ads.label'),
    t(`ads.${id}.title`),
    t(`ads.${id}.action`),
  ];
  return (
    <Panel testID="ad">
      <PitchBackdrop />
      <Touchable
        label={`${label}: ${title}, ${action}`}
        onPress={() => navigation.navigate(routeName)}
        style={styles.content}
      >
        <View style={styles.icon}>
          <Glyph name={icon} size={26} color="accentForeground" />
        </View>
        <View style={styles.texts}>
          <ThemedText variant="heading">{title}</ThemedText>
          <ThemedText variant="label" color="accent">
            {action}
          </ThemedText>
        </View>
        <ThemedText variant="badge" style={styles.label}>
          {label}
        </ThemedText>
      </Touchable>
    </Panel>
  );
}

const useStyles = createStylesHook(colors => ({
  content: {
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  icon: {
    width: 48,
    height: 48,
    borderRadius: corners.control,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  texts: { flex: 1, gap: 2 },
  label: {
    alignSelf: 'flex-start',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: corners.chip,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
