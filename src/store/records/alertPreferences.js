import { createSlice } from '@reduxjs/toolkit';
import { stateRestored } from '../persistence/actions';
import { prepareEdit } from './timestamps';

/** A flag of null is inherited: event from team, team from default, and the default is on. */
export const INHERITED_FLAGS = {
  kickoff: null,
  goal: null,
  halftime: null,
  periodEnd: null,
  fulltime: null,
};

export const getPreferenceKey = ({ scope, targetId }) =>
  `${scope}:${targetId ?? ''}`;

export const alertPreferencesSlice = createSlice({
  name: 'alertPreferences',
  initialState: {},
  reducers: create => ({
    /** The payload is `{ scope, targetId, flags }`; flags that it omits keep their value. */
    alertPreferenceChanged: create.preparedReducer(
      prepareEdit,
      (state, { payload, meta }) => {
        const key = getPreferenceKey(payload);
        const record = state[key];
        state[key] = {
          userId: null,
          ...record,
          ...(!record || record.deleted ? INHERITED_FLAGS : null),
          ...payload.flags,
          scope: payload.scope,
          targetId: payload.targetId ?? null,
          updatedAt: meta.editedAt,
          deleted: false,
        };
      },
    ),
    alertPreferenceRemoved: create.preparedReducer(
      prepareEdit,
      (state, { payload, meta }) => {
        Object.assign(state[getPreferenceKey(payload)], {
          deleted: true,
          updatedAt: meta.editedAt,
        });
      },
    ),
  }),
  extraReducers: builder =>
    builder.addCase(
      stateRestored,
      (state, action) => action.payload.alertPreferences ?? state,
    ),
});

export const { alertPreferenceChanged, alertPreferenceRemoved } =
  alertPreferencesSlice.actions;
