import { createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { stateRestored } from '../persistence/actions';

export const CATALOG_TYPES = ['teams', 'competitions', 'channels'];

/** Leaves an equal entity untouched, so that the components showing it do not render again. */
function storeEntity(draft, stored, type, entity) {
  if (!isEqual(stored[type][entity.id], entity)) {
    draft[type][entity.id] = entity;
  }
}

/** A cached copy fills gaps and raises revisions, but never replaces equally recent data. */
function mergeEntities(draft, entities, isCached) {
  const stored = original(draft);
  for (const type of CATALOG_TYPES) {
    for (const entity of entities[type] ?? []) {
      if (!isCached || !stored[type][entity.id]) {
        storeEntity(draft, stored, type, entity);
      }
    }
  }
  for (const event of entities.events ?? []) {
    const storedRevision = stored.events[event.id]?.revision ?? 0;
    if (
      event.revision > storedRevision ||
      (event.revision === storedRevision && !isCached)
    ) {
      storeEntity(draft, stored, 'events', event);
    }
  }
}

export const entitiesSlice = createSlice({
  name: 'entities',
  initialState: { events: {}, teams: {}, competitions: {}, channels: {} },
  reducers: {
    /** The payload has any of the arrays `events`, `teams`, `competitions` and `channels`. */
    entitiesReceived(state, action) {
      mergeEntities(state, action.payload, false);
    },
    cachedEntitiesRead(state, action) {
      mergeEntities(state, action.payload, true);
    },
    /** Applies `EventState` objects to known events. The higher revision wins. */
    eventStatesReceived(state, action) {
      for (const eventState of action.payload) {
        const event = state.events[eventState.id];
        if (event && eventState.revision > event.revision) {
          Object.assign(event, eventState);
        }
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(stateRestored, (state, action) => {
      mergeEntities(state, action.payload.favoriteTargets ?? {}, true);
    }),
});

export const { entitiesReceived, cachedEntitiesRead, eventStatesReceived } =
  entitiesSlice.actions;
