import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { isFavoriteEvent, sortByStartTime } from '../../utils/eventOrder';
import { markPanelEnds } from '../../utils/listItems';

const FIRST_AD_SECTION_INDEX = 2;
const SECTIONS_PER_AD = 8;

function buildSection(header, events, showsCompetition) {
  const rows = events.map(event => ({
    key: `${header.key}:${event.id}`,
    type: 'event',
    eventId: event.id,
    showsCompetition,
  }));
  return markPanelEnds([header, ...rows]);
}

/** The round or group, if all of `events` share it. A session's title already names its round. */
function findCommonRound(events) {
  const [{ round, groupName }] = events;
  return {
    round: events.every(event => event.round === round && !event.sessionType)
      ? round
      : null,
    groupName: events.every(event => event.groupName === groupName)
      ? groupName
      : null,
  };
}

function buildLeagueSections(events, competitions) {
  const groups = sortBy(
    Object.entries(groupBy(events, 'competitionId')),
    ([id]) => competitions[id].displayOrder,
  );
  return groups.flatMap(([competitionId, groupEvents], index) => {
    const header = {
      key: `league:${competitionId}`,
      type: 'league',
      competitionId,
      ...findCommonRound(groupEvents),
    };
    const hasAd =
      index % SECTIONS_PER_AD === FIRST_AD_SECTION_INDEX &&
      index < groups.length - 1;
    const ads = hasAd
      ? [
          {
            key: `ad:${index}`,
            type: 'ad',
            adIndex: Math.ceil(index / SECTIONS_PER_AD),
          },
        ]
      : [];
    return [...buildSection(header, groupEvents, false), ...ads];
  });
}

/** The list's rows: favourites pinned on top, then every event by league or by time. */
export function buildMatchItems({
  events,
  competitions,
  favoriteIds,
  matchSort,
}) {
  if (events.length === 0) {
    return [];
  }
  const sortedEvents = sortByStartTime(events);
  const favorites = sortedEvents.filter(event =>
    isFavoriteEvent(event, favoriteIds),
  );
  return [
    ...(favorites.length > 0
      ? buildSection({ key: 'favorites', type: 'favorites' }, favorites, true)
      : []),
    ...(matchSort === 'time'
      ? buildSection({ key: 'all', type: 'all' }, sortedEvents, true)
      : buildLeagueSections(sortedEvents, competitions)),
  ];
}
