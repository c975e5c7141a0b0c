import { getPreferenceKey } from '../records/alertPreferences';

/**
 * The user's rules. `preferences` holds the undeleted records by `getPreferenceKey`.
 * @typedef {{ followedTeamIds: string[], preferences: Record<string, object> }} AlertRules
 *
 * What a bell belongs to. `teamIds` is the team itself, or an event's participants.
 * @typedef {{ scope: 'team' | 'event', targetId: string, teamIds: string[] }} AlertTarget
 */

export const ALERT_TYPES = [
  'kickoff',
  'goal',
  'halftime',
  'periodEnd',
  'fulltime',
];

const getPreference = (rules, scope, targetId) =>
  rules.preferences[getPreferenceKey({ scope, targetId })];

const getFlag = (rules, scope, targetId, type) =>
  getPreference(rules, scope, targetId)?.[type] ?? null;

export const getDefaultFlag = (rules, type) =>
  getFlag(rules, 'default', null, type) ?? true;

export const createTeamTarget = teamId => ({
  scope: 'team',
  targetId: teamId,
  teamIds: [teamId],
});

export const createEventTarget = event => ({
  scope: 'event',
  targetId: event.id,
  teamIds: [
    event.homeTeamId,
    event.awayTeamId,
    ...event.leaders.flatMap(leader => [leader.teamId, leader.constructorId]),
  ].filter(Boolean),
});

/** The teams through which `target` is subscribed, apart from its own preference. */
function listSubscribedTeamIds(rules, { scope, teamIds }) {
  return teamIds.filter(
    id =>
      rules.followedTeamIds.includes(id) ||
      (scope === 'event' && getPreference(rules, 'team', id)),
  );
}

export const isSubscribedByInheritance = (rules, target) =>
  listSubscribedTeamIds(rules, target).length > 0;

export const isSubscribed = (rules, target) =>
  Boolean(getPreference(rules, target.scope, target.targetId)) ||
  isSubscribedByInheritance(rules, target);

/** The `{ isEnabled, source }` that `target` has for `type` unless it overrides it. */
export function resolveInheritedAlert(rules, target, type) {
  const defaultFlag = getDefaultFlag(rules, type);
  const teamIds =
    target.scope === 'event' ? listSubscribedTeamIds(rules, target) : [];
  const teamFlags = teamIds.map(id => getFlag(rules, 'team', id, type));
  return teamFlags.every(flag => flag === null)
    ? { isEnabled: defaultFlag, source: 'default' }
    : {
        isEnabled: teamFlags.some(flag => flag ?? defaultFlag),
        source: 'team',
      };
}

/**
 * Returns `{ isEnabled, source }`, as the server decides it: event over team over default, and
 * either of two teams suffices. `source` is the deciding scope, or null without a subscription.
 */
export function resolveAlert(rules, target, type) {
  if (!isSubscribed(rules, target)) {
    return { isEnabled: false, source: null };
  }
  const flag = getFlag(rules, target.scope, target.targetId, type);
  return flag === null
    ? resolveInheritedAlert(rules, target, type)
    : { isEnabled: flag, source: target.scope };
}
