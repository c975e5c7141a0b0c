import { StyleSheet, View } from 'react-native';
import { GUTTER, spacing } from '../../theme';
import { ThemedText } from './ThemedText';

export function ListHeading({ title, leading, trailing }) {
  return (
    <View style={styles.row}>
      {leading}
      <ThemedText variant="heading" role="heading" style={styles.title}>
        {title}
      </ThemedText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  title: { flex: 1 },
});
