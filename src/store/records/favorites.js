import { createSlice } from '@reduxjs/toolkit';
import { stateRestored } from '../persistence/actions';
import { prepareEdit } from './timestamps';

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
          createdAt: meta.editedAt,
          ...state[key],
          targetType,
          targetId,
          sortIndex: payload.sortIndex ?? lastIndex + 1,
          updatedAt: meta.editedAt,
          deleted: false,
        };
      },
    ),
    favoriteRemoved: create.preparedReducer(
      prepareEdit,
      (state, { payload, meta }) => {
        Object.assign(state[getFavoriteKey(payload)], {
          deleted: true,
          updatedAt: meta.editedAt,
        });
      },
    ),
    /** The payload is `{ targetType, targetIds }`, in the new order. */
    favoritesReordered: create.preparedReducer(
      prepareEdit,
      (state, { payload, meta }) => {
        payload.targetIds.forEach((targetId, sortIndex) => {
          const record =
            state[getFavoriteKey({ targetType: payload.targetType, targetId })];
          if (record.sortIndex !== sortIndex) {
            Object.assign(record, { sortIndex, updatedAt: meta.editedAt });
          }
        });
      },
    ),
  }),
  extraReducers: builder =>
    builder.addCase(
      stateRestored,
      (state, action) => action.payload.favorites ?? state,
    ),
});

export const { favoriteAdded, favoriteRemoved, favoritesReordered } =
  favoritesSlice.actions;
