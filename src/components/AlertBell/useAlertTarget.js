import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { getSportDefinition } from '../../sports';
import {
  createEventTarget,
  createTeamTarget,
} from '../../store/alerts/precedence';
import { selectCanReceivePushes } from '../../store/alerts/slice';
import { selectNow } from '../../store/device/slice';
import { useEvent, useTeam } from '../../store/entities/hooks';
import { getEventPhase } from '../../utils/eventPhase';
import { getEventTitle, getTeamName } from '../../utils/names';

const PHASES_BEFORE_START = ['upcoming', 'timeUnknown', 'postponed'];
const PHASES_AFTER_END = ['finished', 'cancelled', 'aired'];

/** Without live alerts, `kickoff` still governs the reminder. */
function listAlertTypes(sportId, hasLiveAlerts, canRemind) {
  if (hasLiveAlerts) {
    return getSportDefinition(sportId).alertTypes;
  }
  return canRemind ? ['kickoff'] : [];
}

/**
 * Returns `{ target, name, sportId, types, limitation }`, or null if nothing can alert any more.
 * `limitation` says why there are no live alerts: `scheduleOnly`, `noPush` or null.
 */
export function useAlertTarget(scope, targetId) {
  const { t } = useTranslation();
  const canReceivePushes = useSelector(selectCanReceivePushes);
  const team = useTeam(scope === 'team' ? targetId : null);
  const event = useEvent(scope === 'event' ? targetId : null);
  const homeTeam = useTeam(event?.homeTeamId);
  const awayTeam = useTeam(event?.awayTeamId);
  const phase = useSelector(
    state => event && getEventPhase(event, selectNow(state)),
  );

  const canRemind = !event || PHASES_BEFORE_START.includes(phase);
  if (
    !(team || event) ||
    PHASES_AFTER_END.includes(phase) ||
    (event?.isScheduleOnly && !canRemind)
  ) {
    return null;
  }
  const { sportId } = team ?? event;
  const pushLimitation = canReceivePushes ? null : 'noPush';
  const limitation = event?.isScheduleOnly ? 'scheduleOnly' : pushLimitation;
  return {
    target: team ? createTeamTarget(team.id) : createEventTarget(event),
    name: team
      ? getTeamName(team, t)
      : getEventTitle(event, homeTeam, awayTeam, t),
    sportId,
    types: listAlertTypes(sportId, !limitation, canRemind),
    limitation,
  };
}
