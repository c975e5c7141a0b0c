import { useTranslation } from 'react-i18next';
import { MessageView } from '../../../components/ui';
import { KeyStats } from '../EventStats';
import { hasSides } from '../useMatch';
import { Classification } from './Classification';
import { Countdown } from './Countdown';
import { FightResult } from './FightResult';
import { Meetings } from './Meetings';
import { RecentForm } from './RecentForm';
import { ScoreTable } from './ScoreTable';
import { Sessions } from './Sessions';
import { Timeline } from './Timeline';

const hasPeriods = match =>
  hasSides(match) && match.event.periodScores.length > 0;

/** A sport's definition lists the keys of its own sections. */
const SECTIONS = {
  countdown: {
    Component: Countdown,
    hasContent: ({ phase }) => phase === 'upcoming',
  },
  scoreTable: { Component: ScoreTable, hasContent: hasPeriods },
  timeline: {
    Component: Timeline,
    hasContent: match =>
      hasSides(match) &&
      (match.detail.incidents.some(
        incident => incident.type !== 'period_end',
      ) ||
        (hasPeriods(match) &&
          !match.sport.summarySections.includes('scoreTable'))),
  },
  keyStats: {
    Component: KeyStats,
    hasContent: match => hasSides(match) && match.detail.stats.length > 0,
  },
  fightResult: {
    Component: FightResult,
    hasContent: ({ event }) => event.fight !== null,
  },
  classification: {
    Component: Classification,
    hasContent: ({ detail }) => detail.results.length > 0,
  },
  sessions: {
    Component: Sessions,
    hasContent: ({ detail }) => detail.sessionIds.length > 1,
  },
  form: {
    Component: RecentForm,
    hasContent: ({ detail }) =>
      detail.homeFormIds.length + detail.awayFormIds.length > 0,
  },
  meetings: {
    Component: Meetings,
    hasContent: ({ detail }) => detail.meetingIds.length > 0,
  },
};

function getEmptyKey({ event }) {
  if (['finished', 'postponed', 'cancelled'].includes(event.status)) {
    return event.status;
  }
  return event.isScheduleOnly ? 'scheduleOnly' : 'pending';
}

export function EventOverview({ match, onSelectTab }) {
  const { t } = useTranslation('match');
  const keys = [
    'countdown',
    ...match.sport.summarySections,
    'form',
    'meetings',
  ].filter(key => SECTIONS[key].hasContent(match));
  if (keys.length === 0) {
    return (
      <MessageView
        icon={match.sport.icon}
        title={t(`empty.${getEmptyKey(match)}.title`)}
        hint={t(`empty.${getEmptyKey(match)}.hint`)}
        action={{
          title: t('empty.action'),
          kind: 'secondary',
          onPress: () => onSelectTab('info'),
        }}
      />
    );
  }
  return keys.map(key => {
    const { Component } = SECTIONS[key];
    return <Component key={key} match={match} />;
  });
}
