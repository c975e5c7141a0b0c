import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Glyph, MenuRow, PanelSlice } from '../../components/ui';
import { createStylesHook, corners, spacing } from '../../theme';
import { markPanelEnds } from '../../utils/listItems';
import { OnboardingPage } from './OnboardingPage';

const BENEFITS = markPanelEnds([
  { key: 'reminder', icon: 'television-play' },
  { key: 'control', icon: 'tune-variant' },
  { key: 'quiet', icon: 'shield-check-outline' },
]);

export function AlertsStep() {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  return (
    <OnboardingPage name="alerts">
      <View style={styles.illustration}>
        <View style={styles.halo}>
          <View style={styles.halo}>
            <Glyph name="bell-ring" size={48} color="accent" />
          </View>
        </View>
      </View>
      {BENEFITS.map(({ key, icon, isFirst, isLast }) => (
        <PanelSlice key={key} isFirst={isFirst} isLast={isLast}>
          <MenuRow
            leading={<Glyph name={icon} size={24} color="accent" />}
            title={t(`alerts.benefits.${key}.title`)}
            subtitle={t(`alerts.benefits.${key}.hint`)}
          />
        </PanelSlice>
      ))}
    </OnboardingPage>
  );
}

const useStyles = createStylesHook(colors => ({
  illustration: {
    flexGrow: 1,
    paddingBottom: spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  halo: {
    padding: spacing.lg,
    borderRadius: corners.pill,
    backgroundColor: colors.accentTint,
  },
}));
