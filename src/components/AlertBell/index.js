import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { resolveAlert } from '../../store/alerts/precedence';
import { selectAlertRules } from '../../store/alerts/selectors';
import {
  permissionRequested,
  selectPermission,
} from '../../store/alerts/slice';
import { triggerSelectionHaptic } from '../../utils/haptics';
import { GlyphButton, ModalSheet } from '../ui';
import { AlertChoices } from './AlertChoices';
import { PermissionPrompt } from './PermissionPrompt';
import { useAlertTarget } from './useAlertTarget';

/** `scope` is `event` or `team`. `color` and `activeColor` are the icon's when off and on. */
export function AlertBell({
  scope,
  targetId,
  color = 'text',
  activeColor = 'accent',
}) {
  const { t } = useTranslation('alerts');
  const dispatch = useDispatch();
  // A recycled list row must not show its open sheet for another event.
  const [openTargetId, setOpenTargetId] = useState(null);
  const permission = useSelector(selectPermission);
  const rules = useSelector(selectAlertRules);
  const subject = useAlertTarget(scope, targetId);
  if (!subject) {
    return null;
  }

  const { target, name, types } = subject;
  const isGranted = permission === 'granted';
  const isActive =
    isGranted &&
    types.some(type => resolveAlert(rules, target, type).isEnabled);
  const openSheet = () => {
    triggerSelectionHaptic();
    setOpenTargetId(targetId);
    if (permission === 'undetermined') {
      dispatch(permissionRequested());
    }
  };

  return (
    <>
      <GlyphButton
        icon={isActive ? 'bell-ring' : 'bell-outline'}
        color={isActive ? activeColor : color}
        label={t(isActive ? 'bell.on' : 'bell.off', { name })}
        onPress={openSheet}
      />
      <ModalSheet
        isOpen={openTargetId === targetId}
        title={t(`sheet.title.${scope}`)}
        subtitle={name}
        onClose={() => setOpenTargetId(null)}
      >
        {isGranted ? (
          <AlertChoices {...subject} isActive={isActive} />
        ) : (
          <PermissionPrompt />
        )}
      </ModalSheet>
    </>
  );
}
