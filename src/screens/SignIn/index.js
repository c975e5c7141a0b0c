import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { InlineNotice } from '../../components/InlineNotice';
import { PromotionLayout } from '../../components/PromotionLayout';
import { ActionButton } from '../../components/ui';
import { useGoBackWhen } from '../../navigation/useGoBackWhen';
import { useServices } from '../../services/context';
import { useAccountFailure } from '../../store/account/hooks';
import {
  selectPendingOperation,
  selectUser,
  signInRequested,
} from '../../store/account/slice';
import { selectIsOnline } from '../../store/device/slice';
import { DevicesArtwork } from './DevicesArtwork';
import { ProviderButton } from './ProviderButton';

const BENEFIT_ICONS = {
  favorites: 'star',
  alerts: 'bell-ring',
  privacy: 'shield-check',
};

function SignInNotice({ providers, isOnline }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const failure = useAccountFailure();
  if (providers.length === 0) {
    return (
      <InlineNotice
        title={t('signIn.unavailable')}
        hint={t('signIn.unavailableHint')}
      />
    );
  }
  if (!isOnline) {
    return (
      <InlineNotice
        icon="cloud-off-outline"
        title={t('signIn.offline')}
        hint={t('signIn.offlineHint')}
      />
    );
  }
  return (
    failure && (
      <InlineNotice
        isError
        title={t(`failures.${failure.reason}.title`)}
        hint={t(`failures.${failure.reason}.hint`)}
        action={{
          title: t('common:retry'),
          onPress: () => dispatch(signInRequested(failure.operation)),
        }}
      />
    )
  );
}

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const { providers } = useServices().identity;
  const isOnline = useSelector(selectIsOnline);
  const pendingOperation = useSelector(selectPendingOperation);
  useGoBackWhen(useSelector(selectUser) !== null);

  return (
    <PromotionLayout
      headerTitle={t('signIn.row')}
      artwork={<DevicesArtwork />}
      title={t('signIn.title')}
      benefits={Object.entries(BENEFIT_ICONS).map(([name, icon]) => ({
        icon,
        title: t(`signIn.benefits.${name}`),
      }))}
    >
      <SignInNotice providers={providers} isOnline={isOnline} />
      {providers.map(provider => (
        <ProviderButton
          key={provider}
          provider={provider}
          isBusy={pendingOperation === provider}
          disabled={!isOnline || pendingOperation !== null}
          onPress={() => dispatch(signInRequested(provider))}
        />
      ))}
      <ActionButton
        kind="plain"
        title={t('signIn.continueAsGuest')}
        disabled={pendingOperation !== null}
        onPress={() => navigation.goBack()}
      />
    </PromotionLayout>
  );
}
