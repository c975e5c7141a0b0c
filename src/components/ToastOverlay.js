import { useTranslation } from 'react-i18next';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { useBottomClearance } from '../navigation/useBottomClearance';
import { selectToast, toastDismissed } from '../store/toast/slice';
import {
  createStylesHook,
  GUTTER,
  MIN_TOUCH_SIZE,
  corners,
  spacing,
} from '../theme';
import { ThemedText, Touchable } from './ui';

export function ToastOverlay() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const toast = useSelector(selectToast);
  const bottom = useBottomClearance();
  const message = toast && t(toast.messageKey, toast.values);
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  if (!toast) {
    return null;
  }
  const undo = () => {
    dispatch(toastDismissed());
    toast.onUndo();
  };
  return (
    <View style={[styles.host, { bottom }]}>
      <Animated.View
        entering={FadeInDown.duration(180)}
        style={[styles.toast, !toast.onUndo && styles.inert]}
      >
        <ThemedText variant="label" color="background" style={styles.message}>
          {message}
        </ThemedText>
        {toast.onUndo && (
          <Touchable onPress={undo} style={styles.undo}>
            <ThemedText
              variant="labelStrong"
              color="background"
              style={styles.undoText}
            >
              {t('undo')}
            </ThemedText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  host: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    pointerEvents: 'box-none',
  },
  toast: {
    minHeight: 48,
    borderRadius: corners.control,
    backgroundColor: colors.text,
    flexDirection: 'row',
    alignItems: 'center',
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  inert: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
  undo: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: GUTTER,
    justifyContent: 'center',
  },
  undoText: { textDecorationLine: 'underline' },
}));
