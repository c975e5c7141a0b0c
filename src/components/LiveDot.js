import { View } from 'react-native';
import { createStylesHook, radii } from '../theme';

export function LiveDot() {
  return <View style={useStyles().dot} />;
}

const useStyles = createStylesHook(colors => ({
  dot: {
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: colors.live,
  },
}));
