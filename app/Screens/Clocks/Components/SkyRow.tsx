import { SkyBackground } from '@Components/Sky/SkyBackground';
import { RADIUS } from '@Constants/theme';
import type { ClockLocation } from '@Domain/city';
import { getCityClock } from '@Domain/clock';
import { ROW_MIN_HEIGHT, ROW_PADDING, STACKED_BLOCK_GAP } from '@Domain/sky/rowLayout';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { Pressable, type PressableProps, StyleSheet } from 'react-native';

import { useNameScale } from '../hooks/useNameScale';
import { useRowLabel } from '../hooks/useRowLabel';
import { useRowLayout } from '../hooks/useRowLayout';
import { RowText } from './RowText';
import { RowMinuteContext } from './RowTime';

interface SkyRowProps extends Omit<PressableProps, 'children' | 'style' | 'onLayout'> {
  location: ClockLocation;
  instant: number;
  /** Replaces the country and the offset in the pinned row. */
  status?: { icon: LucideIcon; label: string };
  /** False draws only the gradient, which saves time and memory far outside the viewport. */
  hasScenery: boolean;
}

/** The time of `location` at `instant`, on the sky of that time. */
export const SkyRow = memo(function SkyRow({
  location,
  instant,
  status,
  hasScenery,
  ...pressableProps
}: SkyRowProps): ReactElement {
  const { language, formatOffset } = useFormatter();
  const userTimeZone = useDeviceStore((state) => state.timeZone);
  const name = location.names[language];
  const nameScale = useNameScale(name);
  const isStacked = nameScale === null;
  const { layout, measureBlock } = useRowLayout(isStacked);

  const clock = getCityClock({ instant, timeZone: location.timeZone, userTimeZone });
  const caption = status?.label ?? location.countryNames[language];
  const label = useRowLabel(name, caption, clock);

  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [styles.row, isStacked && styles.stacked, pressed && styles.pressed]}
      onLayout={(event) => measureBlock('row', event)}
      {...pressableProps}
    >
      <SkyBackground
        minuteOfDay={clock.minuteOfDay}
        location={location}
        layout={hasScenery ? layout : null}
      />
      <RowMinuteContext value={clock.minuteOfDay}>
        <RowText
          name={name}
          nameScale={nameScale}
          countryCode={location.countryCode}
          captionIcon={status?.icon}
          caption={caption}
          offsetLabel={status ? null : formatOffset(clock.offsetDifferenceMinutes)}
          dayDifference={clock.dayDifference}
          phase={clock.phase}
          measureBlock={measureBlock}
        />
      </RowMinuteContext>
    </Pressable>
  );
});

// `buildRowLayout` and `buildStackedRowLayout` derive the text positions from the same metrics.
const styles = StyleSheet.create({
  row: {
    minHeight: ROW_MIN_HEIGHT,
    paddingTop: ROW_PADDING.top,
    paddingHorizontal: ROW_PADDING.horizontal,
    paddingBottom: ROW_PADDING.bottom,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  stacked: { alignItems: 'flex-start', gap: STACKED_BLOCK_GAP },
  pressed: { opacity: 0.88 },
});
