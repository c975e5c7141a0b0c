import { fallbackTeamColors, palettes } from './palettes';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(start => {
    const value = parseInt(hexColor.slice(start, start + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of two `#RRGGBB` colours. */
export function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** White where it meets WCAG AA on `backgroundColor`, else black. */
export function getReadableColor(backgroundColor) {
  const { onBrand, onBrandDark } = palettes.light;
  return getContrastRatio(onBrand, backgroundColor) >= 4.5
    ? onBrand
    : onBrandDark;
}

/** Returns `[primary, secondary]`; a team without colours gets a pair chosen by its id. */
export function getTeamColors(team) {
  if (team.primaryColor) {
    return [
      team.primaryColor,
      team.secondaryColor ?? getReadableColor(team.primaryColor),
    ];
  }
  const checksum = [...team.id].reduce(
    (sum, letter) => sum + letter.charCodeAt(0),
    0,
  );
  return fallbackTeamColors[checksum % fallbackTeamColors.length];
}
