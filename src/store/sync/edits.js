import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import {
  alertPreferenceChanged,
  alertPreferenceRemoved,
  getPreferenceKey,
} from '../records/alertPreferences';
import {
  favoriteAdded,
  favoriteRemoved,
  favoritesReordered,
  getFavoriteKey,
} from '../records/favorites';
import { DEFAULT_SETTINGS, settingsChanged } from '../records/settings';
import { isAdoptable } from '../records/syncCases';

/**
 * An entry of the queue: `record` is uploaded in the `SyncRequest` list that `list` names.
 * @typedef {{ list: 'favorites' | 'favoriteMoves' | 'alertPreferences' | 'settings', record: object }} Edit
 */

const SETTING_NAMES = Object.keys(
  omit(DEFAULT_SETTINGS, ['updatedAt', 'userId']),
);

const createEdit = (list, record) => ({ list, record: omit(record, 'userId') });
const createSettingsEdit = (settings, names) =>
  createEdit('settings', pick(settings, [...names, 'updatedAt']));
const listRecords = (edits, list) =>
  edits.filter(edit => edit.list === list).map(edit => edit.record);

function listFavoriteEdits(state, { payload }) {
  const record = state.favorites[getFavoriteKey(payload)];
  // An addition past the limit stores no record.
  return record ? [createEdit('favorites', record)] : [];
}

const listPreferenceEdits = (state, { payload }) => [
  createEdit(
    'alertPreferences',
    state.alertPreferences[getPreferenceKey(payload)],
  ),
];

const listMoveEdits = (_state, { payload: { targetType, targetIds }, meta }) =>
  targetIds.map((targetId, sortIndex) =>
    createEdit('favoriteMoves', {
      targetType,
      targetId,
      sortIndex,
      updatedAt: meta.editedAt,
    }),
  );

/** By action type, `(stateAfterAction, action) => Edit[]`. */
export const EDIT_FACTORIES = {
  [favoriteAdded.type]: listFavoriteEdits,
  [favoriteRemoved.type]: listFavoriteEdits,
  [favoritesReordered.type]: listMoveEdits,
  [alertPreferenceChanged.type]: listPreferenceEdits,
  [alertPreferenceRemoved.type]: listPreferenceEdits,
  [settingsChanged.type]: (state, { payload }) => [
    createSettingsEdit(state.settings, Object.keys(payload)),
  ],
};

/**
 * The edits that upload a guest's records to the account of `userId`. A guest's tombstones and
 * default settings are left out, so they cannot overwrite what the account has.
 */
export function listAdoptionEdits(state, userId) {
  const recordEdits = ['favorites', 'alertPreferences'].flatMap(list =>
    Object.values(state[list])
      .filter(record => isAdoptable(record, userId) && !record.deleted)
      .map(record => createEdit(list, record)),
  );
  const { settings } = state;
  const changedNames = SETTING_NAMES.filter(
    name => !isEqual(settings[name], DEFAULT_SETTINGS[name]),
  );
  const hasChanges = settings.updatedAt !== null && changedNames.length > 0;
  return hasChanges && isAdoptable(settings, userId)
    ? [...recordEdits, createSettingsEdit(settings, changedNames)]
    : recordEdits;
}

export function listPendingKeys(edits) {
  const favorites = [
    ...listRecords(edits, 'favorites'),
    ...listRecords(edits, 'favoriteMoves'),
  ];
  return {
    favorites: favorites.map(getFavoriteKey),
    alertPreferences: listRecords(edits, 'alertPreferences').map(
      getPreferenceKey,
    ),
    settings: listRecords(edits, 'settings').flatMap(record =>
      Object.keys(record),
    ),
  };
}

/** @returns {import('../../api/account').SyncRequest} */
export const createSyncRequest = (cursor, edits) => ({
  cursor,
  favorites: listRecords(edits, 'favorites'),
  favoriteMoves: listRecords(edits, 'favoriteMoves'),
  alertPreferences: listRecords(edits, 'alertPreferences'),
  settings: listRecords(edits, 'settings'),
});
