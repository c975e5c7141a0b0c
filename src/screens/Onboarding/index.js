import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Screen } from '../../components/Screen';
import { ActionButton, GlyphButton } from '../../components/ui';
import { Wordmark } from '../../components/Wordmark';
import { useTabBarOffset } from '../../navigation/useBottomClearance';
import { permissionRequested } from '../../store/alerts/slice';
import { onboardingCompleted } from '../../store/onboarding/slice';
import { toastDismissed } from '../../store/toast/slice';
import { createStylesHook, GUTTER, corners, spacing } from '../../theme';
import { useBackButton } from '../../utils/useBackButton';
import { AlertsStep } from './AlertsStep';
import { FavoritesStep } from './FavoritesStep';
import { SportsStep } from './SportsStep';

const STEPS = [SportsStep, FavoritesStep, AlertsStep];

export function OnboardingScreen() {
  const { t } = useTranslation('onboarding');
  const dispatch = useDispatch();
  const styles = useStyles();
  const paddingBottom = useTabBarOffset();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;

  const goBack = () => setStepIndex(stepIndex - 1);
  const goForward = () => {
    // The toast would cover the next step's buttons.
    dispatch(toastDismissed());
    setStepIndex(stepIndex + 1);
  };
  const complete = () => dispatch(onboardingCompleted());
  const allowAlerts = () => {
    dispatch(permissionRequested());
    complete();
  };
  useBackButton(goBack, stepIndex > 0);

  return (
    <Screen>
      <View style={[styles.header, stepIndex > 0 && styles.headerWithBack]}>
        {stepIndex > 0 && (
          <GlyphButton
            icon="arrow-left"
            label={t('common:back')}
            onPress={goBack}
          />
        )}
        <Wordmark />
        {!isLastStep && (
          <ActionButton
            kind="plain"
            title={t('skip')}
            onPress={complete}
            style={styles.skip}
          />
        )}
      </View>
      <View
        accessible
        aria-label={t('progress', { step: stepIndex + 1, total: STEPS.length })}
        style={styles.progress}
      >
        {STEPS.map((_step, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              index <= stepIndex && styles.reachedSegment,
            ]}
          />
        ))}
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <Step />
        <View style={[styles.footer, { paddingBottom }]}>
          {isLastStep ? (
            <>
              <ActionButton
                icon="bell-ring-outline"
                title={t('alerts.allow')}
                onPress={allowAlerts}
              />
              <ActionButton
                kind="plain"
                title={t('alerts.decline')}
                onPress={complete}
              />
            </>
          ) : (
            <ActionButton title={t('continue')} onPress={goForward} />
          )}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    minHeight: 56,
    paddingLeft: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
  },
  headerWithBack: { paddingLeft: spacing.xs },
  skip: { marginLeft: 'auto', paddingHorizontal: GUTTER },
  progress: {
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.xs,
    flexDirection: 'row',
    gap: spacing.xs,
  },
  segment: {
    flex: 1,
    height: 4,
    borderRadius: corners.pill,
    backgroundColor: colors.border,
  },
  reachedSegment: { backgroundColor: colors.accent },
  body: { flex: 1 },
  footer: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    gap: spacing.xs,
  },
}));
