import { useState } from 'react';
import { View } from 'react-native';
import {
  FilterChip,
  Glyph,
  MenuRow,
  ModalSheet,
  ThemedText,
  Touchable,
} from '../../components/ui';
import { createStylesHook, GUTTER, corners, spacing } from '../../theme';

/** More choices than this are drawn as chips, so that a season's 38 rounds fit on one screen. */
const MAX_ROW_COUNT = 8;

function ChoiceList({ choices, selectedKey, onSelect }) {
  const styles = useStyles();
  if (choices.length <= MAX_ROW_COUNT) {
    return choices.map(({ key, title, subtitle }) => (
      <MenuRow
        key={key}
        role="radio"
        title={title}
        subtitle={subtitle}
        isChecked={key === selectedKey}
        onPress={() => onSelect(key)}
      />
    ));
  }
  return (
    <View style={styles.chips}>
      {choices.map(({ key, title }) => (
        <FilterChip
          key={key}
          title={title}
          isSelected={key === selectedKey}
          onPress={() => onSelect(key)}
        />
      ))}
    </View>
  );
}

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
        <ChoiceList
          choices={choices}
          selectedKey={selectedKey}
          onSelect={selectChoice}
        />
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
    borderRadius: corners.pill,
    backgroundColor: colors.surfaceRaised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  title: { flexShrink: 1 },
  chips: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
}));
