import countBy from 'lodash/countBy';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { EventRow } from '../../../components/EventRow';
import { RowDivider } from '../../../components/ui';
import { getOutcome } from '../../../sports/results';
import { selectEvents } from '../../../store/entities/selectors';
import { getTeamName } from '../../../utils/names';
import { FigurePanel } from './FigurePanel';

/** Each side's wins over the listed meetings, then the meetings. */
export function Meetings({ match }) {
  const { t } = useTranslation('match');
  const { detail, teams } = match;
  const {
    win = 0,
    draw = 0,
    loss = 0,
  } = useSelector(
    state =>
      countBy(detail.meetingIds, id =>
        getOutcome(selectEvents(state)[id], teams.home.id),
      ),
    shallowEqual,
  );
  const figures = [
    { value: win, label: getTeamName(teams.home, t, { isShort: true }) },
    draw > 0 && { value: draw, label: t('sports:outcomes.draw.name') },
    { value: loss, label: getTeamName(teams.away, t, { isShort: true }) },
  ];
  return (
    <FigurePanel title={t('meetings')} figures={figures.filter(Boolean)}>
      {detail.meetingIds.map(id => (
        <Fragment key={id}>
          <RowDivider />
          <EventRow
            eventId={id}
            showsDate
            showsCompetition
            showsChannel={false}
          />
        </Fragment>
      ))}
    </FigurePanel>
  );
}
