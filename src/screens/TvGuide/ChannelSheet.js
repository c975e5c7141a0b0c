import countBy from 'lodash/countBy';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { ChannelSwatch } from '../../components/ChannelSwatch';
import { MenuRow, ModalSheet } from '../../components/ui';
import { selectChannels, selectEvents } from '../../store/entities/selectors';

/** Offers the channels that show something on the day that `dayList` describes. */
export function ChannelSheet({
  dayList,
  selectedChannelId,
  onSelect,
  onClose,
}) {
  const { t } = useTranslation('guide');
  const channels = useSelector(selectChannels);
  const events = useSelector(selectEvents);
  const { eventIds = [], channelIds = [] } = dayList ?? {};
  const broadcastCounts = countBy(
    eventIds.flatMap(id => events[id].broadcasts),
    'channelId',
  );
  return (
    <ModalSheet isOpen title={t('pickChannel')} onClose={onClose}>
      <MenuRow
        role="radio"
        title={t('allChannels')}
        isChecked={!selectedChannelId}
        onPress={() => onSelect(null)}
      />
      {channelIds.map(id => (
        <MenuRow
          key={id}
          role="radio"
          title={channels[id].name}
          value={t('broadcastCount', { count: broadcastCounts[id] ?? 0 })}
          leading={<ChannelSwatch channel={channels[id]} />}
          isChecked={id === selectedChannelId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ModalSheet>
  );
}
