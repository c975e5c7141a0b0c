import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemedText } from '../../components/ui';
import { GUTTER, spacing } from '../../theme';

/** `name` is the translation group that has the step's `title` and `hint`. */
export function OnboardingPage({ name, children }) {
  const { t } = useTranslation('onboarding');
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <View style={styles.texts}>
        <ThemedText variant="screenTitle" role="heading">
          {t(`${name}.title`)}
        </ThemedText>
        <ThemedText variant="paragraph" color="textSubdued">
          {t(`${name}.hint`)}
        </ThemedText>
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  texts: { padding: GUTTER, gap: spacing.sm },
});
