import { createAction, createSlice } from '@reduxjs/toolkit';
import { stateRestored } from '../persistence/actions';
import { foldText } from './matching';

const MAX_RECENT_COUNT = 10;

/** The server cannot be reached, so a search needs the cached teams and competitions. */
export const localSearchStarted = createAction(
  'recentSearches/localSearchStarted',
);

const omitSearch = (searches, text) =>
  searches.filter(search => foldText(search) !== foldText(text));

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: [],
  reducers: {
    searchSaved: (state, { payload: text }) =>
      [text.trim(), ...omitSearch(state, text)].slice(0, MAX_RECENT_COUNT),
    searchRemoved: (state, { payload: text }) => omitSearch(state, text),
    searchesReplaced: (state, action) => action.payload,
  },
  extraReducers: builder =>
    builder.addCase(
      stateRestored,
      (state, action) => action.payload.recentSearches ?? state,
    ),
  selectors: { selectRecentSearches: state => state },
});

export const { searchSaved, searchRemoved, searchesReplaced } =
  recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
