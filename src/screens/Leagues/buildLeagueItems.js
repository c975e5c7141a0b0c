import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { isNamedCompetition } from '../../api/leagues';
import { markPanelEnds } from '../../utils/listItems';

const HOME_COUNTRY = 'TR';

const buildSection = (header, competitions) => [
  header,
  ...markPanelEnds(
    competitions.map(competition => ({
      key: `${header.key}:${competition.id}`,
      type: 'competition',
      competition,
      showsCountry: header.type === 'favorites',
    })),
  ),
];

/** One sport's leagues: the favourites, then Türkiye, then the countries in catalog order. */
export function buildLeagueItems(competitions, sportId, favoriteIds) {
  const listed = competitions.filter(
    competition =>
      competition.sportId === sportId && isNamedCompetition(competition),
  );
  const favorites = favoriteIds.flatMap(id =>
    listed.filter(competition => competition.id === id),
  );
  const countries = sortBy(
    Object.entries(groupBy(listed, 'country')),
    ([country]) => country !== HOME_COUNTRY,
  );
  return [
    ...(favorites.length > 0
      ? buildSection({ key: 'favorites', type: 'favorites' }, favorites)
      : []),
    ...countries.flatMap(([country, members]) =>
      buildSection({ key: country, type: 'country', country }, members),
    ),
  ];
}
