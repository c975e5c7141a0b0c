import { createSlice } from '@reduxjs/toolkit';
import { toDateKey } from '../../utils/dates';

const readClock = now => ({ now, today: toDateKey(now) });

export const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({
    isStarted: false,
    isForeground: true,
    isOnline: true,
    ...readClock(Date.now()),
  }),
  reducers: {
    appStarted(state) {
      state.isStarted = true;
    },
    foregroundChanged(state, action) {
      state.isForeground = action.payload;
    },
    connectivityChanged(state, action) {
      state.isOnline = action.payload;
    },
    clockTicked: (state, action) => ({
      ...state,
      ...readClock(action.payload),
    }),
  },
  selectors: {
    selectIsStarted: state => state.isStarted,
    selectIsForeground: state => state.isForeground,
    selectIsOnline: state => state.isOnline,
    selectNow: state => state.now,
    selectToday: state => state.today,
  },
});

export const {
  appStarted,
  foregroundChanged,
  connectivityChanged,
  clockTicked,
} = deviceSlice.actions;
export const isReturnToForeground = action =>
  foregroundChanged.match(action) && action.payload;
export const {
  selectIsStarted,
  selectIsForeground,
  selectIsOnline,
  selectNow,
  selectToday,
} = deviceSlice.selectors;
