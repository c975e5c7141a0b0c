import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetCountContext = createContext(null);

/** Hides the `SheetHost`'s children from screen readers while the caller is mounted. */
export function useModalAccessibility() {
  const setOpenSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, [setOpenSheetCount]);
}

/** Draws each open `ModalSheet` above `children`. */
export function SheetHost({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const isCovered = openSheetCount > 0;
  return (
    <SheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
