import { createSlice } from '@reduxjs/toolkit';
import { stateRestored } from '../persistence/actions';
import { prepareEdit } from './timestamps';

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
        updatedAt: meta.editedAt,
      }),
    ),
  }),
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, action) => ({
      ...state,
      ...action.payload.settings,
    })),
});

export const { settingsChanged } = settingsSlice.actions;
