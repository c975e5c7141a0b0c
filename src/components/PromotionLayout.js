import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, GUTTER, corners, spacing } from '../theme';
import { PitchBackdrop } from './PitchBackdrop';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';
import { Glyph, ThemedText } from './ui';

function Benefit({ icon, title, hint }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.benefit}>
      <View style={styles.benefitIcon}>
        <Glyph name={icon} color="accent" />
      </View>
      <View style={styles.benefitTexts}>
        <ThemedText>{title}</ThemedText>
        {Boolean(hint) && (
          <ThemedText variant="detail" color="textSubdued">
            {hint}
          </ThemedText>
        )}
      </View>
    </View>
  );
}

/**
 * A screen that presents an offer: `artwork` on a pitch, a title and `benefits`, each
 * `{ icon, title, hint? }`. These scroll, while `children`, the actions, stay at the bottom.
 */
export function PromotionLayout({
  headerTitle,
  artwork,
  title,
  benefits,
  children,
}) {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.md);
  return (
    <Screen>
      <StackHeader title={headerTitle} />
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <PitchBackdrop hasMarkings />
          {artwork}
        </View>
        <ThemedText variant="screenTitle" role="heading">
          {title}
        </ThemedText>
        {benefits.map(benefit => (
          <Benefit key={benefit.icon} {...benefit} />
        ))}
      </ScrollView>
      <View style={[styles.actions, { paddingBottom }]}>{children}</View>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  content: {
    flexGrow: 1,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.lg,
    gap: spacing.lg,
  },
  hero: {
    flexGrow: 1,
    maxHeight: 400,
    padding: spacing.lg,
    borderRadius: corners.sheet,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitIcon: {
    width: 40,
    height: 40,
    borderRadius: corners.control,
    backgroundColor: colors.accentTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
  benefitTexts: { flex: 1, gap: 2 },
  actions: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    gap: spacing.sm,
  },
}));
