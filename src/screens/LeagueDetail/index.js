import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createCompetitionQuery } from '../../api/leagues';
import { FavoriteStar } from '../../components/FavoriteStar';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useCompetition } from '../../store/entities/hooks';
import { useQuery } from '../../store/queries/useQuery';
import { getCountryName } from '../../utils/countries';
import { getLocalName } from '../../utils/names';
import { Schedule } from './Fixtures/Schedule';
import { SeasonPicker } from './SeasonPicker';
import { SeasonTabs } from './SeasonTabs';

export function LeagueDetailScreen({ route }) {
  const { t } = useTranslation('leagues');
  const { competitionId } = route.params;
  const [seasonId, setSeasonId] = useState(route.params.seasonId);
  const query = useQuery(createCompetitionQuery(competitionId));
  const competition = useCompetition(competitionId);
  const seasons = query.data?.seasons ?? [];
  const season =
    seasons.find(({ id }) => id === seasonId) ??
    seasons.find(({ isCurrent }) => isCurrent);
  const name = competition && getLocalName(competition, t);

  return (
    <Screen>
      <StackHeader
        title={name}
        subtitle={competition && getCountryName(competition.country, t)}
      >
        {season && (
          <SeasonPicker
            seasons={seasons}
            season={season}
            onSelect={setSeasonId}
          />
        )}
        {competition && (
          <FavoriteStar
            targetType="competition"
            targetId={competitionId}
            name={name}
          />
        )}
      </StackHeader>
      {season ? (
        <SeasonTabs
          competition={competition}
          season={season}
          initialTab={route.params.tab}
        />
      ) : (
        <Schedule query={query} />
      )}
    </Screen>
  );
}
