import { useTheme } from '@Contexts/ThemeContext';
import type { StepRange } from '@Domain/bestTime';
import { MINUTES_PER_HOUR } from '@Domain/duration';
import { MAX_STEP_INDEX, STEP_MINUTES } from '@Domain/timeShift';
import { memo, type ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

interface SliderTrackProps {
  width: number;
  daytimeRanges: StepRange[];
}

export const THUMB_SIZE = 26;

const STEPS_PER_HOUR = MINUTES_PER_HOUR / STEP_MINUTES;
const HOUR_COUNT = MAX_STEP_INDEX / STEPS_PER_HOUR;
const MAJOR_TICK_HOURS = 6;
const RANGE_HEIGHT = 20;
const RANGE_PADDING = 3;

/** Returns the x of the centre of the thumb at `stepIndex`. */
export function getStepX(stepIndex: number, trackWidth: number): number {
  return THUMB_SIZE / 2 + (stepIndex / MAX_STEP_INDEX) * (trackWidth - THUMB_SIZE);
}

/** Hour ticks, and an outlined band over the steps that are daytime for everyone. */
export const SliderTrack = memo(function SliderTrack({
  width,
  daytimeRanges,
}: SliderTrackProps): ReactElement {
  const { colors } = useTheme();
  const tickPath = Array.from({ length: HOUR_COUNT + 1 }, (_, hour) => {
    const length = hour % MAJOR_TICK_HOURS === 0 ? 12 : 4;
    return `M${getStepX(hour * STEPS_PER_HOUR, width)} ${(THUMB_SIZE - length) / 2}v${length}`;
  }).join('');

  return (
    <Svg width={width} height={THUMB_SIZE}>
      {daytimeRanges.map(({ startIndex, endIndex }) => (
        <Rect
          key={startIndex}
          testID="daytime-range"
          x={getStepX(startIndex, width) - RANGE_PADDING}
          y={(THUMB_SIZE - RANGE_HEIGHT) / 2}
          width={getStepX(endIndex, width) - getStepX(startIndex, width) + 2 * RANGE_PADDING}
          height={RANGE_HEIGHT}
          rx={6}
          fill={colors.daytimeFill}
          stroke={colors.daytimeOutline}
        />
      ))}
      <Path d={tickPath} stroke={colors.outline} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
});
