import { createSlice, original } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import { stateRestored } from '../persistence/actions';

const CATALOG_TYPES = ['teams', 'competitions', 'channels'];

/** Leaves an equal entity untouched, so that the components showing it do not render again. */
function storeEntity(draft, stored, type, entity) {
  if (!isEqual(stored[type][entity.id], entity)) {
    draft[type][entity.id] = entity;
  }
}

function applyEventState(event, eventState) {
  return eventState?.revision > event.revision
    ? { ...event, ...eventState }
    : event;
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
  for (const listedEvent of entities.events ?? []) {
    const { id } = listedEvent;
    const event = applyEventState(listedEvent, stored.pendingEventStates[id]);
    delete draft.pendingEventStates[id];
    const storedRevision = stored.events[id]?.revision ?? 0;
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
  initialState: {
    events: {},
    teams: {},
    competitions: {},
    channels: {},
    // By id, the latest state of each event that no list has delivered yet. A list can be stale.
    pendingEventStates: {},
  },
  reducers: {
    /** The payload has any of the arrays `events`, `teams`, `competitions` and `channels`. */
    entitiesReceived(state, action) {
      mergeEntities(state, action.payload, false);
    },
    cachedEntitiesRead(state, action) {
      mergeEntities(state, action.payload, true);
    },
    /** Applies `EventState` objects. The higher revision wins. */
    eventStatesReceived(state, action) {
      for (const eventState of action.payload) {
        const { id } = eventState;
        const target = state.events[id]
          ? state.events
          : state.pendingEventStates;
        target[id] = applyEventState(target[id] ?? eventState, eventState);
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
