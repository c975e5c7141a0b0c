import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { AdSlot } from '../../../components/AdSlot';
import { EventRow } from '../../../components/EventRow';
import { QueryList } from '../../../components/QueryList';
import { PanelSlice, ListHeading } from '../../../components/ui';
import { selectToday } from '../../../store/device/slice';
import { selectEvents } from '../../../store/entities/selectors';
import { formatDate, getEventDateKey } from '../../../utils/dates';
import { sortByStartTime } from '../../../utils/eventOrder';
import { markPanelEnds } from '../../../utils/listItems';
import { NoMatches } from '../NoMatches';

/** A longer list, such as a season without rounds, opens on today instead of its first day. */
const MAX_SHORT_LIST_LENGTH = 30;

const buildDayItems = events =>
  Object.entries(groupBy(events, getEventDateKey)).flatMap(
    ([date, dayEvents]) => [
      { key: date, type: 'day', date },
      ...markPanelEnds(
        sortByStartTime(dayEvents).map(event => ({
          key: event.id,
          type: 'event',
        })),
      ),
    ],
  );

function DayTitle({ date }) {
  const { t } = useTranslation();
  const today = useSelector(selectToday);
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    <ListHeading
      title={
        date === today
          ? t('today')
          : formatDate(date, isThisYear ? 'long' : 'full', t)
      }
    />
  );
}

const renderItem = ({ item }) =>
  item.type === 'day' ? (
    <DayTitle date={item.date} />
  ) : (
    <PanelSlice isFirst={item.isFirst} isLast={item.isLast}>
      <EventRow eventId={item.key} />
    </PanelSlice>
  );

/** Lists the events of `query` that `isListed` accepts, under a title for each day. */
export function EventsByDay({ query, isListed = () => true }) {
  const today = useSelector(selectToday);
  const eventIds = query.data?.eventIds ?? [];
  const events = useSelector(
    state => eventIds.map(id => selectEvents(state)[id]).filter(isListed),
    shallowEqual,
  );
  const items = buildDayItems(events);
  const todayIndex = items.findIndex(item => item.date >= today);
  return (
    <QueryList
      query={query}
      items={items}
      renderItem={renderItem}
      initialScrollIndex={
        items.length > MAX_SHORT_LIST_LENGTH && todayIndex > 0
          ? todayIndex
          : undefined
      }
      emptyState={<NoMatches />}
      ListFooterComponent={AdSlot}
    />
  );
}
