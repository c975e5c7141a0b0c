import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createSeasonQuery } from '../../api/leagues';
import { QueryBanner } from '../../components/QueryBanner';
import { GlyphButton, UnderlineTabs } from '../../components/ui';
import { getSportDefinition } from '../../sports';
import { useQuery } from '../../store/queries/useQuery';
import { createStylesHook, spacing } from '../../theme';
import { Bracket } from './Bracket';
import { Fixtures } from './Fixtures';
import { Standings } from './Standings';
import { getCompactColumns } from './Standings/columns';

const SEASON_FLAGS = {
  standings: 'hasStandings',
  fixtures: 'hasFixtures',
  bracket: 'hasBracket',
};

/** The views that have data in `season`. The chosen tab is kept when the season changes. */
export function SeasonTabs({ competition, season, initialTab }) {
  const { t } = useTranslation('leagues');
  const styles = useStyles();
  const [chosenTab, setChosenTab] = useState(initialTab);
  const [isExpanded, setIsExpanded] = useState(false);
  const tabs = Object.keys(SEASON_FLAGS).filter(
    key => season[SEASON_FLAGS[key]],
  );
  const tab = tabs.includes(chosenTab) ? chosenTab : tabs[0];
  const query = useQuery(createSeasonQuery(season, tab));
  const allColumns = getSportDefinition(competition.sportId).standingsColumns;
  const compactColumns = getCompactColumns(allColumns);

  return (
    <>
      <View style={styles.bar}>
        <View style={styles.tabs}>
          <UnderlineTabs
            tabs={tabs.map(key => ({ key, title: t(`tabs.${key}`) }))}
            selectedKey={tab}
            onSelect={setChosenTab}
          />
        </View>
        {tab === 'standings' && compactColumns.length < allColumns.length && (
          <View style={styles.action}>
            <GlyphButton
              icon={
                isExpanded
                  ? 'arrow-collapse-horizontal'
                  : 'arrow-expand-horizontal'
              }
              size={22}
              color={isExpanded ? 'accent' : 'textSubdued'}
              label={t(
                isExpanded
                  ? 'standings.showFewerColumns'
                  : 'standings.showAllColumns',
              )}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
        )}
      </View>
      <QueryBanner query={query} />
      <View key={season.id} style={styles.content}>
        {tab === 'standings' && (
          <Standings
            query={query}
            columnKeys={isExpanded ? allColumns : compactColumns}
            showsForm={!isExpanded}
          />
        )}
        {tab === 'fixtures' && <Fixtures query={query} />}
        {tab === 'bracket' && <Bracket query={query} />}
      </View>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: { flexDirection: 'row' },
  tabs: { flex: 1 },
  action: { paddingRight: 6, borderBottomWidth: 1, borderColor: colors.border },
  content: { flex: 1, paddingTop: spacing.sm },
}));
