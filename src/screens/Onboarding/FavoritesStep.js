import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { COMPETITIONS_QUERY } from '../../api/catalog';
import { createSuggestedTeamsQuery } from '../../api/search';
import { CompetitionLogo } from '../../components/CompetitionLogo';
import { FavoriteStar } from '../../components/FavoriteStar';
import { QueryFallback } from '../../components/QueryFallback';
import { SportChips } from '../../components/SportChips';
import { TeamCrest } from '../../components/TeamCrest';
import {
  ChipBar,
  MenuRow,
  MessageView,
  PanelSlice,
  RowPlaceholders,
  SearchField,
  ListHeading,
} from '../../components/ui';
import { getSportName } from '../../sports';
import {
  selectCompetitions,
  selectTeams,
} from '../../store/entities/selectors';
import { useQuery } from '../../store/queries/useQuery';
import { selectOrderedSports } from '../../store/records/selectors';
import { toggleFavorite } from '../../store/records/toggleFavorite';
import { useSearch } from '../../store/search/useSearch';
import { GUTTER, spacing } from '../../theme';
import { getLocalName, getTeamName } from '../../utils/names';
import { OnboardingPage } from './OnboardingPage';

const SUGGESTED_TEAM_COUNT = 6;
const SUGGESTED_COMPETITION_COUNT = 4;

function TargetSection({ targetType, targets }) {
  const { t } = useTranslation('favorites');
  const dispatch = useDispatch();
  if (targets.length === 0) {
    return null;
  }
  const isTeam = targetType === 'team';
  const rows = targets.map((target, index) => {
    const name = isTeam ? getTeamName(target, t) : getLocalName(target, t);
    return (
      <PanelSlice
        key={target.id}
        isFirst={index === 0}
        isLast={index === targets.length - 1}
      >
        <MenuRow
          title={name}
          subtitle={getSportName(target.sportId, t)}
          leading={
            isTeam ? (
              <TeamCrest team={target} size={28} />
            ) : (
              <CompetitionLogo competition={target} size={28} />
            )
          }
          trailing={
            <FavoriteStar
              targetType={targetType}
              targetId={target.id}
              name={name}
            />
          }
          onPress={() =>
            dispatch(toggleFavorite({ targetType, targetId: target.id }, name))
          }
        />
      </PanelSlice>
    );
  });
  return (
    <>
      <ListHeading title={t(`titles.${targetType}`)} />
      {rows}
    </>
  );
}

function Suggestions({ sportId }) {
  const teamsQuery = useQuery(createSuggestedTeamsQuery(sportId));
  const competitionsQuery = useQuery(COMPETITIONS_QUERY);
  const teamsById = useSelector(selectTeams);
  const competitionsById = useSelector(selectCompetitions);
  if (!teamsQuery.data) {
    return <QueryFallback query={teamsQuery} placeholderShape="line" />;
  }
  const teams = teamsQuery.data.teamIds.map(id => teamsById[id]);
  const competitions = (competitionsQuery.data?.competitionIds ?? [])
    .map(id => competitionsById[id])
    .filter(competition => competition.sportId === sportId);
  return (
    <>
      <TargetSection
        targetType="team"
        targets={teams.slice(0, SUGGESTED_TEAM_COUNT)}
      />
      <TargetSection
        targetType="competition"
        targets={competitions.slice(0, SUGGESTED_COMPETITION_COUNT)}
      />
    </>
  );
}

function SearchMatches({ teams, competitions, status }) {
  const { t } = useTranslation('onboarding');
  if (teams.length + competitions.length > 0) {
    return (
      <>
        <TargetSection targetType="team" targets={teams} />
        <TargetSection targetType="competition" targets={competitions} />
      </>
    );
  }
  return status === 'loading' ? (
    <RowPlaceholders shape="line" rowCount={3} />
  ) : (
    <MessageView
      icon="magnify"
      title={t('favorites.noResults')}
      hint={t('favorites.noResultsHint')}
    />
  );
}

export function FavoritesStep() {
  const { t } = useTranslation('onboarding');
  const [firstSport] = useSelector(selectOrderedSports);
  const [sportId, setSportId] = useState(firstSport.id);
  const [text, setText] = useState('');
  const search = useSearch(text);
  return (
    <OnboardingPage name="favorites">
      <SearchField
        value={text}
        onChangeText={setText}
        placeholder={t('favorites.searchPlaceholder')}
        style={styles.field}
      />
      {search.status === 'idle' ? (
        <>
          <ChipBar>
            <SportChips selectedSportId={sportId} onSelect={setSportId} />
          </ChipBar>
          <Suggestions sportId={sportId} />
        </>
      ) : (
        <View style={styles.matches}>
          <SearchMatches {...search} />
        </View>
      )}
    </OnboardingPage>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: GUTTER, marginBottom: spacing.xs },
  matches: { flexGrow: 1, paddingTop: spacing.sm },
});
