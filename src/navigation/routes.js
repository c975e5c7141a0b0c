import { AccountScreen } from '../screens/Account';
import { FavoritesScreen } from '../screens/Favorites';
import { LeagueDetailScreen } from '../screens/LeagueDetail';
import { LeaguesScreen } from '../screens/Leagues';
import { MatchDetailScreen } from '../screens/MatchDetail';
import { MatchesScreen } from '../screens/Matches';
import { PlusScreen } from '../screens/Plus';
import { SearchScreen } from '../screens/Search';
import { SettingsScreen } from '../screens/Settings';
import { SignInScreen } from '../screens/SignIn';
import { TeamScreen } from '../screens/Team';
import { TvGuideScreen } from '../screens/TvGuide';

export const TAB_SCREENS = {
  Matches: {
    screen: MatchesScreen,
    icon: 'scoreboard-outline',
    activeIcon: 'scoreboard',
  },
  TvGuide: {
    screen: TvGuideScreen,
    icon: 'television-play',
    activeIcon: 'television-play',
  },
  Leagues: {
    screen: LeaguesScreen,
    icon: 'trophy-outline',
    activeIcon: 'trophy',
  },
  Favorites: {
    screen: FavoritesScreen,
    icon: 'star-outline',
    activeIcon: 'star',
  },
  Settings: { screen: SettingsScreen, icon: 'cog-outline', activeIcon: 'cog' },
};

/**
 * The screens that every tab's stack can push. Their params: MatchDetail `{ eventId }`,
 * LeagueDetail `{ competitionId, seasonId?, tab? }`, Team `{ teamId }`.
 */
export const PUSHED_SCREENS = {
  MatchDetail: { screen: MatchDetailScreen, hidesTabBar: true },
  LeagueDetail: { screen: LeagueDetailScreen },
  Team: { screen: TeamScreen },
  Search: { screen: SearchScreen, hidesTabBar: true },
  SignIn: { screen: SignInScreen, hidesTabBar: true },
  Account: { screen: AccountScreen },
  Plus: { screen: PlusScreen, hidesTabBar: true },
};
