import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  ALERT_ICONS,
  AlertSwitch,
} from '../../components/AlertBell/AlertSwitch';
import { DeliveryNotice } from '../../components/AlertBell/DeliveryNotice';
import { usePermissionPrompt } from '../../components/AlertBell/usePermissionPrompt';
import {
  ActionButton,
  MenuRow,
  Panel,
  ListHeading,
  RowDivider,
  ThemedText,
} from '../../components/ui';
import { selectUser } from '../../store/account/slice';
import { ALERT_TYPES, getDefaultFlag } from '../../store/alerts/precedence';
import { selectAlertRules } from '../../store/alerts/selectors';
import {
  selectCanReceivePushes,
  selectIsPermitted,
} from '../../store/alerts/slice';
import { alertPreferenceChanged } from '../../store/records/alertPreferences';
import { GUTTER, spacing } from '../../theme';

function PermissionBanner() {
  const { icon, title, hint, action } = usePermissionPrompt();
  return (
    <Panel style={styles.banner}>
      <MenuRow icon={icon} title={title} subtitle={hint} />
      <ActionButton {...action} style={styles.bannerAction} />
    </Panel>
  );
}

export function AlertsSection() {
  const { t } = useTranslation('alerts');
  const dispatch = useDispatch();
  const rules = useSelector(selectAlertRules);
  const isPermitted = useSelector(selectIsPermitted);
  const canReceivePushes = useSelector(selectCanReceivePushes);
  const isGuest = !useSelector(selectUser);

  const renderSwitch = type => {
    // Without pushes, `kickoff` still governs the reminder.
    const isReminder = isPermitted && !canReceivePushes && type === 'kickoff';
    const isAvailable = isReminder || canReceivePushes;
    const name = isReminder ? 'reminder' : type;
    return (
      <AlertSwitch
        icon={ALERT_ICONS[name]}
        title={t(`types.${name}`)}
        detail={t(`hints.${name}`)}
        isOn={isAvailable && getDefaultFlag(rules, type)}
        disabled={!isAvailable}
        onChange={isOn =>
          dispatch(
            alertPreferenceChanged({
              scope: 'default',
              flags: { [type]: isOn },
            }),
          )
        }
      />
    );
  };

  return (
    <View>
      <ListHeading title={t('settings.title')} />
      {isPermitted ? (
        <DeliveryNotice limitation={canReceivePushes ? null : 'noPush'} />
      ) : (
        <PermissionBanner />
      )}
      <Panel>
        {ALERT_TYPES.map((type, index) => (
          <Fragment key={type}>
            {index > 0 && <RowDivider />}
            {renderSwitch(type)}
          </Fragment>
        ))}
      </Panel>
      <ThemedText variant="detail" color="textSubdued" style={styles.footnote}>
        {t('settings.hint')}
        {isGuest && ` ${t('settings.guestHint')}`}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: spacing.xs },
  bannerAction: { margin: GUTTER, marginTop: spacing.xs },
  footnote: { paddingHorizontal: GUTTER, paddingBottom: spacing.lg },
});
