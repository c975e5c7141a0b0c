import { StyleSheet, View } from 'react-native';
import { Panel, ThemedText } from '../../../components/ui';
import { spacing } from '../../../theme';
import { PanelHeading } from '../PanelHeading';

/** A panel that starts with `figures`, a list of `{ value, label }`, side by side. */
export function FigurePanel({
  title,
  figures,
  variant = 'screenTitle',
  children,
}) {
  return (
    <Panel>
      <PanelHeading title={title} />
      <View accessible style={styles.figures}>
        {figures.map(({ value, label }, index) => (
          <View key={index} style={styles.figure}>
            <ThemedText variant={variant} align="center">
              {value}
            </ThemedText>
            <ThemedText
              variant="detail"
              color="textSubdued"
              align="center"
              numberOfLines={1}
            >
              {label}
            </ThemedText>
          </View>
        ))}
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: {
    padding: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  figure: { flex: 1, gap: 2 },
});
