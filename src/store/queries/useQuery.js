import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useSyncExternalStore,
} from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../device/slice';
import {
  queryHidden,
  queryShown,
  refreshRequested,
  selectQueryState,
} from './slice';

/** A sheet renders outside any screen, and is visible for as long as it is mounted. */
function useIsVisible() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    listener => {
      const unsubscribers = ['focus', 'blur'].map(type =>
        navigation?.addListener(type, listener),
      );
      return () => unsubscribers.forEach(unsubscribe => unsubscribe?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

function getStatus({ data, hasFailed }, isOnline) {
  if (!isOnline) {
    return 'offline';
  }
  if (hasFailed) {
    return 'failed';
  }
  return data ? 'ready' : 'loading';
}

/**
 * Keeps `query` fresh while the screen is visible. `data` is null until the cache or the
 * server has answered, and stays when `status` turns `failed` or `offline`.
 *
 * @param {import('../../api/query').Query | null} query
 */
export function useQuery(query) {
  const dispatch = useDispatch();
  const key = query?.key;
  const isVisible = useIsVisible();
  const queryState = useSelector(state => selectQueryState(state, key));
  const isOnline = useSelector(selectIsOnline);

  const getQuery = useEffectEvent(() => query);
  useEffect(() => {
    if (!key || !isVisible) {
      return undefined;
    }
    const shownQuery = getQuery();
    dispatch(queryShown(shownQuery));
    return () => dispatch(queryHidden(shownQuery));
  }, [dispatch, key, isVisible]);

  return {
    data: queryState.data,
    fetchedAt: queryState.fetchedAt,
    isRefreshing: queryState.isRefreshing,
    isNotFound: queryState.hasFailed && queryState.isNotFound,
    status: getStatus(queryState, isOnline),
    refresh: () => dispatch(refreshRequested(key)),
  };
}
