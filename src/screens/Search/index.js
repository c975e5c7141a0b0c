import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { Screen } from '../../components/Screen';
import { BackButton } from '../../components/StackHeader';
import { ActionButton, SearchField, ThemedText } from '../../components/ui';
import { searchSaved } from '../../store/search/slice';
import { useSearch } from '../../store/search/useSearch';
import { createStylesHook, GUTTER, spacing } from '../../theme';
import { Results } from './Results';
import { Suggestions } from './Suggestions';

export function SearchScreen() {
  const { t } = useTranslation('search');
  const dispatch = useDispatch();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const search = useSearch(text);

  const finishSearch = () => {
    Keyboard.dismiss();
    if (search.status !== 'idle') {
      dispatch(searchSaved(text));
    }
  };

  return (
    <Screen>
      <View style={styles.header}>
        <BackButton />
        <SearchField
          autoFocus
          value={text}
          placeholder={t('placeholder')}
          onChangeText={setText}
          onSubmitEditing={finishSearch}
          style={styles.fill}
        />
      </View>
      {search.status === 'offline' && (
        <ThemedText
          aria-live="polite"
          variant="detail"
          color="textSubdued"
          align="center"
          style={styles.notice}
        >
          {t('offline')}
        </ThemedText>
      )}
      {search.status === 'failed' && (
        <ActionButton
          kind="secondary"
          icon="refresh"
          title={t('failed')}
          onPress={search.refresh}
          style={styles.retry}
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          {search.status === 'idle' ? (
            <Suggestions onSelectText={setText} />
          ) : (
            <Results search={search} onOpen={finishSearch} />
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    minHeight: 56,
    paddingLeft: 6,
    paddingRight: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  fill: { flex: 1 },
  notice: {
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    backgroundColor: colors.surfaceRaised,
  },
  retry: { marginHorizontal: GUTTER },
  content: { flexGrow: 1, paddingTop: spacing.sm },
}));
