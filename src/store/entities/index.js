import { entitiesSlice } from './slice';

export const entitiesDomain = { reducers: { entities: entitiesSlice.reducer } };
