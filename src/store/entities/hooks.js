import { useSelector } from 'react-redux';
import {
  selectChannels,
  selectCompetitions,
  selectEventPhase,
  selectEvents,
  selectTeams,
} from './selectors';

/** @returns {import('../../api/events').Event | undefined} */
export const useEvent = id => useSelector(state => selectEvents(state)[id]);

/** @returns {import('../../api/catalog').Team | undefined} */
export const useTeam = id => useSelector(state => selectTeams(state)[id]);

/** @returns {import('../../api/catalog').Competition | undefined} */
export const useCompetition = id =>
  useSelector(state => selectCompetitions(state)[id]);

/** @returns {import('../../api/catalog').Channel | undefined} */
export const useChannel = id => useSelector(state => selectChannels(state)[id]);

export const useEventPhase = id =>
  useSelector(state => selectEventPhase(state, id));
