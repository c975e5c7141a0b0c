import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryBanner } from '../../components/QueryBanner';
import { QueryFallback } from '../../components/QueryFallback';
import { UnderlineTabs } from '../../components/ui';
import { CollapsingLayout } from './CollapsingLayout';
import { EventFacts } from './EventFacts';
import { EventLineups } from './lineups/EventLineups';
import { EventStats } from './EventStats';
import { EventOverview } from './summary/EventOverview';
import { hasSides, useMatch } from './useMatch';

const TAB_COMPONENTS = {
  summary: EventOverview,
  lineups: EventLineups,
  stats: EventStats,
  info: EventFacts,
};

function listTabKeys(match) {
  const { detail } = match;
  return [
    'summary',
    hasSides(match) && detail?.lineups.length > 0 && 'lineups',
    hasSides(match) && detail?.stats.length > 0 && 'stats',
    'info',
    detail?.hasStandings && 'standings',
  ].filter(Boolean);
}

export function MatchContent({ event, query }) {
  const { t } = useTranslation('match');
  const navigation = useNavigation();
  const match = useMatch(event, query.data);
  const [chosenKey, setChosenKey] = useState('summary');
  const tabKeys = listTabKeys(match);
  const tabKey = tabKeys.includes(chosenKey) ? chosenKey : 'summary';
  const Tab = TAB_COMPONENTS[tabKey];
  // The list's copy of the event has the broadcasts, so Info works offline too.
  const isTabReady = match.detail !== null || tabKey === 'info';

  function selectTab(key) {
    if (key === 'standings') {
      const { competitionId, seasonId } = event;
      navigation.push('LeagueDetail', { competitionId, seasonId, tab: key });
    } else {
      setChosenKey(key);
    }
  }

  return (
    <CollapsingLayout
      match={match}
      contentKey={tabKey}
      tabBar={
        <>
          <UnderlineTabs
            tabs={tabKeys.map(key => ({ key, title: t(`tabs.${key}`) }))}
            selectedKey={tabKey}
            onSelect={selectTab}
          />
          <QueryBanner query={query} />
        </>
      }
    >
      {isTabReady ? (
        <Tab match={match} onSelectTab={selectTab} />
      ) : (
        <QueryFallback query={query} placeholderShape="line" />
      )}
    </CollapsingLayout>
  );
}
