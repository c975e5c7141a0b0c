import { isNamedCompetition } from '../../api/leagues';
import { markPanelEnds } from '../../utils/listItems';

function buildSection(titleKey, type, ids) {
  const rows = ids.map(id => ({ key: `${type}:${id}`, type, id }));
  return rows.length > 0
    ? [{ key: titleKey, type: 'title' }, ...markPanelEnds(rows)]
    : [];
}

/** The rows under the team's banner. `detail` is the normalized `TeamDetail`. */
export function buildTeamItems(detail) {
  const [nextEventId, ...laterEventIds] = detail.upcomingEventIds;
  const hasSessions = Object.keys(detail.sessionResults).length > 0;
  const sections = [
    ...(nextEventId
      ? [
          {
            key: hasSessions ? 'nextSession' : 'nextEvent',
            type: 'nextEvent',
            id: nextEventId,
          },
        ]
      : []),
    ...buildSection(
      hasSessions ? 'upcomingSessions' : 'upcomingEvents',
      'event',
      laterEventIds,
    ),
    ...buildSection(
      hasSessions ? 'recentSessions' : 'recentEvents',
      'event',
      detail.recentEventIds,
    ),
    ...buildSection(
      'competitions',
      'competition',
      detail.competitionIds.filter(id => isNamedCompetition({ id })),
    ),
  ];
  return sections.length > 0 ? sections : [{ key: 'empty', type: 'empty' }];
}
