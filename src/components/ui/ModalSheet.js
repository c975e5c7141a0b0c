import {
  BottomSheetFooter,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { useServices } from '../../services/context';
import { toastDismissed } from '../../store/toast/slice';
import { createStylesHook, GUTTER, spacing } from '../../theme';
import { useBackButton } from '../../utils/useBackButton';
import { ActionButton } from './ActionButton';
import { GlyphButton } from './GlyphButton';
import { useModalAccessibility } from './SheetHost';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import { ThemedText } from './ThemedText';

const MAX_HEIGHT_RATIO = 0.85;

/** A notification tap can open another screen while the sheet is open. */
function useCloseOnBlur(onClose) {
  const navigation = useContext(NavigationContext);
  useEffect(
    () => navigation?.addListener('blur', onClose),
    [navigation, onClose],
  );
}

function PresentedSheet({ title, subtitle, footerAction, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const { systemUi } = useServices();
  const sheetRef = useRef(null);
  const titleRef = useRef(null);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useBackButton(onClose);
  useCloseOnBlur(onClose);
  useModalAccessibility();

  useEffect(() => {
    // An earlier toast would cover the sheet's buttons.
    dispatch(toastDismissed());
  }, [dispatch]);

  useEffect(() => {
    const sheet = sheetRef.current;
    sheet.present();
    return () => sheet.dismiss();
  }, []);

  const focusTitle = snapIndex => {
    if (snapIndex === 0 && titleRef.current) {
      systemUi.moveScreenReaderFocus(titleRef.current);
    }
  };
  // The library also reports the end of the animation that follows an unmount.
  const handleDismiss = () => sheetRef.current && onClose();

  const bottomPadding = { paddingBottom: insets.bottom + spacing.lg };
  const renderFooter = footerProps => (
    <BottomSheetFooter {...footerProps}>
      <View style={[styles.footer, bottomPadding]}>
        <ActionButton {...footerAction} />
      </View>
    </BottomSheetFooter>
  );

  return (
    <BottomSheetModal
      footerComponent={footerAction && renderFooter}
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={focusTitle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        keyboardShouldPersistTaps="handled"
        enableFooterMarginAdjustment={Boolean(footerAction)}
        contentContainerStyle={footerAction ? undefined : bottomPadding}
      >
        <View style={styles.header}>
          <ThemedText
            ref={titleRef}
            variant="title"
            role="heading"
            style={styles.title}
          >
            {title}
          </ThemedText>
          <GlyphButton
            icon="close"
            color="textSubdued"
            label={t('close')}
            onPress={onClose}
          />
        </View>
        {Boolean(subtitle) && (
          <ThemedText
            variant="paragraph"
            color="textSubdued"
            style={styles.subtitle}
          >
            {subtitle}
          </ThemedText>
        )}
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that fits its content. While closed it mounts nothing.
 * `footerAction` (`{ title, onPress }`) is a button that stays visible while the content scrolls.
 */
export function ModalSheet({ isOpen, ...props }) {
  return isOpen ? <PresentedSheet {...props} /> : null;
}

const useStyles = createStylesHook(colors => ({
  header: {
    paddingLeft: GUTTER,
    paddingRight: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { flex: 1 },
  footer: {
    paddingHorizontal: GUTTER,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
  },
  subtitle: { paddingHorizontal: GUTTER, paddingBottom: spacing.sm },
}));
