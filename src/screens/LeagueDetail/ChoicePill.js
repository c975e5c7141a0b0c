import { useState } from 'react';
import {
  Glyph,
  MenuRow,
  ModalSheet,
  ThemedText,
  Touchable,
} from '../../components/ui';
import { createStylesHook, radii, spacing } from '../../theme';

/** Shows the selected one of `choices` (`{ key, title, subtitle? }`) and opens them in a sheet. */
export function ChoicePill({
  label,
  sheetTitle,
  choices,
  selectedKey,
  onSelect,
}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectChoice = key => {
    setIsOpen(false);
    onSelect(key);
  };
  return (
    <>
      <Touchable
        label={label}
        hitSlop={spacing.xs}
        onPress={() => setIsOpen(true)}
        style={styles.pill}
      >
        <ThemedText variant="label" numberOfLines={1} style={styles.title}>
          {choices.find(({ key }) => key === selectedKey).title}
        </ThemedText>
        <Glyph name="chevron-down" size={18} />
      </Touchable>
      <ModalSheet
        isOpen={isOpen}
        title={sheetTitle}
        onClose={() => setIsOpen(false)}
      >
        {choices.map(({ key, title, subtitle }) => (
          <MenuRow
            key={key}
            role="radio"
            title={title}
            subtitle={subtitle}
            isChecked={key === selectedKey}
            onPress={() => selectChoice(key)}
          />
        ))}
      </ModalSheet>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  pill: {
    flexShrink: 1,
    minHeight: 36,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceRaised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  title: { flexShrink: 1 },
}));
