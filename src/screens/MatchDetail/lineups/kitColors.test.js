import { getKitColors } from './kitColors';

const home = { primaryColor: '#A90432', secondaryColor: '#FDB912' };

test.each([
  ['a distinct shirt is kept', '#0033A0', '#0033A0'],
  ['a clashing shirt is replaced by the trim colour', '#C8102E', '#FFFFFF'],
])('away side: %s', (_name, primaryColor, expectedShirt) => {
  const away = { primaryColor, secondaryColor: '#FFFFFF' };

  expect(getKitColors({ home, away }).away[0]).toBe(expectedShirt);
});
