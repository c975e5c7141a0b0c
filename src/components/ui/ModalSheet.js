import {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, GUTTER, radii, spacing } from '../../theme';
import { useBackButton } from '../../utils/useBackButton';
import { ActionButton } from './ActionButton';
import { GlyphButton } from './GlyphButton';
import { ThemedText } from './ThemedText';

const MAX_HEIGHT_RATIO = 0.85;

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessible={false}
    />
  );
}

function PresentedSheet({ title, subtitle, footerAction, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheetRef = useRef(null);
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useBackButton(onClose);

  useEffect(() => {
    const sheet = sheetRef.current;
    sheet.present();
    return () => sheet.dismiss();
  }, []);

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
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={onClose}
    >
      <BottomSheetScrollView
        role="dialog"
        aria-modal
        aria-label={title}
        enableFooterMarginAdjustment={Boolean(footerAction)}
        contentContainerStyle={footerAction ? undefined : bottomPadding}
      >
        <View style={styles.header}>
          <ThemedText variant="title" role="heading" style={styles.title}>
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
  background: { backgroundColor: colors.surface, borderRadius: radii.sheet },
  handle: { backgroundColor: colors.borderStrong, width: 36 },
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
