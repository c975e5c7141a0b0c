import { createSlice } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import { signedOut } from '../account/slice';
import { stateRestored } from '../persistence/actions';
import { isAdoptable, recordsAdopted, recordsReceived } from './syncCases';
import { getUpdateTime, prepareEdit } from './timestamps';

export const DEFAULT_SETTINGS = {
  theme: 'system',
  language: 'system',
  defaultSportId: null,
  matchSort: 'league',
  sportIds: [],
  platforms: [],
  // Null until the user changes a setting.
  updatedAt: null,
  userId: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: create => ({
    settingsChanged: create.preparedReducer(
      prepareEdit,
      (state, { payload, meta }) => ({
        ...state,
        ...payload,
        updatedAt: getUpdateTime(meta, state),
      }),
    ),
  }),
  extraReducers: builder =>
    builder
      .addCase(stateRestored, (state, action) => ({
        ...state,
        ...action.payload.settings,
      }))
      .addCase(recordsAdopted, (state, { payload: { userId } }) => ({
        ...(isAdoptable(state, userId) ? state : DEFAULT_SETTINGS),
        userId,
      }))
      .addCase(recordsReceived, (state, { payload }) => {
        const settings = {
          ...state,
          ...payload.settings,
          ...pick(state, payload.pendingKeys.settings),
        };
        // Most responses repeat the settings, and a new object would render the whole app again.
        return isEqual(settings, state) ? state : settings;
      })
      .addCase(signedOut, () => DEFAULT_SETTINGS),
});

export const { settingsChanged } = settingsSlice.actions;
