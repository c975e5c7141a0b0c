import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeForm, FormBadges } from '../../components/FormBadges';
import { TeamCrest } from '../../components/TeamCrest';
import { Panel, ThemedText } from '../../components/ui';
import {
  createStylesHook,
  getReadableColor,
  getTeamColors,
  corners,
  spacing,
} from '../../theme';
import { describeOrigin } from '../../utils/countries';
import { getTeamName } from '../../utils/names';

/** The crest and name on the team's colour, above its form. */
export function TeamBanner({ team, form }) {
  const { t } = useTranslation('team');
  const styles = useStyles();
  const [backgroundColor, stripeColor] = getTeamColors(team);
  const textStyle = { color: getReadableColor(backgroundColor) };
  return (
    <Panel>
      <View
        style={[styles.banner, { backgroundColor, borderColor: stripeColor }]}
      >
        <View style={styles.crest}>
          <TeamCrest team={team} size={56} />
        </View>
        <View style={styles.names}>
          <ThemedText variant="title" role="heading" style={textStyle}>
            {getTeamName(team, t)}
          </ThemedText>
          <ThemedText variant="label" style={textStyle}>
            {describeOrigin(team, t)}
          </ThemedText>
        </View>
      </View>
      {form !== '' && (
        <View accessible aria-label={describeForm(form, t)} style={styles.form}>
          <ThemedText variant="labelStrong">{t('form')}</ThemedText>
          <FormBadges form={form} size={26} />
        </View>
      )}
    </Panel>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    padding: spacing.lg,
    borderBottomWidth: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
  },
  crest: {
    padding: 10,
    borderRadius: corners.pill,
    backgroundColor: colors.surface,
  },
  names: { flex: 1, gap: spacing.xs },
  form: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
