import {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  type BottomSheetFooterProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { createStyles, radius, spacing } from '@/theme';

import { IconButton } from '../buttons/IconButton';
import { ScreenFooter } from '../layout/ScreenFooter';
import { AppText } from '../text/AppText';
import { useSheetRegistration } from './SheetHost';

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
}

interface ModalSheetProps extends SheetProps {
  title: string;
  /** Stays in view while `children` scroll. It remounts when it changes, so it must hold no state. */
  footer?: ReactNode;
  children: ReactNode;
}

// The library's own backdrop, background and handle announce themselves in English.
function Backdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[props.style, styles.backdropFrame]}>
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        accessibilityRole="none"
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[props.style, styles.backdrop]}
      />
    </View>
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

export function ModalSheet({ title, isOpen, onClose, footer, children }: ModalSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  // On the web, `enableFooterMarginAdjustment` races with dynamic sizing and can collapse the sheet.
  const [footerHeight, setFooterHeight] = useState(0);

  // A notification or a link can open another screen, which the sheet must not cover.
  const isVisible = useIsFocused() && isOpen;
  useHardwareBack(isVisible ? onClose : undefined);
  useSheetRegistration(isVisible);

  useEffect(() => {
    if (!isVisible) {
      // Dismissing a sheet that the user already swiped away would block its next `present()`.
      if (isPresentedRef.current) sheetRef.current?.dismiss();
      return;
    }
    Keyboard.dismiss();
    isPresentedRef.current = true;
    sheetRef.current?.present();
  }, [isVisible]);

  const handleDismiss = () => {
    isPresentedRef.current = false;
    onClose();
  };

  const renderFooter = useCallback(
    (props: BottomSheetFooterProps) => (
      <BottomSheetFooter {...props} style={{ left: insets.left, right: insets.right }}>
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          <ScreenFooter>{footer}</ScreenFooter>
        </View>
      </BottomSheetFooter>
    ),
    [footer, insets.left, insets.right],
  );

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      onDismiss={handleDismiss}
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - spacing.xl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      footerComponent={footer ? renderFooter : undefined}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          // The footer is outside this view, and a screen reader must reach it.
          aria-modal={!footer}
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            {
              paddingBottom: footer ? footerHeight : Math.max(insets.bottom, spacing.lg),
              marginLeft: insets.left,
              marginRight: insets.right,
            },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="headline" maxScale={1.2} style={styles.title}>
              {title}
            </AppText>
            <IconButton variant="muted" icon="x" label={t('common.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  backdropFrame: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  content: { gap: spacing.cardGap, paddingHorizontal: spacing.screenPadding },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
