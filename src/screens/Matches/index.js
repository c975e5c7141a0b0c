import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { createDayEventsQuery } from '../../api/events';
import { AdSlot } from '../../components/AdSlot';
import { DateStrip, useSelectedDate } from '../../components/DateStrip';
import { InPlayMarker } from '../../components/InPlayMarker';
import { QueryBanner } from '../../components/QueryBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SportChips } from '../../components/SportChips';
import { TabHeader } from '../../components/TabHeader';
import {
  ChipBar,
  FilterChip,
  GlyphButton,
  MessageView,
} from '../../components/ui';
import { selectToday } from '../../store/device/slice';
import { useQuery } from '../../store/queries/useQuery';
import { selectSettings } from '../../store/records/selectors';
import { settingsChanged } from '../../store/records/settings';
import { EmptyDay } from './EmptyDay';
import { renderMatchItem } from './MatchListItem';
import { useMatchItems } from './useMatchItems';

/** Returns `[sportId, selectSport]`. A new default sport replaces the chosen chip. */
function useSelectedSport(defaultSportId) {
  const [choice, setChoice] = useState(null);
  const isChoiceCurrent =
    choice !== null && choice.defaultSportId === defaultSportId;
  return [
    isChoiceCurrent ? choice.sportId : defaultSportId,
    sportId => setChoice({ sportId, defaultSportId }),
  ];
}

export function MatchesScreen() {
  const { t } = useTranslation('matches');
  const dispatch = useDispatch();
  const { defaultSportId, matchSort } = useSelector(selectSettings);
  const today = useSelector(selectToday);
  const [date, selectDate] = useSelectedDate();
  const [sportId, selectSport] = useSelectedSport(defaultSportId);
  const [isLiveChosen, setIsLiveChosen] = useState(false);
  const isLiveOnly = isLiveChosen && date === today;
  const query = useQuery(createDayEventsQuery(date));
  const { items, liveCount } = useMatchItems(query.data?.eventIds, {
    sportId,
    isLiveOnly,
  });

  const isSortedByTime = matchSort === 'time';
  const toggleLive = () => {
    setIsLiveChosen(!isLiveOnly);
    selectDate(today);
  };
  const emptyState = isLiveOnly ? (
    <MessageView
      icon="access-point"
      title={t('noLive')}
      hint={t('noLiveHint')}
      action={{ title: t('showAll'), onPress: toggleLive }}
    />
  ) : (
    <EmptyDay
      date={date}
      sportId={sportId}
      nextDates={query.data?.nextDates}
      onSelectDate={selectDate}
    />
  );

  return (
    <Screen>
      <TabHeader>
        <GlyphButton
          icon="sort-clock-ascending-outline"
          color={isSortedByTime ? 'accent' : 'text'}
          label={t(isSortedByTime ? 'groupByLeague' : 'sortByTime')}
          onPress={() =>
            dispatch(
              settingsChanged({
                matchSort: isSortedByTime ? 'league' : 'time',
              }),
            )
          }
        />
      </TabHeader>
      <QueryBanner query={query} />
      <DateStrip selectedDate={date} onSelect={selectDate} />
      <ChipBar>
        <FilterChip
          leading={<InPlayMarker />}
          title={liveCount > 0 ? `${t('live')} ${liveCount}` : t('live')}
          isSelected={isLiveOnly}
          onPress={toggleLive}
        />
        <FilterChip
          title={t('common:all')}
          isSelected={sportId === null}
          onPress={() => selectSport(null)}
        />
        <SportChips selectedSportId={sportId} onSelect={selectSport} />
      </ChipBar>
      <QueryList
        key={[date, sportId, isLiveOnly, matchSort].join()}
        query={query}
        items={items}
        renderItem={renderMatchItem}
        emptyState={emptyState}
        ListFooterComponent={AdSlot}
      />
    </Screen>
  );
}
