import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { InlineNotice } from './InlineNotice';
import { ActionButton, MenuRow, ModalSheet, ThemedText } from './ui';
import { useAccountFailure } from '../store/account/hooks';
import {
  deletionRequested,
  selectPendingOperation,
} from '../store/account/slice';
import { selectIsPlusActive } from '../store/plus/slice';
import { GUTTER, spacing } from '../theme';

function DeletionConfirmation({ onCancel }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const failure = useAccountFailure();
  const isDeleting = useSelector(selectPendingOperation) === 'deletion';
  const isPlusActive = useSelector(selectIsPlusActive);
  return (
    <View style={styles.content}>
      {isPlusActive && (
        <ThemedText variant="paragraph">
          {t('deletion.subscription')}
        </ThemedText>
      )}
      {failure?.operation === 'deletion' && (
        <InlineNotice
          isError
          title={t('failures.deletionFailed.title')}
          hint={t('failures.deletionFailed.hint')}
        />
      )}
      <ActionButton
        kind="danger"
        title={t('deletion.confirm')}
        isBusy={isDeleting}
        onPress={() => dispatch(deletionRequested())}
      />
      <ActionButton
        kind="secondary"
        title={t('deletion.cancel')}
        disabled={isDeleting}
        onPress={onCancel}
      />
    </View>
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation('account');
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  return (
    <>
      <MenuRow
        icon="trash-can-outline"
        color="danger"
        title={t('deletion.row')}
        onPress={() => setIsConfirming(true)}
      />
      <ModalSheet
        isOpen={isConfirming}
        title={t('deletion.title')}
        subtitle={t('deletion.body')}
        onClose={closeSheet}
      >
        <DeletionConfirmation onCancel={closeSheet} />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    gap: spacing.md,
  },
});
