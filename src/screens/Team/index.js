import { useTranslation } from 'react-i18next';
import { createTeamQuery } from '../../api/leagues';
import { AdSlot } from '../../components/AdSlot';
import { AlertBell } from '../../components/AlertBell';
import { FavoriteStar } from '../../components/FavoriteStar';
import { QueryBanner } from '../../components/QueryBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useTeam } from '../../store/entities/hooks';
import { useQuery } from '../../store/queries/useQuery';
import { getTeamName } from '../../utils/names';
import { buildTeamItems } from './buildTeamItems';
import { TeamBanner } from './TeamBanner';
import { TeamItem } from './TeamItem';

/** A club, a national team or an athlete. */
export function TeamScreen({ route }) {
  const { t } = useTranslation();
  const { teamId } = route.params;
  const query = useQuery(createTeamQuery(teamId));
  const team = useTeam(teamId);
  const detail = query.data;
  return (
    <Screen>
      <StackHeader title={team && getTeamName(team, t, { isShort: true })}>
        {team && (
          <>
            <AlertBell scope="team" targetId={teamId} />
            <FavoriteStar
              targetType="team"
              targetId={teamId}
              name={getTeamName(team, t)}
            />
          </>
        )}
      </StackHeader>
      <QueryBanner query={query} />
      <QueryList
        query={query}
        items={detail ? buildTeamItems(detail) : []}
        renderItem={({ item }) => (
          <TeamItem item={item} team={team} detail={detail} />
        )}
        ListHeaderComponent={
          detail && <TeamBanner team={team} form={detail.form} />
        }
        ListFooterComponent={AdSlot}
      />
    </Screen>
  );
}
