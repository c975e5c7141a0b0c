import groupBy from 'lodash/groupBy';
import { sortByStartTime } from '../../utils/eventOrder';
import { getEventPhase, isOnAirPhase } from '../../utils/eventPhase';
import { markPanelEnds } from '../../utils/listItems';

const SECTION_ORDER = [
  'onAir',
  'night',
  'daytime',
  'evening',
  'tonight',
  'timeUnknown',
  'ended',
];
const DAYTIME_START_HOUR = 6;
const EVENING_START_HOUR = 18;

function getSectionKey(event, now, isToday) {
  const phase = getEventPhase(event, now);
  if (isOnAirPhase(phase)) {
    return 'onAir';
  }
  if (phase === 'timeUnknown') {
    return 'timeUnknown';
  }
  if (phase !== 'upcoming') {
    return 'ended';
  }
  const hour = new Date(event.startAt).getHours();
  if (hour >= EVENING_START_HOUR) {
    return isToday ? 'tonight' : 'evening';
  }
  return hour >= DAYTIME_START_HOUR ? 'daytime' : 'night';
}

/** `filter` is `{ type: 'all' | 'mine' | 'free' }` or `{ type: 'channel', channelId }`. */
function createBroadcastTest(filter, channels, platforms) {
  return {
    all: () => true,
    free: broadcast => broadcast.isFreeToAir,
    mine: broadcast =>
      platforms.includes(channels[broadcast.channelId].platform),
    channel: broadcast => broadcast.channelId === filter.channelId,
  }[filter.type];
}

/** The guide's rows: on air first, then by time of day. A row lists only matching channels. */
export function buildGuideItems({
  events,
  channels,
  platforms,
  filter,
  now,
  isToday,
}) {
  const isMatching = createBroadcastTest(filter, channels, platforms);
  const matchingEvents = sortByStartTime(
    events.filter(event => event.broadcasts.some(isMatching)),
  );
  const sections = groupBy(matchingEvents, event =>
    getSectionKey(event, now, isToday),
  );
  return SECTION_ORDER.filter(key => sections[key]).flatMap(key => [
    { key, type: 'title' },
    ...markPanelEnds(
      sections[key].map(event => ({
        key: event.id,
        type: 'event',
        eventId: event.id,
        broadcasts: event.broadcasts.filter(isMatching),
      })),
    ),
  ]);
}
