import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { failureDismissed, selectAccountFailure } from './slice';

/** The last operation's `{ operation, reason }` or null. It is cleared when the caller unmounts. */
export function useAccountFailure() {
  const dispatch = useDispatch();
  useEffect(() => () => dispatch(failureDismissed()), [dispatch]);
  return useSelector(selectAccountFailure);
}
