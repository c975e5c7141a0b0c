import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsDemo } from '../store/queries/serverInfo';
import { createStylesHook, GUTTER, corners, spacing } from '../theme';
import { GlyphButton, ThemedText } from './ui';
import { Wordmark } from './Wordmark';

/** A tab's header: `title` or else the wordmark, then `children` as actions, then search. */
export function TabHeader({ title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const isDemo = useSelector(selectIsDemo);
  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        {title ? (
          <ThemedText
            variant="screenTitle"
            role="heading"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </ThemedText>
        ) : (
          <Wordmark />
        )}
        {isDemo && (
          <ThemedText
            variant="badge"
            color="textSubdued"
            style={styles.demoLabel}
          >
            {t('demo')}
          </ThemedText>
        )}
      </View>
      {children}
      <GlyphButton
        icon="magnify"
        size={26}
        label={t('search')}
        onPress={() => navigation.navigate('Search')}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    minHeight: 56,
    paddingLeft: GUTTER,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
  titleRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
  demoLabel: {
    marginTop: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: corners.chip,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
}));
