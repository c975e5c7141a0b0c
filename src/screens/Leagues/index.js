import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { COMPETITIONS_QUERY } from '../../api/catalog';
import { AdSlot } from '../../components/AdSlot';
import { CompetitionLink } from '../../components/CompetitionLink';
import { CountryFlag } from '../../components/CountryFlag';
import { QueryBanner } from '../../components/QueryBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SportChips } from '../../components/SportChips';
import { TabHeader } from '../../components/TabHeader';
import {
  ChipBar,
  Glyph,
  MessageView,
  PanelSlice,
  ListHeading,
} from '../../components/ui';
import { selectCompetitions } from '../../store/entities/selectors';
import { useQuery } from '../../store/queries/useQuery';
import {
  selectFavoriteIds,
  selectOrderedSports,
  selectSettings,
} from '../../store/records/selectors';
import { getCountryName } from '../../utils/countries';
import { buildLeagueItems } from './buildLeagueItems';

function LeagueItem({ item }) {
  const { t } = useTranslation('leagues');
  if (item.type === 'favorites') {
    return (
      <ListHeading
        leading={<Glyph name="star" color="favorite" />}
        title={t('favorites')}
      />
    );
  }
  if (item.type === 'country') {
    return (
      <ListHeading
        leading={<CountryFlag countryCode={item.country} />}
        title={getCountryName(item.country, t) ?? item.country}
      />
    );
  }
  return (
    <PanelSlice isFirst={item.isFirst} isLast={item.isLast}>
      <CompetitionLink
        competition={item.competition}
        subtitle={
          item.showsCountry
            ? getCountryName(item.competition.country, t)
            : undefined
        }
      />
    </PanelSlice>
  );
}

const renderItem = ({ item }) => <LeagueItem item={item} />;

export function LeaguesScreen() {
  const { t } = useTranslation('leagues');
  const { defaultSportId } = useSelector(selectSettings);
  const [firstSport] = useSelector(selectOrderedSports);
  const [chosenSportId, setChosenSportId] = useState(null);
  const sportId = chosenSportId ?? defaultSportId ?? firstSport.id;
  const query = useQuery(COMPETITIONS_QUERY);
  const competitionsById = useSelector(selectCompetitions);
  const favoriteIds = useSelector(selectFavoriteIds);
  const competitions = (query.data?.competitionIds ?? []).map(
    id => competitionsById[id],
  );

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Leagues')} />
      <QueryBanner query={query} />
      <ChipBar>
        <SportChips selectedSportId={sportId} onSelect={setChosenSportId} />
      </ChipBar>
      <QueryList
        key={sportId}
        query={query}
        items={buildLeagueItems(competitions, sportId, favoriteIds.competition)}
        renderItem={renderItem}
        placeholderShape="line"
        emptyState={
          <MessageView
            icon="trophy-outline"
            title={t('empty')}
            hint={t('emptyHint')}
          />
        }
        ListFooterComponent={AdSlot}
      />
    </Screen>
  );
}
