import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { EventRow } from '../../components/EventRow';
import { QueryFallback } from '../../components/QueryFallback';
import {
  ActionButton,
  MenuRow,
  Panel,
  PanelSlice,
  RowPlaceholders,
  ListHeading,
} from '../../components/ui';
import { selectEvents } from '../../store/entities/selectors';
import { selectFavoriteIds } from '../../store/records/selectors';
import { isFavoriteEvent } from '../../utils/eventOrder';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 15;

function MatchRows({ dayEventIds }) {
  const { t } = useTranslation('favorites');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const eventIds = useSelector(
    state =>
      dayEventIds.filter(id =>
        isFavoriteEvent(selectEvents(state)[id], selectFavoriteIds(state)),
      ),
    shallowEqual,
  );
  if (eventIds.length === 0) {
    return (
      <Panel>
        <MenuRow
          icon="calendar-blank-outline"
          color="textSubdued"
          title={t('noMatchesToday')}
        />
      </Panel>
    );
  }
  const hiddenCount = eventIds.length - rowCount;
  return (
    <>
      {eventIds.slice(0, rowCount).map((id, index) => (
        <PanelSlice
          key={id}
          isFirst={index === 0}
          isLast={index === eventIds.length - 1}
        >
          <EventRow eventId={id} showsCompetition />
        </PanelSlice>
      ))}
      {hiddenCount > 0 && (
        <PanelSlice isLast>
          <ActionButton
            kind="plain"
            title={t('showMore', {
              number: Math.min(hiddenCount, ROWS_PER_PAGE),
            })}
            onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
          />
        </PanelSlice>
      )}
    </>
  );
}

export function TodayMatches({ query }) {
  const { t } = useTranslation('favorites');
  const fallback =
    query.status === 'loading' ? (
      <RowPlaceholders rowCount={1} />
    ) : (
      <QueryFallback query={query} />
    );
  return (
    <>
      <ListHeading title={t('todayTitle')} />
      {query.data ? <MatchRows dayEventIds={query.data.eventIds} /> : fallback}
    </>
  );
}
