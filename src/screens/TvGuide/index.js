import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { createDayBroadcastsQuery } from '../../api/events';
import { AdSlot } from '../../components/AdSlot';
import { DateStrip, useSelectedDate } from '../../components/DateStrip';
import { InPlayMarker } from '../../components/InPlayMarker';
import { QueryBanner } from '../../components/QueryBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import {
  GlyphButton,
  MessageView,
  ModalSheet,
  PanelSlice,
  ListHeading,
} from '../../components/ui';
import { useServices } from '../../services/context';
import { selectNow, selectToday } from '../../store/device/slice';
import { selectChannels, selectEvents } from '../../store/entities/selectors';
import { useQuery } from '../../store/queries/useQuery';
import { selectSettings } from '../../store/records/selectors';
import { addDays } from '../../utils/dates';
import { buildGuideItems } from './buildGuideItems';
import { GuideFilters, NO_FILTER } from './GuideFilters';
import { GuideRow } from './GuideRow';

function useGuideItems(eventIds, date, filter) {
  const selectItems = useMemo(
    () =>
      createSelector(
        [selectEvents, selectChannels, selectSettings, selectNow, selectToday],
        (eventsById, channels, { platforms }, now, today) => {
          const events = (eventIds ?? []).map(id => eventsById[id]);
          return buildGuideItems({
            events,
            channels,
            platforms,
            filter,
            now,
            isToday: date === today,
          });
        },
      ),
    [eventIds, date, filter],
  );
  return useSelector(selectItems, isEqual);
}

function GuideItem({ item }) {
  const { t } = useTranslation('guide');
  if (item.type === 'title') {
    return (
      <ListHeading
        title={t(`sections.${item.key}`)}
        leading={item.key === 'onAir' && <InPlayMarker />}
      />
    );
  }
  return (
    <PanelSlice isFirst={item.isFirst} isLast={item.isLast}>
      <GuideRow eventId={item.eventId} broadcasts={item.broadcasts} />
    </PanelSlice>
  );
}

const renderGuideItem = ({ item }) => <GuideItem item={item} />;

export function TvGuideScreen() {
  const { t } = useTranslation('guide');
  const { DatePicker } = useServices();
  const [date, selectDate] = useSelectedDate();
  const [filter, setFilter] = useState(NO_FILTER);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useQuery(createDayBroadcastsQuery(date));
  const items = useGuideItems(query.data?.eventIds, date, filter);

  const pickDate = pickedDate => {
    setIsPickerOpen(false);
    selectDate(pickedDate);
  };
  const isHiddenByFilter = query.data?.eventIds.length > 0;
  const nextStep = isHiddenByFilter
    ? {
        hint: t('emptyFilterHint'),
        action: {
          title: t('clearFilter'),
          onPress: () => setFilter(NO_FILTER),
        },
      }
    : {
        hint: t('emptyHint'),
        action: {
          title: t('nextDay'),
          onPress: () => selectDate(addDays(date, 1)),
        },
      };

  return (
    <Screen>
      <TabHeader title={t('common:tabs.TvGuide')}>
        <GlyphButton
          icon="calendar-month-outline"
          label={t('pickDate')}
          onPress={() => setIsPickerOpen(true)}
        />
      </TabHeader>
      <QueryBanner query={query} />
      <DateStrip selectedDate={date} onSelect={selectDate} />
      <GuideFilters dayList={query.data} filter={filter} onChange={setFilter} />
      <QueryList
        key={[date, filter.type, filter.channelId].join()}
        query={query}
        items={items}
        renderItem={renderGuideItem}
        emptyState={
          <MessageView icon="television-off" title={t('empty')} {...nextStep} />
        }
        ListFooterComponent={AdSlot}
      />
      {isPickerOpen && (
        <DatePicker
          date={date}
          Sheet={ModalSheet}
          onSelect={pickDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
