import { useTheme } from '@Contexts/ThemeContext';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useId, useState } from 'react';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

/**
 * A controlled bottom sheet, rendered above all screens. `children` are mounted only while it is
 * open, and outside the screen's React tree: they see the app's contexts but not the screen's.
 * It is hidden while its screen is unfocused, because a notification can push a screen at any time.
 */
export function Sheet(props: SheetPanelProps): ReactElement | null {
  const { title, children } = props;
  const isVisible = useIsFocused() && props.isVisible;
  const { transitionDurationMs } = useTheme();
  // The portal host renders the panels of all sheets as siblings, so keys must be unique.
  const sheetId = useId();
  const [presentation, setPresentation] = useState({ key: 0, isVisible: false, isMounted: false });
  // The closing animation keeps the last visible content, so the caller can clear its data at once.
  const [content, setContent] = useState({ title, children });

  if (isVisible && (content.children !== children || content.title !== title)) {
    setContent({ title, children });
  }
  if (isVisible !== presentation.isVisible) {
    setPresentation({ key: presentation.key + Number(isVisible), isVisible, isMounted: true });
  }

  const isClosing = presentation.isMounted && !isVisible;
  useEffect(() => {
    if (!isClosing) return;
    const timer = setTimeout(
      () => setPresentation((current) => ({ ...current, isMounted: false })),
      transitionDurationMs,
    );
    return () => clearTimeout(timer);
  }, [isClosing, transitionDurationMs]);

  if (!presentation.isMounted) return null;
  return (
    <Portal>
      <SheetPanel
        key={`${sheetId}-${presentation.key}`}
        {...props}
        {...content}
        isVisible={isVisible}
      />
    </Portal>
  );
}
