import { QueryBanner } from '../../../components/QueryBanner';
import { EventsByDay } from './EventsByDay';

/** What a competition without a score feed has: the events that TV listings announce. */
export function Schedule({ query }) {
  return (
    <>
      <QueryBanner query={query} />
      <EventsByDay query={query} />
    </>
  );
}
