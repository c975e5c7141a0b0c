import { alertsSlice } from './slice';

export const alertsDomain = { reducers: { alerts: alertsSlice.reducer } };
