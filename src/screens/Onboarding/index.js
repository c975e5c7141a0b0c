import { useDispatch } from 'react-redux';
import { ActionButton } from '../../components/ui';
import { useTranslation } from 'react-i18next';
import { onboardingCompleted } from '../../store/onboarding/slice';

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();
  return (
    <ActionButton
      title={t('skip')}
      onPress={() => dispatch(onboardingCompleted())}
    />
  );
}
