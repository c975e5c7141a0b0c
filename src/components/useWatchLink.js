import { useDispatch } from 'react-redux';
import { useServices } from '../services/context';
import { toastShown } from '../store/toast/slice';
import { isHttpsUrl } from '../utils/links';

/** Returns a function that opens `watchUrl`, or null unless it is an https link. */
export function useWatchLink(watchUrl) {
  const { openUrl } = useServices();
  const dispatch = useDispatch();
  if (!isHttpsUrl(watchUrl)) {
    return null;
  }
  return () =>
    openUrl(watchUrl).catch(() =>
      dispatch(toastShown({ messageKey: 'common:broadcast.linkFailed' })),
    );
}
