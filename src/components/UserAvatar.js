import { View } from 'react-native';
import { createStylesHook, corners } from '../theme';
import { Glyph } from './ui';

/** The provider's logo for a signed-in `user`, and a generic figure for a guest. */
export function UserAvatar({ user, size = 40 }) {
  return (
    <View style={[useStyles().avatar, { width: size, height: size }]}>
      <Glyph
        name={user?.provider ?? 'account'}
        size={size * 0.55}
        color="accent"
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  avatar: {
    borderRadius: corners.pill,
    backgroundColor: colors.accentTint,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
