import { toastShown } from '../toast/slice';
import { favoriteAdded, favoriteRemoved } from './favorites';
import { selectFavorite } from './selectors';

/** Adds or removes `target` (`{ targetType, targetId }`), and reports the outcome in a toast. */
export const toggleFavorite = (target, name) => (dispatch, getState) => {
  const record = selectFavorite(getState(), target);
  if (record) {
    dispatch(favoriteRemoved(target));
    // Undo is a new edit, so its timestamp is taken when the user taps it.
    const onUndo = () =>
      dispatch(favoriteAdded({ ...target, sortIndex: record.sortIndex }));
    dispatch(
      toastShown({
        messageKey: 'common:favorite.removed',
        values: { name },
        onUndo,
      }),
    );
    return;
  }
  dispatch(favoriteAdded(target));
  const isAdded = selectFavorite(getState(), target) !== null;
  const messageKey = isAdded
    ? 'common:favorite.added'
    : 'common:favorite.limitReached';
  dispatch(toastShown({ messageKey, values: { name } }));
};
