import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { InlineNotice } from '../../components/InlineNotice';
import { ActionButton, ThemedText } from '../../components/ui';
import { selectIsOnline } from '../../store/device/slice';
import {
  productRequested,
  purchaseRequested,
  restoreRequested,
  selectPendingTransaction,
  selectProduct,
  selectTransactionOutcome,
} from '../../store/plus/slice';
import { createStylesHook, spacing, useAppTheme } from '../../theme';

const ERROR_OUTCOMES = ['denied', 'refused', 'failed'];

function OutcomeNotice({ outcome, action }) {
  const { t } = useTranslation('plus');
  return (
    <InlineNotice
      isError={ERROR_OUTCOMES.includes(outcome)}
      title={t(`outcomes.${outcome}.title`)}
      hint={t(`outcomes.${outcome}.hint`)}
      action={action}
    />
  );
}

function PlanRow({ localizedPrice }) {
  const { t } = useTranslation('plus');
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <View accessible style={styles.plan}>
      <View style={styles.planTexts}>
        <ThemedText variant="heading">{t('plan')}</ThemedText>
        <ThemedText variant="detail" color="textSubdued">
          {t('terms')}
        </ThemedText>
      </View>
      {localizedPrice ? (
        <ThemedText variant="title">
          {t('perMonth', { price: localizedPrice })}
        </ThemedText>
      ) : (
        <ActivityIndicator
          aria-label={t('common:loading')}
          color={colors.accent}
        />
      )}
    </View>
  );
}

export function PurchaseActions() {
  const { t } = useTranslation('plus');
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const product = useSelector(selectProduct);
  const pendingTransaction = useSelector(selectPendingTransaction);
  const outcome = useSelector(selectTransactionOutcome);

  useEffect(() => {
    if (isOnline) {
      dispatch(productRequested());
    }
  }, [dispatch, isOnline]);

  if (!isOnline) {
    return (
      <InlineNotice
        icon="cloud-off-outline"
        title={t('offline.title')}
        hint={t('offline.hint')}
      />
    );
  }
  if (product.status === 'unavailable') {
    return <OutcomeNotice outcome="unavailable" />;
  }
  if (product.status === 'failed') {
    return (
      <OutcomeNotice
        outcome="failed"
        action={{
          title: t('common:retry'),
          onPress: () => dispatch(productRequested()),
        }}
      />
    );
  }
  return (
    <>
      {outcome && <OutcomeNotice outcome={outcome} />}
      <PlanRow localizedPrice={product.localizedPrice} />
      <ActionButton
        title={t(pendingTransaction === 'purchase' ? 'pending' : 'buy')}
        isBusy={pendingTransaction === 'purchase'}
        disabled={
          product.status === 'loading' || pendingTransaction === 'restore'
        }
        onPress={() => dispatch(purchaseRequested())}
      />
      <ActionButton
        kind="plain"
        title={t('restore')}
        isBusy={pendingTransaction === 'restore'}
        disabled={pendingTransaction === 'purchase'}
        onPress={() => dispatch(restoreRequested())}
      />
    </>
  );
}

const useStyles = createStylesHook(() => ({
  plan: {
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  planTexts: { flex: 1, gap: 2 },
}));
