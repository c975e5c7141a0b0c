import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ChannelChip } from '../../components/ChannelChip';
import { ChannelSwatch } from '../../components/ChannelSwatch';
import { MenuRow, Panel } from '../../components/ui';
import { useWatchLink } from '../../components/useWatchLink';
import { useChannel } from '../../store/entities/hooks';
import { isWatchablePhase } from '../../utils/eventPhase';
import { getLocalName } from '../../utils/names';
import { formatStart } from './header/headline';
import { PanelHeading } from './PanelHeading';

function BroadcastRow({ broadcast }) {
  const { t } = useTranslation();
  const channel = useChannel(broadcast.channelId);
  const openLink = useWatchLink(broadcast.watchUrl);
  const notes = [
    !broadcast.isConfirmed && t('broadcast.unconfirmed'),
    broadcast.isFreeToAir && t('broadcast.freeToAir'),
  ];
  return (
    <MenuRow
      role="link"
      leading={<ChannelSwatch channel={channel} />}
      title={channel.name}
      subtitle={notes.filter(Boolean).join(' · ')}
      trailing={<ChannelChip broadcast={broadcast} />}
      onPress={openLink}
    />
  );
}

function listFacts({ event, detail, sport }, t) {
  return [
    {
      key: 'date',
      icon: 'calendar-blank-outline',
      value: formatStart(event, t),
    },
    { key: sport.venueKey, icon: 'stadium-outline', value: detail?.venueName },
    { key: 'city', icon: 'map-marker-outline', value: detail?.venueCity },
    { key: 'referee', icon: 'whistle-outline', value: detail?.refereeName },
  ].filter(fact => fact.value);
}

export function EventFacts({ match }) {
  const { t } = useTranslation('match');
  const navigation = useNavigation();
  const { broadcasts, hasNoBroadcast, competitionId, seasonId } = match.event;
  return (
    <>
      {(broadcasts.length > 0 || isWatchablePhase(match.phase)) && (
        <Panel>
          <PanelHeading title={t('info.broadcasts')} />
          {broadcasts.map(broadcast => (
            <BroadcastRow key={broadcast.channelId} broadcast={broadcast} />
          ))}
          {broadcasts.length === 0 && (
            <MenuRow
              icon="television-off"
              color="textSubdued"
              title={t(
                hasNoBroadcast
                  ? 'common:broadcast.none'
                  : 'info.noBroadcastYet',
              )}
            />
          )}
        </Panel>
      )}
      <Panel>
        <PanelHeading title={t('info.details')} />
        <MenuRow
          icon="trophy-outline"
          title={getLocalName(match.competition, t)}
          subtitle={t('info.competition')}
          onPress={() =>
            navigation.push('LeagueDetail', {
              competitionId,
              seasonId: seasonId ?? undefined,
            })
          }
        />
        {listFacts(match, t).map(({ key, icon, value }) => (
          <MenuRow
            key={key}
            icon={icon}
            title={value}
            subtitle={t(`info.${key}`)}
          />
        ))}
      </Panel>
    </>
  );
}
