import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeEvent } from '../../../components/EventRow/statusLabel';
import { TeamCrest } from '../../../components/TeamCrest';
import { Panel, ThemedText, Touchable } from '../../../components/ui';
import {
  formatScore,
  getOutcome,
  getScore,
  SIDES,
} from '../../../sports/results';
import { useEvent, useTeam } from '../../../store/entities/hooks';
import {
  createStylesHook,
  corners,
  spacing,
  useAppTheme,
} from '../../../theme';
import { getTeamName } from '../../../utils/names';
import { PanelHeading } from '../PanelHeading';

function FormResult({ eventId, teamId }) {
  const { t } = useTranslation('sports');
  const styles = useStyles();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const event = useEvent(eventId);
  const teams = {
    home: useTeam(event.homeTeamId),
    away: useTeam(event.awayTeamId),
  };
  const opponent = event.homeTeamId === teamId ? teams.away : teams.home;
  const hasScore = event.homeScore !== null;
  const outcome = getOutcome(event, teamId);
  return (
    <Touchable
      label={describeEvent(
        event,
        teams,
        { text: t(`outcomes.${outcome}.name`) },
        t,
      )}
      onPress={() => navigation.push('MatchDetail', { eventId })}
      style={styles.result}
    >
      <View style={styles.marks}>
        <View style={[styles.badge, { backgroundColor: colors[outcome] }]}>
          <ThemedText variant="badge" color="onBrand">
            {t(`outcomes.${outcome}.letter`)}
          </ThemedText>
        </View>
        {opponent && hasScore && <TeamCrest team={opponent} />}
      </View>
      <ThemedText variant="detail" color="textSubdued" numberOfLines={1}>
        {hasScore
          ? formatScore(getScore(event))
          : opponent?.name.split(' ').at(-1)}
      </ThemedText>
    </Touchable>
  );
}

/** Each side's last results with the opponent's crest or surname, newest first. */
export function RecentForm({ match }) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const { detail, teams } = match;
  return (
    <Panel>
      <PanelHeading title={t('form')} />
      {SIDES.filter(side => detail[`${side}FormIds`].length > 0).map(side => (
        <View key={side} style={styles.side}>
          <ThemedText variant="labelStrong" numberOfLines={1}>
            {getTeamName(teams[side], t)}
          </ThemedText>
          <View style={styles.results}>
            {detail[`${side}FormIds`].map(id => (
              <FormResult key={id} eventId={id} teamId={teams[side].id} />
            ))}
          </View>
        </View>
      ))}
    </Panel>
  );
}

const useStyles = createStylesHook(colors => ({
  side: {
    padding: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  results: { flexDirection: 'row' },
  result: {
    width: '20%',
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  badge: {
    width: 20,
    height: 20,
    borderRadius: corners.chip - 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
