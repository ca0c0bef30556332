import { MIN_TOUCH_SIZE } from '@Constants/theme';
import type { StepRange } from '@Domain/bestTime';
import { MAX_STEP_INDEX } from '@Domain/timeShift';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, Platform, StyleSheet, View } from 'react-native';

import { getStepX, SliderTrack, THUMB_SIZE } from './SliderTrack';

interface TimeSliderProps {
  width: number;
  stepIndex: number;
  daytimeRanges: StepRange[];
  label: string;
  /** What a screen reader speaks instead of `stepIndex`. */
  valueText: string;
  onStepChange(stepIndex: number): void;
}

/** The intrinsic height of Android's SeekBar, which no style of the library changes. */
const ANDROID_SEEK_BAR_HEIGHT = 18;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A transparent system slider handles the touches above our own track and thumb. */
export function TimeSlider({
  width,
  stepIndex,
  daytimeRanges,
  label,
  valueText,
  onStepChange,
}: TimeSliderProps): ReactElement {
  const styles = useStyles();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'increment') {
      onStepChange(Math.min(stepIndex + 1, MAX_STEP_INDEX));
    }
    if (nativeEvent.actionName === 'decrement') onStepChange(Math.max(stepIndex - 1, 0));
  }

  return (
    <View
      testID="time-slider"
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.container}
    >
      <SliderTrack width={width} daytimeRanges={daytimeRanges} />
      <View style={[styles.thumb, { transform: [{ translateX: getStepX(stepIndex, width) }] }]} />
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.touchArea]}>
        <Slider
          value={stepIndex}
          maximumValue={MAX_STEP_INDEX}
          step={1}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor="transparent"
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          onValueChange={(value) => onStepChange(Math.round(value))}
          style={styles.systemSlider}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  // Clips the scaled slider, which would otherwise take touches from the buttons above.
  touchArea: { overflow: 'hidden' },
  systemSlider: {
    height: MIN_TOUCH_SIZE,
    // Android delivers touches to a transparent view; iOS does not.
    ...(Platform.OS === 'android' && {
      opacity: 0,
      transform: [{ scaleY: MIN_TOUCH_SIZE / ANDROID_SEEK_BAR_HEIGHT }],
    }),
  },
  thumb: {
    position: 'absolute',
    top: (MIN_TOUCH_SIZE - THUMB_SIZE) / 2,
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    borderWidth: 7,
    borderColor: colors.accent,
    backgroundColor: colors.onAccent,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));
