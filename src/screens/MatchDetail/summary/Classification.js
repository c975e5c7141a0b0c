import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Panel, ThemedText, Touchable } from '../../../components/ui';
import { formatResultTime } from '../../../sports/results';
import { useTeam } from '../../../store/entities/hooks';
import {
  createStylesHook,
  getTeamColors,
  corners,
  spacing,
} from '../../../theme';
import { getTeamName } from '../../../utils/names';
import { HeadingLabel, PanelHeading } from '../PanelHeading';

function ResultRow({ result, showsPoints }) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const navigation = useNavigation();
  const driver = useTeam(result.teamId);
  const team = useTeam(result.constructorId);
  const [backgroundColor] = getTeamColors(team ?? driver);
  const driverName = getTeamName(driver, t);
  const teamName = team && getTeamName(team, t);
  const time = formatResultTime(result, t);
  const points = result.points
    ? result.points.toLocaleString(t('common:language'))
    : null;
  const label = [
    !result.isDnf && result.position,
    driverName,
    teamName,
    time,
    points && t('classification.pointCount', { points }),
  ];
  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.push('Team', { teamId: driver.id })}
      style={styles.row}
    >
      <ThemedText variant="labelStrong" align="center" style={styles.position}>
        {result.isDnf ? '–' : result.position}
      </ThemedText>
      <View style={[styles.livery, { backgroundColor }]} />
      <View style={styles.names}>
        <ThemedText
          color={result.isDnf ? 'textSubdued' : 'text'}
          numberOfLines={1}
        >
          {driverName}
        </ThemedText>
        {team && (
          <ThemedText variant="detail" color="textSubdued" numberOfLines={1}>
            {teamName}
          </ThemedText>
        )}
      </View>
      <ThemedText
        variant="label"
        color={result.isDnf ? 'danger' : 'textSubdued'}
      >
        {time}
      </ThemedText>
      {showsPoints && (
        <ThemedText variant="labelStrong" align="right" style={styles.points}>
          {points}
        </ThemedText>
      )}
    </Touchable>
  );
}

export function Classification({ match }) {
  const { t } = useTranslation('match');
  const styles = useStyles();
  const { results } = match.detail;
  const showsPoints = results.some(result => result.points > 0);
  return (
    <Panel>
      <PanelHeading title={t('classification.driver')}>
        <HeadingLabel>{t('classification.time')}</HeadingLabel>
        {showsPoints && (
          <HeadingLabel align="right" style={styles.points}>
            {t('classification.points')}
          </HeadingLabel>
        )}
      </PanelHeading>
      {results.map(result => (
        <ResultRow
          key={result.teamId}
          result={result}
          showsPoints={showsPoints}
        />
      ))}
    </Panel>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
    flexDirection: 'row',
    alignItems: 'center',
  },
  position: { minWidth: 22 },
  livery: {
    width: 4,
    height: 28,
    marginHorizontal: spacing.sm,
    borderRadius: corners.pill,
  },
  names: { flex: 1, paddingRight: spacing.sm },
  points: { minWidth: 34 },
}));
