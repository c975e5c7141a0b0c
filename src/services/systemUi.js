import { AccessibilityInfo, Appearance } from 'react-native';

/** Controls what the operating system draws and reads aloud around the app's own views. */
export function createSystemUiService() {
  return {
    /** Themes the keyboard, dialogs and navigation bar. Without `scheme` they follow the system. */
    setColorScheme: scheme =>
      Appearance.setColorScheme(scheme ?? 'unspecified'),
    moveScreenReaderFocus: element =>
      AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  };
}
