import vectors from '../../../server/tests/search/folding_vectors.json';
import { createTeam } from '../../../testing/fixtures';
import { findByName, foldText } from './matching';

test.each(vectors.folding)(
  '%j folds to %j, as on the server',
  (text, expected) => {
    expect(foldText(text)).toBe(expected);
  },
);

test.each(vectors.matches)('%j finds %j offline', (text, name) => {
  const team = createTeam('team', name);

  expect(
    findByName([createTeam('other', 'Rizespor'), team], foldText(text)),
  ).toEqual([team]);
});

test('an exact name precedes a prefix, which precedes an infix', () => {
  const teams = ['Akzeytin', 'Zeytinli', 'Zeytin'].map((name, index) =>
    createTeam(`team-${index}`, name),
  );

  expect(findByName(teams, 'zeytin').map(team => team.name)).toEqual([
    'Zeytin',
    'Zeytinli',
    'Akzeytin',
  ]);
});
