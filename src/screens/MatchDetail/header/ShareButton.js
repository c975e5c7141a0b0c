import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  describeEvent,
  getStatusLabel,
} from '../../../components/EventRow/statusLabel';
import { GlyphButton } from '../../../components/ui';
import { selectChannels } from '../../../store/entities/selectors';
import { toastShown } from '../../../store/toast/slice';
import { isWatchablePhase } from '../../../utils/eventPhase';
import { getEventTitle, getLocalName } from '../../../utils/names';
import { formatStart } from './headline';

function describeBroadcasts({ broadcasts, hasNoBroadcast }, channels, t) {
  if (broadcasts.length === 0) {
    return hasNoBroadcast && t('common:broadcast.none');
  }
  const names = broadcasts.map(({ channelId, isConfirmed }) =>
    isConfirmed
      ? channels[channelId].name
      : `${channels[channelId].name} (${t('common:broadcast.unconfirmed')})`,
  );
  return t('match:shareChannels', { channels: names.join(', ') });
}

function createShareText({ event, teams, phase, competition }, channels, t) {
  return [
    event.status === 'scheduled'
      ? getEventTitle(event, teams.home, teams.away, t)
      : describeEvent(event, teams, getStatusLabel(event, phase, t), t),
    getLocalName(competition, t),
    formatStart(event, t),
    isWatchablePhase(phase) && describeBroadcasts(event, channels, t),
  ]
    .filter(Boolean)
    .join('\n');
}

export function ShareButton({ match }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const channels = useSelector(selectChannels);
  const shareMatch = () =>
    Share.share({ message: createShareText(match, channels, t) }).catch(() =>
      dispatch(toastShown({ messageKey: 'match:shareFailed' })),
    );
  return (
    <GlyphButton
      icon="share-variant-outline"
      size={22}
      label={t('match:share')}
      onPress={shareMatch}
    />
  );
}
