import { ScrollView, View } from 'react-native';
import { createStylesHook, GUTTER, MIN_TOUCH_SIZE } from '../../theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const TAB_PADDING = 10;

/** `tabs` is a list of `{ key, title }`. */
export function UnderlineTabs({ tabs, selectedKey, onSelect }) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {tabs.map(({ key, title }) => {
          const isSelected = key === selectedKey;
          return (
            <Touchable
              key={key}
              role="tab"
              label={title}
              aria-selected={isSelected}
              onPress={() => onSelect(key)}
              style={styles.tab}
            >
              <ThemedText
                variant={isSelected ? 'labelStrong' : 'label'}
                color={isSelected ? 'text' : 'textSubdued'}
              >
                {title}
              </ThemedText>
              {isSelected && <View style={styles.underline} />}
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  bar: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { paddingHorizontal: GUTTER - TAB_PADDING },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: TAB_PADDING,
    justifyContent: 'center',
  },
  underline: {
    position: 'absolute',
    left: TAB_PADDING,
    right: TAB_PADDING,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
  },
}));
