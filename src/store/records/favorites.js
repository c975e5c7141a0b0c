import { createSlice } from '@reduxjs/toolkit';
import { stateRestored } from '../persistence/actions';
import { addRecordSyncCases } from './syncCases';
import { getUpdateTime, prepareEdit } from './timestamps';

export const FAVORITE_LIMITS = { team: 50, competition: 30 };

export const getFavoriteKey = ({ targetType, targetId }) =>
  `${targetType}:${targetId}`;

export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState: {},
  reducers: create => ({
    /** The payload is `{ targetType, targetId, sortIndex? }`. Past the limit, nothing is added. */
    favoriteAdded: create.preparedReducer(
      prepareEdit,
      (state, { payload, meta }) => {
        const { targetType, targetId } = payload;
        const siblings = Object.values(state).filter(
          record => record.targetType === targetType && !record.deleted,
        );
        if (siblings.length >= FAVORITE_LIMITS[targetType]) {
          return;
        }
        const lastIndex = Math.max(
          -1,
          ...siblings.map(record => record.sortIndex),
        );
        const key = getFavoriteKey(payload);
        state[key] = {
          userId: null,
          createdAt: state[key]?.createdAt ?? meta.editedAt,
          targetType,
          targetId,
          sortIndex: payload.sortIndex ?? lastIndex + 1,
          updatedAt: getUpdateTime(meta, state[key]),
          deleted: false,
        };
      },
    ),
    favoriteRemoved: create.preparedReducer(
      prepareEdit,
      (state, { payload, meta }) => {
        const record = state[getFavoriteKey(payload)];
        Object.assign(record, {
          deleted: true,
          updatedAt: getUpdateTime(meta, record),
        });
      },
    ),
    /**
     * The payload is `{ targetType, targetIds }`, in the new order. `updatedAt` stays, so a
     * reorder cannot outrank another device's removal.
     */
    favoritesReordered: create.preparedReducer(
      prepareEdit,
      (state, { payload }) => {
        payload.targetIds.forEach((targetId, sortIndex) => {
          const record =
            state[getFavoriteKey({ targetType: payload.targetType, targetId })];
          record.sortIndex = sortIndex;
        });
      },
    ),
  }),
  extraReducers: builder => {
    builder.addCase(
      stateRestored,
      (state, action) => action.payload.favorites ?? state,
    );
    addRecordSyncCases(builder, 'favorites', getFavoriteKey);
  },
});

export const { favoriteAdded, favoriteRemoved, favoritesReordered } =
  favoritesSlice.actions;
