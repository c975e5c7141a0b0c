import { useTranslation } from 'react-i18next';
import { MenuRow, ModalSheet } from '../../../components/ui';
import { useEvent, useTeam } from '../../../store/entities/hooks';
import { getEventTitle, getRoundName } from '../../../utils/names';
import { formatLegDate, formatScore } from './legs';

function LegRow({ eventId, onPress }) {
  const { t } = useTranslation();
  const leg = useEvent(eventId);
  return (
    <MenuRow
      title={getEventTitle(
        leg,
        useTeam(leg.homeTeamId),
        useTeam(leg.awayTeamId),
        t,
      )}
      subtitle={formatLegDate(leg, t)}
      value={
        leg.homeScore === null ? undefined : `${leg.homeScore}-${leg.awayScore}`
      }
      onPress={onPress}
    />
  );
}

/** Lets the user choose which leg of `tie` to open. */
export function LegsSheet({ tie, onSelect, onClose }) {
  const { t } = useTranslation('leagues');
  return (
    <ModalSheet
      isOpen
      title={getRoundName({ round: tie.roundName }, t)}
      subtitle={
        tie.aggregate &&
        t('bracket.aggregate', { score: formatScore(tie.aggregate) })
      }
      onClose={onClose}
    >
      {tie.eventIds.map(eventId => (
        <LegRow
          key={eventId}
          eventId={eventId}
          onPress={() => onSelect(eventId)}
        />
      ))}
    </ModalSheet>
  );
}
