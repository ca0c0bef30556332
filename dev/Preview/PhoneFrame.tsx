import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Preview } from '../preview';
import { NotificationBanner } from './NotificationBanner';
import { SystemStatusBar } from './SystemStatusBar';

const NOTCHED_INSETS = { top: 50, bottom: 30, left: 0, right: 0 };
const COMPACT_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };
const MIN_NOTCHED_HEIGHT = 700;

interface PhoneFrameProps extends PropsWithChildren {
  preview: Preview;
  isFramed: boolean;
  width: number;
  height: number;
}

/** Simulates a phone's safe areas, status bar, text scaling and notification banners. */
export function PhoneFrame(props: PhoneFrameProps): ReactElement {
  const { preview, isFramed, width, height } = props;
  const fontScale = useStore(preview.runtime.stores.device, (state) => state.fontScale);
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = isFramed || height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : COMPACT_INSETS;

  return (
    <div
      className={isFramed ? 'phone framed' : 'phone'}
      // Chromium applies text-size-adjust only under mobile emulation.
      style={{ width, height, textSizeAdjust: `${fontScale * 100}%` }}
    >
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{props.children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      <SystemStatusBar stores={preview.runtime.stores} height={insets.top} />
      {insets.bottom > 0 && <div className="home-indicator" />}
      <NotificationBanner services={preview.services} />
    </div>
  );
}
