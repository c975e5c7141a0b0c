import { createSlice } from '@reduxjs/toolkit';
import { stateRestored } from '../persistence/actions';
import { addRecordSyncCases } from './syncCases';
import { getUpdateTime, prepareEdit } from './timestamps';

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
          updatedAt: getUpdateTime(meta, record),
          deleted: false,
        };
      },
    ),
    alertPreferenceRemoved: create.preparedReducer(
      prepareEdit,
      (state, { payload, meta }) => {
        const record = state[getPreferenceKey(payload)];
        Object.assign(record, {
          deleted: true,
          updatedAt: getUpdateTime(meta, record),
        });
      },
    ),
  }),
  extraReducers: builder => {
    builder.addCase(
      stateRestored,
      (state, action) => action.payload.alertPreferences ?? state,
    );
    addRecordSyncCases(builder, 'alertPreferences', getPreferenceKey);
  },
});

export const { alertPreferenceChanged, alertPreferenceRemoved } =
  alertPreferencesSlice.actions;
