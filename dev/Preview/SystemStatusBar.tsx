import { resolveColorScheme, THEME_COLORS } from '@Constants/theme';
import { getWallTime } from '@Domain/wallTime';
import type { Stores } from '@Stores/createStores';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

export function SystemStatusBar({
  stores,
  height,
}: {
  stores: Stores;
  height: number;
}): ReactElement {
  const device = useStore(stores.device);
  const { theme } = useStore(stores.settings);
  const { formatter } = useStore(stores.formatter);
  const color = THEME_COLORS[resolveColorScheme(theme, device.colorScheme)].text;
  const { minuteOfDay } = getWallTime(device.now, device.timeZone);

  return (
    <div aria-hidden className="status-bar" style={{ height, color }}>
      <span data-time={formatter.getTimeParts(minuteOfDay).digits} />
      <Wifi size={17} color={color} />
      <BatteryFull size={21} color={color} />
    </div>
  );
}
