import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { getSportDefinition } from '../../sports';
import {
  disableAlerts,
  enableAlerts,
  resetAlerts,
  setAlertType,
} from '../../store/alerts/edits';
import { resolveAlert } from '../../store/alerts/precedence';
import { selectAlertRules } from '../../store/alerts/selectors';
import { GUTTER, spacing } from '../../theme';
import { ActionButton, RowDivider } from '../ui';
import { ALERT_ICONS, AlertSwitch } from './AlertSwitch';
import { DeliveryNotice } from './DeliveryNotice';

/** The sheet's switches. The props other than `isActive` come from `useAlertTarget`. */
export function AlertChoices({ target, sportId, types, limitation, isActive }) {
  const { t } = useTranslation('alerts');
  const dispatch = useDispatch();
  const rules = useSelector(selectAlertRules);
  const setAll = isOn =>
    dispatch(
      isOn ? enableAlerts(rules, target, types) : disableAlerts(rules, target),
    );

  if (limitation) {
    return (
      <>
        <DeliveryNotice limitation={limitation} />
        {types.length > 0 && (
          <AlertSwitch
            icon={ALERT_ICONS.reminder}
            title={t('types.reminder')}
            detail={t('hints.reminder')}
            isOn={isActive}
            onChange={setAll}
          />
        )}
      </>
    );
  }

  const alerts = types.map(type => ({
    type,
    ...resolveAlert(rules, target, type),
  }));
  const isOverridden = ({ source }) => source === target.scope;
  return (
    <>
      <DeliveryNotice />
      <AlertSwitch
        icon={isActive ? 'bell-ring' : 'bell-outline'}
        title={t(`sheet.all.${target.scope}`)}
        isOn={isActive}
        onChange={setAll}
      />
      <RowDivider />
      {alerts.map(alert => (
        <AlertSwitch
          key={alert.type}
          icon={
            alert.type === 'goal'
              ? getSportDefinition(sportId).icon
              : ALERT_ICONS[alert.type]
          }
          title={t([
            `sportTypes.${sportId}.${alert.type}`,
            `types.${alert.type}`,
          ])}
          detail={
            alert.source &&
            t(
              `sheet.${isOverridden(alert) ? 'overridden' : 'inherited'}.${alert.source}`,
            )
          }
          isDetailAccented={isOverridden(alert)}
          isOn={alert.isEnabled}
          onChange={isOn =>
            dispatch(setAlertType(rules, target, alert.type, isOn))
          }
        />
      ))}
      <ActionButton
        kind="secondary"
        icon="restore"
        title={t('sheet.reset')}
        disabled={!alerts.some(isOverridden)}
        onPress={() => dispatch(resetAlerts(rules, target))}
        style={styles.reset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  reset: { marginHorizontal: GUTTER, marginTop: spacing.sm },
});
