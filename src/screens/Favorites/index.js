import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ScrollViewContainer } from 'react-native-reorderable-list';
import { useSelector } from 'react-redux';
import { createDayEventsQuery } from '../../api/events';
import { AdSlot } from '../../components/AdSlot';
import { QueryBanner } from '../../components/QueryBanner';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { MessageView, ThemedText } from '../../components/ui';
import { useBottomClearance } from '../../navigation/useBottomClearance';
import { selectToday } from '../../store/device/slice';
import { useQuery } from '../../store/queries/useQuery';
import { selectFavoriteTargets } from '../../store/records/selectors';
import { GUTTER, spacing } from '../../theme';
import { FavoriteList } from './FavoriteList';
import { TodayMatches } from './TodayMatches';

export function FavoritesScreen({ navigation }) {
  const { t } = useTranslation('favorites');
  const { teams, competitions } = useSelector(selectFavoriteTargets);
  const today = useSelector(selectToday);
  const hasFavorites = teams.length + competitions.length > 0;
  const query = useQuery(hasFavorites ? createDayEventsQuery(today) : null);
  const paddingBottom = useBottomClearance();
  const openSearch = () => navigation.navigate('Search');

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Favorites')} />
      <QueryBanner query={query} />
      <ScrollViewContainer
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {hasFavorites ? (
          <>
            <TodayMatches query={query} />
            <FavoriteList
              targetType="team"
              targets={teams}
              onAdd={openSearch}
            />
            <FavoriteList
              targetType="competition"
              targets={competitions}
              onAdd={openSearch}
            />
            <ThemedText
              variant="detail"
              color="textSubdued"
              align="center"
              style={styles.hint}
            >
              {t('hint')}
            </ThemedText>
            <AdSlot />
          </>
        ) : (
          <MessageView
            icon="star-outline"
            title={t('empty')}
            hint={t('emptyHint')}
            action={{ title: t('find'), onPress: openSearch }}
          />
        )}
      </ScrollViewContainer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hint: { paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
});
