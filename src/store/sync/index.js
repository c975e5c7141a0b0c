import { queueEdits, synchronizeRecords } from './sagas';
import { selectStoredSyncState, syncSlice } from './slice';

export const syncDomain = {
  reducers: { sync: syncSlice.reducer },
  sagas: [queueEdits, synchronizeRecords],
  persistence: [
    {
      key: 'sync',
      version: 1,
      select: selectStoredSyncState,
      isValid: data => Array.isArray(data.queue),
    },
  ],
};
