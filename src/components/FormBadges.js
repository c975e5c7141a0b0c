import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook } from '../theme';
import { ThemedText } from './ui';

export const describeForm = (form, t) =>
  `${t('team:form')}: ${[...form].map(outcome => t(`team:outcomes.${outcome}.long`)).join(', ')}`;

/** `form` is a string of `W`, `D` and `L`, oldest first. Its parent speaks for it. */
export function FormBadges({ form, size = 16 }) {
  const { t } = useTranslation('team');
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.row, { gap: size / 8 }]}>
      {[...form].map((outcome, index) => (
        <View
          key={index}
          style={[
            styles.badge,
            styles[outcome],
            { width: size, height: size, borderRadius: size / 4 },
          ]}
        >
          <ThemedText
            variant={size > 20 ? 'labelStrong' : 'badge'}
            color="onBrand"
          >
            {t(`outcomes.${outcome}.short`)}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row' },
  badge: { alignItems: 'center', justifyContent: 'center' },
  W: { backgroundColor: colors.win },
  D: { backgroundColor: colors.draw },
  L: { backgroundColor: colors.loss },
}));
