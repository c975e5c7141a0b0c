import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme';

/** A screen's background, clear of the status bar. */
export function Screen({ children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[useStyles().screen, { paddingTop: insets.top }]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
