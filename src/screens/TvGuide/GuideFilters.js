import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { PlatformsSheet } from '../../components/PlatformsSheet';
import { ChipBar, FilterChip } from '../../components/ui';
import { useChannel } from '../../store/entities/hooks';
import { selectSettings } from '../../store/records/selectors';
import { ChannelSheet } from './ChannelSheet';

export const NO_FILTER = { type: 'all' };

export function GuideFilters({ dayList, filter, onChange }) {
  const { t } = useTranslation('guide');
  const { platforms } = useSelector(selectSettings);
  const selectedChannel = useChannel(filter.channelId);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isMine = filter.type === 'mine';

  const selectMine = () => {
    if (isMine || platforms.length === 0) {
      setOpenSheet('platforms');
    }
    onChange({ type: 'mine' });
  };
  const closePlatformsSheet = () => {
    closeSheet();
    if (platforms.length === 0) {
      onChange(NO_FILTER);
    }
  };
  const selectChannel = channelId => {
    onChange(channelId ? { type: 'channel', channelId } : NO_FILTER);
    closeSheet();
  };

  return (
    <>
      <ChipBar>
        <FilterChip
          title={t('common:all')}
          isSelected={filter.type === 'all'}
          onPress={() => onChange(NO_FILTER)}
        />
        <FilterChip
          title={t('myChannels')}
          icon={isMine ? 'pencil-outline' : undefined}
          accessibilityHint={isMine ? t('editMyChannels') : undefined}
          isSelected={isMine}
          onPress={selectMine}
        />
        <FilterChip
          title={t('common:broadcast.freeToAir')}
          isSelected={filter.type === 'free'}
          onPress={() => onChange({ type: 'free' })}
        />
        <FilterChip
          icon="tune-variant"
          title={selectedChannel?.shortName ?? t('pickChannel')}
          isSelected={filter.type === 'channel'}
          onPress={() => setOpenSheet('channel')}
        />
      </ChipBar>
      <PlatformsSheet
        isOpen={openSheet === 'platforms'}
        onClose={closePlatformsSheet}
      />
      {openSheet === 'channel' && (
        <ChannelSheet
          dayList={dayList}
          selectedChannelId={filter.channelId}
          onSelect={selectChannel}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
