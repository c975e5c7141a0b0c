import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Glyph, ThemedText, Touchable } from '../../components/ui';
import { createStylesHook, corners, spacing, useAppTheme } from '../../theme';

// Apple's button is black on a light background and white on a dark one; Google's is outlined.
const CONTENT_COLORS = { apple: 'background', google: 'text' };

export function ProviderButton({ provider, isBusy, disabled, onPress }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const { colors } = useAppTheme();
  const color = CONTENT_COLORS[provider];
  const title = t('signIn.continueWith', {
    provider: t(`providers.${provider}`),
  });
  return (
    <Touchable
      label={title}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[provider],
        disabled && !isBusy && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Glyph name={provider} color={color} />
      )}
      <ThemedText variant="heading" color={color}>
        {title}
      </ThemedText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: 48,
    borderRadius: corners.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  apple: { backgroundColor: colors.text },
  google: {
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.4 },
}));
