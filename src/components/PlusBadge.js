import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStylesHook, corners, spacing } from '../theme';
import { Glyph, ThemedText } from './ui';

export function PlusBadge() {
  const { t } = useTranslation('plus');
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Glyph name="check-decagram" size={16} color="accentForeground" />
      <ThemedText variant="labelStrong" color="accentForeground">
        {t('active')}
      </ThemedText>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  badge: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: corners.pill,
    backgroundColor: colors.accent,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
}));
