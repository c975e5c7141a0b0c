import groupBy from 'lodash/groupBy';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { CHANNELS_QUERY } from '../api/catalog';
import { selectChannels } from '../store/entities/selectors';
import { useQuery } from '../store/queries/useQuery';
import { selectSettings } from '../store/records/selectors';
import { settingsChanged } from '../store/records/settings';
import { ChannelSwatch } from './ChannelSwatch';
import { QueryFallback } from './QueryFallback';
import { MenuRow, ModalSheet } from './ui';

const NAMED_CHANNEL_COUNT = 2;

function describeChannels(channels) {
  const names = channels
    .slice(0, NAMED_CHANNEL_COUNT)
    .map(channel => channel.name)
    .join(', ');
  const otherCount = channels.length - NAMED_CHANNEL_COUNT;
  return otherCount > 0 ? `${names} +${otherCount}` : names;
}

function PlatformRows() {
  const dispatch = useDispatch();
  const query = useQuery(CHANNELS_QUERY);
  const channelsById = useSelector(selectChannels);
  const { platforms } = useSelector(selectSettings);
  if (!query.data) {
    return <QueryFallback query={query} placeholderShape="line" />;
  }
  const channels = query.data.channelIds.map(id => channelsById[id]);
  return Object.entries(groupBy(channels, 'platform')).map(
    ([platform, platformChannels]) => (
      <MenuRow
        key={platform}
        role="checkbox"
        title={platform}
        subtitle={
          platformChannels.length > 1
            ? describeChannels(platformChannels)
            : null
        }
        leading={<ChannelSwatch channel={platformChannels[0]} />}
        isChecked={platforms.includes(platform)}
        onPress={() =>
          dispatch(settingsChanged({ platforms: xor(platforms, [platform]) }))
        }
      />
    ),
  );
}

/** Kanallarım: the platforms that the user can watch. Each choice is saved at once. */
export function PlatformsSheet({ isOpen, onClose }) {
  const { t } = useTranslation('guide');
  return (
    <ModalSheet
      isOpen={isOpen}
      title={t('myChannels')}
      subtitle={t('myChannelsHint')}
      footerAction={{ title: t('common:done'), onPress: onClose }}
      onClose={onClose}
    >
      <PlatformRows />
    </ModalSheet>
  );
}
