import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AdSlot } from '../../../components/AdSlot';
import { QueryList } from '../../../components/QueryList';
import { ChipBar, FilterChip } from '../../../components/ui';
import { selectEvents } from '../../../store/entities/selectors';
import { queriesInvalidated } from '../../../store/queries/slice';
import { isInPlay } from '../../../utils/eventPhase';
import { getRoundName } from '../../../utils/names';
import { NoMatches } from '../NoMatches';
import { Diagram } from './Diagram';
import { findOpeningColumnIndex, listColumns } from './layout';
import { LegsSheet } from './LegsSheet';

/** With more rounds than this, chips choose the first one shown, which shortens the diagram. */
const MAX_UNFILTERED_COLUMN_COUNT = 3;

/** The server computes the aggregates, so a live leg's new score needs a refetch. */
function useRefetchOnLiveScore(eventIds = []) {
  const dispatch = useDispatch();
  const liveScores = useSelector(state =>
    eventIds
      .map(id => selectEvents(state)[id])
      .filter(isInPlay)
      .map(event => `${event.homeScore}-${event.awayScore}`)
      .join(),
  );
  useEffect(() => {
    if (liveScores) {
      dispatch(queriesInvalidated());
    }
  }, [dispatch, liveScores]);
}

export function Bracket({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosenRound, setChosenRound] = useState(null);
  const [openTieId, setOpenTieId] = useState(null);
  useRefetchOnLiveScore(query.data?.eventIds);
  const ties = query.data?.ties ?? [];
  const columns = listColumns(ties);
  const rounds = columns.map(([tie]) => tie.roundName);
  const hasChips = rounds.length > MAX_UNFILTERED_COLUMN_COUNT;
  const openingIndex = hasChips ? findOpeningColumnIndex(columns) : 0;
  const firstColumnIndex = rounds.includes(chosenRound)
    ? rounds.indexOf(chosenRound)
    : openingIndex;
  const openTie = ties.find(tie => tie.id === openTieId);

  const openEvent = eventId => {
    setOpenTieId(null);
    navigation.push('MatchDetail', { eventId });
  };
  const handleTiePress = tie =>
    tie.eventIds.length === 1
      ? openEvent(tie.eventIds[0])
      : setOpenTieId(tie.id);

  return (
    <>
      {hasChips && (
        <ChipBar>
          {rounds.map((round, index) => (
            <FilterChip
              key={round}
              title={getRoundName({ round }, t)}
              isSelected={index === firstColumnIndex}
              onPress={() => setChosenRound(round)}
            />
          ))}
        </ChipBar>
      )}
      <QueryList
        key={firstColumnIndex}
        query={query}
        items={ties.length > 0 ? [{ key: 'diagram', type: 'diagram' }] : []}
        renderItem={() => (
          <Diagram
            ties={ties}
            firstColumnIndex={firstColumnIndex}
            onPressTie={handleTiePress}
          />
        )}
        emptyState={<NoMatches />}
        ListFooterComponent={AdSlot}
      />
      {openTie && (
        <LegsSheet
          tie={openTie}
          onSelect={openEvent}
          onClose={() => setOpenTieId(null)}
        />
      )}
    </>
  );
}
