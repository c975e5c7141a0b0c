import { StyleSheet, Text, View } from 'react-native';
import { Glyph } from './ui';

const REGIONAL_INDICATOR_OFFSET = 0x1f1e6 - 'A'.charCodeAt(0);
const TAG_OFFSET = 0xe0000;
const BLACK_FLAG = 0x1f3f4;
const CANCEL_TAG = 0xe007f;
const SUBDIVISIONS_WITH_EMOJI = ['GB-ENG', 'GB-SCT', 'GB-WLS'];

const shiftCodePoints = (text, offset) =>
  [...text].map(letter => letter.charCodeAt(0) + offset);

function getFlagEmoji(countryCode) {
  if (SUBDIVISIONS_WITH_EMOJI.includes(countryCode)) {
    const tags = shiftCodePoints(
      countryCode.replace('-', '').toLowerCase(),
      TAG_OFFSET,
    );
    return String.fromCodePoint(BLACK_FLAG, ...tags, CANCEL_TAG);
  }
  return String.fromCodePoint(
    ...shiftCodePoints(countryCode.slice(0, 2), REGIONAL_INDICATOR_OFFSET),
  );
}

/** Draws the flag with the platform's emoji font; `WORLD` is a globe. */
export function CountryFlag({ countryCode, size = 20 }) {
  return (
    <View aria-hidden style={[styles.box, { width: size, height: size }]}>
      {countryCode === 'WORLD' ? (
        <Glyph name="earth" size={size} color="info" />
      ) : (
        <Text
          allowFontScaling={false}
          style={[
            styles.emoji,
            {
              width: size * 1.5,
              fontSize: size * 0.85,
              lineHeight: size * 1.2,
            },
          ]}
        >
          {getFlagEmoji(countryCode)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center' },
  emoji: { textAlign: 'center' },
});
