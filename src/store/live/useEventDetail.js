import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { createEventDetailQuery } from '../../api/eventDetail';
import { useEvent } from '../entities/hooks';
import { useQuery } from '../queries/useQuery';
import { detailOutdated } from './details';

/** A poll and a refetch can overlap, and the older response can arrive last. */
function useNewestDetail(detail) {
  const [newest, setNewest] = useState(detail);
  const isOlder =
    detail &&
    newest &&
    detail.id === newest.id &&
    detail.revision < newest.revision;
  if (!isOlder && detail !== newest) {
    setNewest(detail);
  }
  return isOlder ? newest : detail;
}

/** `useQuery` for an event's detail, which is also refetched when the event's revision rises. */
export function useEventDetail(eventId) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const event = useEvent(eventId);
  const query = useQuery(createEventDetailQuery(eventId));
  const detail = useNewestDetail(query.data);
  const shouldRefetch =
    isFocused && query.status === 'ready' && event.revision > detail.revision;

  // Pushes do not restart the request; a response that is already outdated starts the next.
  useEffect(() => {
    if (shouldRefetch) {
      dispatch(detailOutdated(eventId));
    }
  }, [dispatch, eventId, shouldRefetch, detail?.revision]);

  return { ...query, data: detail };
}
