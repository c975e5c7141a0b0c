import { getPeriodName } from './periods';

export const formatMinute = ({ minute, stoppageMinute }) =>
  stoppageMinute ? `${minute}+${stoppageMinute}'` : `${minute}'`;

/** "3. Set", or "3. P" with the time left. Null if the feed gives no period. */
export function formatPeriodClock(event, periods, t) {
  const number = event.period ?? event.periodScores.length;
  return number > 0
    ? { text: getPeriodName(number, periods, 'short', t), detail: event.clock }
    : null;
}

/** "45+2'", or the period if the feed gives no minute. */
export function formatMinuteClock(event, periods, t) {
  return event.minute === null
    ? formatPeriodClock(event, periods, t)
    : { text: formatMinute(event) };
}

export function formatLapClock({ laps, clock }, _periods, t) {
  return laps
    ? { text: t('sports:lap'), detail: `${laps.completed}/${laps.total}` }
    : { text: t('sports:phases.live'), detail: clock };
}
