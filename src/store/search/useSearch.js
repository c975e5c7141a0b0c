import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isNamedCompetition } from '../../api/leagues';
import { createSearchQuery } from '../../api/search';
import { selectCompetitions, selectTeams } from '../entities/selectors';
import { useQuery } from '../queries/useQuery';
import { findByName, foldText } from './matching';
import { localSearchStarted } from './slice';

const DEBOUNCE_MS = 250;
const MIN_TEXT_LENGTH = 2;
const MAX_TEXT_LENGTH = 100;
const NO_RESULTS = { teams: [], competitions: [] };

function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const update = debounce(setDebouncedValue, DEBOUNCE_MS);
    update(value);
    return update.cancel;
  }, [value]);
  return debouncedValue;
}

/**
 * Searches teams and competitions as `text` is typed. Each text is a query of its own, so a slow
 * reply cannot replace a later one.
 *
 * `status` is `idle` (fewer than 2 characters), `loading` (the previous results stay), `ready`,
 * or `offline` or `failed`, in which case the results are the matching cached entities.
 */
export function useSearch(text) {
  const dispatch = useDispatch();
  const typedKey = foldText(text).slice(0, MAX_TEXT_LENGTH);
  const key = useDebouncedValue(typedKey);
  const isIdle = typedKey.length < MIN_TEXT_LENGTH;
  const query = useQuery(
    key.length < MIN_TEXT_LENGTH ? null : createSearchQuery(key),
  );
  const isLocal = query.status === 'offline' || query.status === 'failed';
  const teams = useSelector(selectTeams);
  const competitions = useSelector(selectCompetitions);

  useEffect(() => {
    if (isLocal) {
      dispatch(localSearchStarted());
    }
  }, [dispatch, isLocal]);

  const [lastReply, setLastReply] = useState(null);
  const reply = isIdle ? null : (query.data ?? lastReply);
  if (reply !== lastReply) {
    setLastReply(reply);
  }

  const results = useMemo(() => {
    if (isLocal && !isIdle) {
      return {
        teams: findByName(Object.values(teams), typedKey),
        competitions: findByName(
          Object.values(competitions).filter(isNamedCompetition),
          typedKey,
        ),
      };
    }
    return reply
      ? {
          teams: reply.teamIds.map(id => teams[id]),
          competitions: reply.competitionIds.map(id => competitions[id]),
        }
      : NO_RESULTS;
  }, [competitions, isIdle, isLocal, reply, teams, typedKey]);

  const status = isLocal || key === typedKey ? query.status : 'loading';
  return {
    ...results,
    status: isIdle ? 'idle' : status,
    refresh: query.refresh,
  };
}
