import { getContrastRatio } from './colors';
import { palettes } from './palettes';

const TEXT_ROLES = ['text', 'textSubdued', 'accent', 'live', 'danger'];
const SURFACE_ROLES = [
  'background',
  'surface',
  'surfaceRaised',
  'surfaceFloating',
];
const ROLE_PAIRS = [
  ...TEXT_ROLES.flatMap(text => SURFACE_ROLES.map(surface => [text, surface])),
  ['accentForeground', 'accent'],
  ['onBrand', 'win'],
  ['onBrand', 'draw'],
  ['onBrand', 'loss'],
];

test('both palettes define the same roles', () => {
  expect(Object.keys(palettes.dark)).toEqual(Object.keys(palettes.light));
});

describe.each(Object.entries(palettes))('%s palette', (_scheme, colors) => {
  test.each(ROLE_PAIRS)('%s on %s meets WCAG AA', (text, surface) => {
    expect(
      getContrastRatio(colors[text], colors[surface]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
