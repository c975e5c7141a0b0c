import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** iOS ignores `aria-live`, so this announces each change of `text` after the first render. */
export function useLiveRegion(text) {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (Platform.OS === 'ios' && text && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousTextRef.current = text;
  }, [text]);
}
