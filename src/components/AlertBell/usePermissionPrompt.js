import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import {
  permissionRequested,
  selectPermission,
  systemSettingsRequested,
} from '../../store/alerts/slice';

/** The `{ icon, title, hint, action }` to show while notifications are not permitted. */
export function usePermissionPrompt() {
  const { t } = useTranslation('alerts');
  const dispatch = useDispatch();
  const isDenied = useSelector(selectPermission) === 'denied';
  const textKey = isDenied ? 'permission.denied' : 'permission.undetermined';
  return {
    icon: isDenied ? 'bell-off-outline' : 'bell-badge-outline',
    title: t(`${textKey}.title`),
    hint: t(`${textKey}.hint`),
    action: {
      title: t(`${textKey}.action`),
      onPress: () =>
        dispatch(isDenied ? systemSettingsRequested() : permissionRequested()),
    },
  };
}
