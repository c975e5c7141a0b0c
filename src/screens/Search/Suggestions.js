import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { createSuggestedTeamsQuery } from '../../api/search';
import {
  GlyphButton,
  MenuRow,
  MessageView,
  ThemedText,
  Touchable,
} from '../../components/ui';
import { selectTeams } from '../../store/entities/selectors';
import { useQuery } from '../../store/queries/useQuery';
import {
  searchesReplaced,
  searchRemoved,
  selectRecentSearches,
} from '../../store/search/slice';
import { toastShown } from '../../store/toast/slice';
import { spacing } from '../../theme';
import { ResultSection, TeamLink } from './ResultSection';

const POPULAR_TEAM_COUNT = 8;

/** What the screen shows before a search: the recent searches and popular teams. */
export function Suggestions({ onSelectText }) {
  const { t } = useTranslation('search');
  const dispatch = useDispatch();
  const searches = useSelector(selectRecentSearches);
  const teams = useSelector(selectTeams);
  const teamIds = useQuery(createSuggestedTeamsQuery()).data?.teamIds ?? [];

  const clearSearches = () => {
    dispatch(searchesReplaced([]));
    dispatch(
      toastShown({
        messageKey: 'search:recentCleared',
        onUndo: () => dispatch(searchesReplaced(searches)),
      }),
    );
  };

  if (searches.length === 0 && teamIds.length === 0) {
    return (
      <MessageView icon="magnify" title={t('prompt')} hint={t('promptHint')} />
    );
  }
  return (
    <>
      <ResultSection
        title={t('recent')}
        trailing={
          <Touchable hitSlop={spacing.lg} onPress={clearSearches}>
            <ThemedText variant="label" color="accent">
              {t('common:clear')}
            </ThemedText>
          </Touchable>
        }
        items={searches}
        renderItem={text => (
          <MenuRow
            icon="history"
            title={text}
            onPress={() => onSelectText(text)}
            trailing={
              <GlyphButton
                icon="close"
                size={18}
                color="textSubdued"
                label={t('removeRecent', { text })}
                onPress={() => dispatch(searchRemoved(text))}
              />
            }
          />
        )}
      />
      <ResultSection
        title={t('popular')}
        items={teamIds.slice(0, POPULAR_TEAM_COUNT).map(id => teams[id])}
        renderItem={team => <TeamLink team={team} onOpen={Keyboard.dismiss} />}
      />
    </>
  );
}
