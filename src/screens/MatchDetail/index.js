import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useEvent } from '../../store/entities/hooks';
import { useEventDetail } from '../../store/live/useEventDetail';
import { MatchContent } from './MatchContent';

/** The header needs only the list's copy of the event, so it shows before the detail loads. */
export function MatchDetailScreen({ route }) {
  const { eventId } = route.params;
  const event = useEvent(eventId);
  const query = useEventDetail(eventId);
  if (!event) {
    return (
      <Screen>
        <StackHeader />
        <QueryFallback query={query} placeholderShape="line" />
      </Screen>
    );
  }
  return <MatchContent key={eventId} event={event} query={query} />;
}
