import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { describeForm, FormBadges } from '../../../components/FormBadges';
import { TeamCrest } from '../../../components/TeamCrest';
import { ThemedText, Touchable } from '../../../components/ui';
import { useTeam } from '../../../store/entities/hooks';
import { selectFavoriteIds } from '../../../store/records/selectors';
import { createStylesHook, MIN_TOUCH_SIZE, useAppTheme } from '../../../theme';
import { getTeamName } from '../../../utils/names';
import { formatCell } from './columns';
import { ZONE_COLORS } from './zoneColors';

const HEADER_TEXT = {
  variant: 'detail',
  color: 'textSubdued',
  numberOfLines: 1,
};

/** Hidden from screen readers, because each row names its own figures. */
export function StandingsHeader({ firstTeamId, plan }) {
  const { t } = useTranslation('leagues', { keyPrefix: 'standings' });
  const styles = useStyles();
  const isAthlete = useTeam(firstTeamId).kind === 'athlete';
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <ThemedText {...HEADER_TEXT} style={styles.position}>
        #
      </ThemedText>
      <ThemedText {...HEADER_TEXT} style={styles.name}>
        {t(isAthlete ? 'athlete' : 'team')}
      </ThemedText>
      {plan.columns.map(({ key, width }) => (
        <ThemedText key={key} {...HEADER_TEXT} align="center" style={{ width }}>
          {t(`columns.${key}.short`)}
        </ThemedText>
      ))}
      {plan.hasForm && (
        <ThemedText
          {...HEADER_TEXT}
          align="center"
          style={{ width: plan.formWidth }}
        >
          {t('form')}
        </ThemedText>
      )}
    </View>
  );
}

function describeRow(row, name, plan, t) {
  return [
    `${row.position}. ${name}`,
    ...plan.columns.map(
      ({ key }) =>
        `${t(`standings.columns.${key}.long`)} ${formatCell(row, key)}`,
    ),
    row.zone && t(`standings.zones.${row.zone}`),
    plan.hasForm && row.form && describeForm(row.form, t),
  ]
    .filter(Boolean)
    .join(', ');
}

export function TableRow({ row, plan }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const team = useTeam(row.teamId);
  const isFavorite = useSelector(selectFavoriteIds).team.includes(team.id);
  return (
    <Touchable
      label={describeRow(row, getTeamName(team, t), plan, t)}
      onPress={() => navigation.push('Team', { teamId: team.id })}
      style={[styles.row, isFavorite && styles.favorite]}
    >
      {row.zone && (
        <View
          style={[
            styles.zone,
            { backgroundColor: colors[ZONE_COLORS[row.zone]] },
          ]}
        />
      )}
      <ThemedText variant="label" numberOfLines={1} style={styles.position}>
        {row.position}
      </ThemedText>
      {plan.hasCrests && <TeamCrest team={team} size={20} />}
      <ThemedText
        variant="label"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.8}
        style={[styles.name, plan.hasCrests && styles.afterCrest]}
      >
        {getTeamName(team, t, { isShort: true })}
      </ThemedText>
      {plan.columns.map(({ key, width }) => (
        <ThemedText
          key={key}
          variant={key === 'points' ? 'labelStrong' : 'detail'}
          align="center"
          numberOfLines={1}
          style={{ width }}
        >
          {formatCell(row, key)}
        </ThemedText>
      ))}
      {plan.hasForm && (
        <View style={{ width: plan.formWidth }}>
          <FormBadges form={row.form} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: 6,
    flexDirection: 'row',
    alignItems: 'center',
  },
  header: { minHeight: 36 },
  favorite: { backgroundColor: colors.accentTint },
  zone: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  position: { width: 32, textAlign: 'center' },
  name: { flex: 1 },
  afterCrest: { marginLeft: 6 },
}));
