import { cacheResponses } from './fetching';
import { pollVisibleQueries } from './polling';
import { loadServerInfo } from './serverInfo';
import { queriesSlice } from './slice';

export const queriesDomain = {
  reducers: { queries: queriesSlice.reducer },
  sagas: [pollVisibleQueries, cacheResponses, loadServerInfo],
};
