import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Glyph, ThemedText } from '../../../components/ui';
import { selectTeams } from '../../../store/entities/selectors';
import { spacing } from '../../../theme';
import { getTeamName } from '../../../utils/names';
import { ZONE_COLORS } from './zoneColors';

/** The legend of the zones in `rows`, and a footnote for each deduction. */
export function TableFooter({ rows }) {
  const { t } = useTranslation('leagues');
  const teams = useSelector(selectTeams);
  const zones = uniq(rows.map(row => row.zone).filter(Boolean));
  return (
    <View style={styles.footer}>
      {zones.map(zone => (
        <View key={zone} style={styles.zone}>
          <Glyph name="circle" size={9} color={ZONE_COLORS[zone]} />
          <ThemedText variant="detail" color="textSubdued">
            {t(`standings.zones.${zone}`)}
          </ThemedText>
        </View>
      ))}
      {rows
        .filter(row => row.deductedPoints > 0)
        .map(row => (
          <ThemedText
            key={row.teamId}
            variant="detail"
            color="textSubdued"
            style={styles.footnote}
          >
            {t('standings.deduction', {
              name: getTeamName(teams[row.teamId], t),
              count: row.deductedPoints,
            })}
          </ThemedText>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    padding: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  zone: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  footnote: { width: '100%' },
});
