import { View } from 'react-native';
import { createStylesHook, corners } from '../theme';

export function InPlayMarker() {
  return <View style={useStyles().dot} />;
}

const useStyles = createStylesHook(colors => ({
  dot: {
    width: 7,
    height: 7,
    borderRadius: corners.pill,
    backgroundColor: colors.live,
  },
}));
