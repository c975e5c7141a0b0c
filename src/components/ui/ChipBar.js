import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, spacing } from '../../theme';

export function ChipBar(props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: {
    paddingHorizontal: GUTTER,
    paddingVertical: spacing.sm,
    gap: spacing.sm,
  },
});
