import { monitorDevice, runClock } from './sagas';
import { deviceSlice } from './slice';

export const deviceDomain = {
  reducers: { device: deviceSlice.reducer },
  sagas: [monitorDevice, runClock],
};
