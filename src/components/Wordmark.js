import { View } from 'react-native';
import { createStylesHook, corners } from '../theme';
import { ThemedText } from './ui';

export function Wordmark() {
  const styles = useStyles();
  return (
    <View role="heading" aria-label="Naklen" accessible style={styles.row}>
      <ThemedText
        variant="screenTitle"
        allowFontScaling={false}
        style={styles.text}
      >
        naklen
      </ThemedText>
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-end' },
  text: { fontSize: 29, lineHeight: 34, letterSpacing: -1 },
  dot: {
    width: 9,
    height: 9,
    marginLeft: 3,
    marginBottom: 6,
    borderRadius: corners.pill,
    backgroundColor: colors.accent,
  },
}));
