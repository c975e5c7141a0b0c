import { StyleSheet, View } from 'react-native';
import { getReadableColor, corners } from '../theme';
import { Glyph } from './ui';

/** A tile in the channel's brand colour, for rows that already show its name. */
export function ChannelSwatch({ channel }) {
  return (
    <View style={[styles.tile, { backgroundColor: channel.color }]}>
      <Glyph
        name="television"
        size={18}
        color={getReadableColor(channel.color)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 32,
    height: 32,
    borderRadius: corners.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
