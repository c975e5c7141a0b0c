import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { InlineNotice } from '../../components/InlineNotice';
import { PlusBadge } from '../../components/PlusBadge';
import { PromotionLayout } from '../../components/PromotionLayout';
import { ActionButton, Glyph, ThemedText } from '../../components/ui';
import { selectActiveEntitlement } from '../../store/plus/slice';
import { createStylesHook, corners, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { PurchaseActions } from './PurchaseActions';

const BENEFIT_ICONS = {
  noAds: 'advertisements-off',
  moreMatches: 'view-agenda',
  allDevices: 'cellphone-link',
};

function PlusArtwork({ isActive }) {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={styles.logo}>
        <View style={styles.icon}>
          <Glyph name="lightning-bolt" size={34} color="accentForeground" />
        </View>
        <ThemedText variant="scoreboard" style={styles.wordmark}>
          naklen{' '}
          <ThemedText variant="scoreboard" color="accent">
            plus
          </ThemedText>
        </ThemedText>
      </View>
      {isActive && <PlusBadge />}
    </>
  );
}

function SubscriptionStatus({ expiresAt, onDone }) {
  const { t } = useTranslation('plus');
  return (
    <>
      <InlineNotice
        icon="calendar-check"
        title={
          expiresAt
            ? t('validUntil', {
                date: formatDate(expiresAt, 'dayMonthYear', t),
              })
            : t('name')
        }
        hint={t('manageHint')}
      />
      <ActionButton title={t('common:done')} onPress={onDone} />
    </>
  );
}

export function PlusScreen({ navigation }) {
  const { t } = useTranslation('plus');
  const entitlement = useSelector(selectActiveEntitlement);
  return (
    <PromotionLayout
      headerTitle={t('name')}
      artwork={<PlusArtwork isActive={Boolean(entitlement)} />}
      title={t(entitlement ? 'activeTitle' : 'title')}
      benefits={Object.entries(BENEFIT_ICONS).map(([name, icon]) => ({
        icon,
        title: t(`benefits.${name}.title`),
        hint: t(`benefits.${name}.hint`),
      }))}
    >
      {entitlement ? (
        <SubscriptionStatus
          expiresAt={entitlement.plusExpiresAt}
          onDone={() => navigation.goBack()}
        />
      ) : (
        <PurchaseActions />
      )}
    </PromotionLayout>
  );
}

const useStyles = createStylesHook(colors => ({
  logo: { alignItems: 'center', gap: spacing.xs },
  icon: {
    width: 56,
    height: 56,
    borderRadius: corners.panel,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
  wordmark: { letterSpacing: -1.5 },
}));
