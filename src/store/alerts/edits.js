import {
  alertPreferenceChanged,
  alertPreferenceRemoved,
  INHERITED_FLAGS,
} from '../records/alertPreferences';
import {
  ALERT_TYPES,
  isSubscribed,
  isSubscribedByInheritance,
  resolveInheritedAlert,
} from './precedence';

const createFlags = (types, value) =>
  Object.fromEntries(types.map(type => [type, value]));

const changeFlags = ({ scope, targetId }, flags) =>
  alertPreferenceChanged({ scope, targetId, flags });

const removePreference = ({ scope, targetId }) =>
  alertPreferenceRemoved({ scope, targetId });

/** Returns the action that drops the overrides of `target` and keeps it subscribed. */
export const resetAlerts = (rules, target) =>
  isSubscribedByInheritance(rules, target)
    ? removePreference(target)
    : changeFlags(target, INHERITED_FLAGS);

/** Returns the action that sets one type. As a first choice, it leaves the other types off. */
export function setAlertType(rules, target, type, isEnabled) {
  const otherFlags = isSubscribed(rules, target)
    ? {}
    : createFlags(ALERT_TYPES, false);
  return changeFlags(target, { ...otherFlags, [type]: isEnabled });
}

/** Returns the action that restores the inherited `types`, or all if none is inherited as on. */
export function enableAlerts(rules, target, types) {
  const inheritsAny = types.some(
    type => resolveInheritedAlert(rules, target, type).isEnabled,
  );
  return inheritsAny
    ? resetAlerts(rules, target)
    : changeFlags(target, createFlags(types, true));
}

/** Returns the action that turns every type off. */
export const disableAlerts = (rules, target) =>
  isSubscribedByInheritance(rules, target)
    ? changeFlags(target, createFlags(ALERT_TYPES, false))
    : removePreference(target);
