import { getEventPhase } from '../../utils/eventPhase';
import { selectNow } from '../device/slice';

export const selectEvents = state => state.entities.events;
export const selectTeams = state => state.entities.teams;
export const selectCompetitions = state => state.entities.competitions;
export const selectChannels = state => state.entities.channels;

export const selectEventPhase = (state, eventId) =>
  getEventPhase(state.entities.events[eventId], selectNow(state));
