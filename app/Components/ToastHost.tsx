import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useOverlayStore } from '@Hooks/useStores';
import type { Toast } from '@Stores/overlayStore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { DOUBLE_TAP_INTERVAL_MS } from './DoubleTapGuard';
import { PressableSurface } from './PressableSurface';

const TOAST_ICONS = { success: CircleCheck, error: CircleAlert, info: Info };
const TOAST_DURATIONS_MS = { success: 3500, error: 7000, info: 7000 };
const ENTER_KEYFRAMES = {
  from: { opacity: 0, transform: [{ translateY: -SPACING.gutter }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

export function ToastHost(): ReactElement | null {
  const toast = useOverlayStore((state) => state.toast);
  return toast && <ToastView key={toast.id} toast={toast} />;
}

function ToastView({ toast: { kind, message, action } }: { toast: Toast }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isLargeText, transitionDurationMs } = useTheme();
  const hideToast = useOverlayStore((state) => state.hideToast);
  const [isActionPressed, setIsActionPressed] = useState(false);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(action ? `${message}. ${action.label}` : message);
    const timer = setTimeout(hideToast, TOAST_DURATIONS_MS[kind]);
    return () => clearTimeout(timer);
  }, [kind, message, action, hideToast]);

  // The toast remains mounted for DOUBLE_TAP_INTERVAL_MS, to absorb the second tap of a double tap.
  useEffect(() => {
    if (!isActionPressed) return;
    const timer = setTimeout(hideToast, DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isActionPressed, hideToast]);

  return (
    <Animated.View
      role="status"
      style={[
        styles.toast,
        !isLargeText && styles.row,
        {
          top: insets.top + SPACING.tiny,
          animationName: ENTER_KEYFRAMES,
          animationDuration: transitionDurationMs,
        },
      ]}
    >
      <PressableSurface onPress={hideToast} style={[styles.messageArea, styles.row]}>
        {!isLargeText && <AppIcon icon={TOAST_ICONS[kind]} color="toastText" />}
        <View style={styles.message}>
          <AppText variant="label" color="toastText">
            {message}
          </AppText>
        </View>
      </PressableSurface>
      {action && (
        <PressableSurface
          style={styles.action}
          onPress={() => {
            if (!isActionPressed) action.onPress();
            setIsActionPressed(true);
          }}
        >
          <AppText variant="label" weight="semibold" color="toastActionText">
            {action.label}
          </AppText>
        </PressableSurface>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    borderRadius: RADIUS.card,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  messageArea: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 64,
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap + 2,
  },
  message: { flex: 1 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
  },
}));
