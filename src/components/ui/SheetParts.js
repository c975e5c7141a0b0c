import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { createStylesHook, corners } from '../../theme';

// These replace the library's parts, which screen readers announce in English only.

export function SheetBackdrop(props) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, useStyles().backdrop]}>
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
      />
    </View>
  );
}

export function SheetBackground({ style }) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook(colors => ({
  backdrop: { pointerEvents: 'box-none' },
  background: {
    borderRadius: corners.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    margin: 10,
    borderRadius: corners.pill,
    backgroundColor: colors.borderStrong,
  },
}));
