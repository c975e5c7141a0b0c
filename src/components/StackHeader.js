import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { GlyphButton, ThemedText } from './ui';

const LONG_TITLE_LENGTH = 14;

export function BackButton({ color }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <GlyphButton
      icon="arrow-left"
      color={color}
      label={t('back')}
      onPress={() => navigation.goBack()}
    />
  );
}

/** A pushed screen's header; `children` are its actions. */
export function StackHeader({ title, subtitle, children }) {
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.titles}>
        {Boolean(title) && (
          <ThemedText
            variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
            role="heading"
            numberOfLines={2}
          >
            {title}
          </ThemedText>
        )}
        {Boolean(subtitle) && (
          <ThemedText variant="detail" color="textSubdued" numberOfLines={1}>
            {subtitle}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    paddingHorizontal: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  titles: { flex: 1 },
});
