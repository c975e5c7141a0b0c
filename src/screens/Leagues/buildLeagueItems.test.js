import { readFileSync } from 'node:fs';
import { en } from '../../i18n/en';
import { createCompetition } from '../../../testing/fixtures';
import { buildLeagueItems } from './buildLeagueItems';

const competitions = [
  createCompetition('la-liga', 'La Liga', { country: 'ES' }),
  createCompetition('super-lig', 'Süper Lig'),
  createCompetition('nba', 'NBA', { sportId: 'basketball', country: 'US' }),
  createCompetition('other-football', 'Diğer', { country: 'WORLD' }),
];

const listKeys = favoriteIds =>
  buildLeagueItems(competitions, 'football', favoriteIds).map(item => item.key);

test("a sport's leagues are listed by country, Türkiye first", () => {
  expect(listKeys([])).toEqual(['TR', 'TR:super-lig', 'ES', 'ES:la-liga']);
});

test("the sport's favourites come before the countries", () => {
  expect(listKeys(['nba', 'la-liga']).slice(0, 3)).toEqual([
    'favorites',
    'favorites:la-liga',
    'TR',
  ]);
});

test('every country of the catalog has a name', () => {
  const catalog = readFileSync(
    'server/naklen/catalog/data/competitions.yaml',
    'utf8',
  );
  const codes = [...catalog.matchAll(/country: "?([A-Z-]+)/g)].map(
    match => match[1],
  );

  expect(Object.keys(en.leagues.countries)).toEqual(
    expect.arrayContaining(codes),
  );
});
