import account from './account.json';
import alerts from './alerts.json';
import common from './common.json';
import favorites from './favorites.json';
import guide from './guide.json';
import leagues from './leagues.json';
import match from './match.json';
import matches from './matches.json';
import onboarding from './onboarding.json';
import plus from './plus.json';
import search from './search.json';
import settings from './settings.json';
import sports from './sports.json';
import team from './team.json';

export const tr = {
  account,
  alerts,
  common,
  favorites,
  guide,
  leagues,
  match,
  matches,
  onboarding,
  plus,
  search,
  settings,
  sports,
  team,
};
