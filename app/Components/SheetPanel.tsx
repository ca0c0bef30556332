import { RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  useBottomSheet,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useHardwareBack } from '@Hooks/useHardwareBack';
import { useOverlayStore } from '@Hooks/useStores';
import { type PropsWithChildren, type ReactElement, useEffect, useId, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { DoubleTapGuard } from './DoubleTapGuard';

export interface SheetPanelProps extends PropsWithChildren {
  isVisible: boolean;
  /** Called when the user dismisses the sheet; it must set `isVisible` to false. */
  onClose(): void;
  title?: string;
  /** The accessible name of a sheet without a `title`. */
  label?: string;
  /** True for content with vertical gestures of its own; only the handle then drags the sheet. */
  hasContentGestures?: boolean;
}

/** One presentation of a Sheet: it opens on mount and closes when `isVisible` becomes false. */
export function SheetPanel({
  isVisible,
  onClose,
  title,
  label = title,
  hasContentGestures = false,
  children,
}: SheetPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationConfigs = useBottomSheetTimingConfigs({
    duration: useTheme().transitionDurationMs,
  });
  const sheetRef = useRef<BottomSheet>(null);
  const sheetId = useId();
  const registerSheet = useOverlayStore((state) => state.registerSheet);
  const isTopmost = useOverlayStore((state) => state.openSheetIds.at(-1) === sheetId);

  useHardwareBack(isVisible, onClose);
  useEffect(() => {
    if (!isVisible) return sheetRef.current?.forceClose();
    Keyboard.dismiss();
    return registerSheet(sheetId);
  }, [isVisible, registerSheet, sheetId]);

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-hidden={!isTopmost}
      // A flattened view would not receive VoiceOver's escape gesture.
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, !isVisible && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={!hasContentGestures}
        topInset={insets.top + SPACING.gap}
        animationConfigs={animationConfigs}
        backdropComponent={SheetBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={() => isVisible && onClose()}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            style={[styles.content, { paddingBottom: Math.max(insets.bottom, SPACING.gutter) }]}
          >
            {title !== undefined && (
              <AppText role="heading" variant="city" style={styles.title}>
                {title}
              </AppText>
            )}
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      <DoubleTapGuard />
    </View>
  );
}

// The library's default backdrop, background and handle have untranslated accessibility labels.

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { close } = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.55}
      pressBehavior="none"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      style={[style, styles.backdrop]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={() => close()}
        // Without this handler VoiceOver taps the centre of the screen, which the sheet can cover.
        onAccessibilityTap={() => close()}
        style={StyleSheet.absoluteFill}
      />
    </BottomSheetBackdrop>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: SPACING.medium,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
  title: { marginBottom: SPACING.gap, textAlign: 'center' },
}));
