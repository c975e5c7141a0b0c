import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { InlineNotice } from '../../components/InlineNotice';
import { MenuRow } from '../../components/ui';
import { useAccountFailure } from '../../store/account/hooks';
import {
  selectPendingOperation,
  signOutRequested,
} from '../../store/account/slice';
import { selectQueue } from '../../store/sync/slice';
import { MIN_TOUCH_SIZE, spacing, useAppTheme } from '../../theme';

export function SignOutRow() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { colors } = useAppTheme();
  const failure = useAccountFailure();
  const isSigningOut = useSelector(selectPendingOperation) === 'signOut';
  const hasQueuedEdits = useSelector(selectQueue).length > 0;
  return (
    <>
      <MenuRow
        icon="logout"
        title={t('signOut')}
        subtitle={t('signOutHint')}
        trailing={
          isSigningOut ? (
            <ActivityIndicator color={colors.accent} style={styles.spinner} />
          ) : null
        }
        onPress={() => dispatch(signOutRequested())}
      />
      {failure?.operation === 'signOut' && hasQueuedEdits && (
        <InlineNotice
          isError
          title={t('failures.unsyncedEdits.title')}
          hint={t('failures.unsyncedEdits.hint')}
          action={{
            title: t('signOutAnyway'),
            onPress: () => dispatch(signOutRequested({ discardsEdits: true })),
          }}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { width: MIN_TOUCH_SIZE },
  notice: { margin: spacing.sm, marginTop: 0 },
});
