import { ModalHeader } from '@Components/ModalHeader';
import { ScreenContainer } from '@Components/ScreenContainer';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ErrorScroll } from '../hooks/useErrorScroll';

/** Keeps the error or limit message below the focused input visible. */
const INPUT_CLEARANCE = 44;

interface EditorLayoutProps
  extends PropsWithChildren, Pick<ErrorScroll, 'scrollViewRef' | 'contentRef'> {
  title: string;
  footer: ReactNode;
}

/**
 * A scrolling form between a header and a footer. The footer stays above the keyboard, except at
 * large text, where the form needs that space.
 */
export function EditorLayout({
  title,
  footer,
  scrollViewRef,
  contentRef,
  children,
}: EditorLayoutProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const footerInset = Math.max(insets.bottom - SPACING.medium, 0);
  const heightAboveKeyboard = isLargeText ? 0 : footerHeight - footerInset;

  return (
    <ScreenContainer>
      <ModalHeader title={title} />
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={heightAboveKeyboard + INPUT_CLEARANCE}
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView enabled={!isLargeText} offset={{ opened: footerInset }}>
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { paddingBottom: SPACING.medium + footerInset }]}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </ScreenContainer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.gutter },
  footer: {
    gap: SPACING.medium,
    paddingTop: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.background,
  },
}));
