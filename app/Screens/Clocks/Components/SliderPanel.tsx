import { AppText } from '@Components/AppText';
import { MIN_TOUCH_SIZE, SPACING, TAB_BAR_OVERHANG } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { findBestStep, getDaytimeRanges, type StepScore } from '@Domain/bestTime';
import { getStepIndex, getStepOffsetMinutes, isTimeShifted } from '@Domain/timeShift';
import { getWallTime } from '@Domain/wallTime';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import { useToast } from '@Hooks/useToast';
import type { TFunction } from 'i18next';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useClocksStores, useTimeShiftStore } from '../ClocksContext';
import { useStepScores } from '../hooks/useStepScores';
import { SliderButtons } from './SliderButtons';
import { SliderScale } from './SliderScale';
import { TimeSlider } from './TimeSlider';

const PANEL_PADDING = SPACING.gutter + 2;
/** Below this width, divided by the font scale, the caption takes a line of its own. */
const MIN_WIDTH_FOR_INLINE_CAPTION = 310;

/** The time slider with its caption, Best time and Reset. */
export function SliderPanel(): ReactElement {
  const styles = useStyles();
  const { screenWidth, fontScale } = useTheme();
  const insets = useSafeAreaInsets();
  const { t, formatOffset, formatTime } = useFormatter();
  const { hapticFeedback } = useServices();
  const { showToast } = useToast();
  const { timeShift } = useClocksStores();
  const shift = useTimeShiftStore((state) => state.shift);
  const resetShift = useTimeShiftStore((state) => state.resetShift);
  const now = useDeviceStore((state) => state.now);
  const userTimeZone = useDeviceStore((state) => state.timeZone);

  const scores = useStepScores(shift.baseInstant ?? now);
  const daytimeRanges = useMemo(() => getDaytimeRanges(scores), [scores]);
  const bestStep = useMemo(() => findBestStep(scores, now), [scores, now]);

  /** Returns false if the slider is at `stepIndex` already. */
  const moveToStep = useCallback(
    (stepIndex: number): boolean => {
      const state = timeShift.getState();
      const offsetMinutes = getStepOffsetMinutes(stepIndex);
      if (offsetMinutes === state.shift.offsetMinutes) return false;
      hapticFeedback.playSelection();
      state.setOffsetMinutes(offsetMinutes);
      return true;
    },
    [timeShift, hapticFeedback],
  );

  const moveToBestStep = useCallback(() => {
    if (!bestStep || moveToStep(bestStep.stepIndex)) return;
    const summary = formatDaytimeSummary(bestStep, t);
    showToast({ kind: 'info', message: t('clocks.slider.alreadyBest', { summary }) });
  }, [bestStep, moveToStep, showToast, t]);

  const isShifted = isTimeShifted(shift);
  const score = scores[getStepIndex(shift.offsetMinutes)]!;
  const baseLabel = t(shift.baseInstant === null ? 'clocks.slider.now' : 'clocks.slider.setTime');
  const offset = shift.offsetMinutes === 0 ? baseLabel : formatOffset(shift.offsetMinutes);
  const time = formatTime(getWallTime(score.instant, userTimeZone).minuteOfDay);
  const summary = formatDaytimeSummary(score, t);
  const hasSummary = isShifted || score.isDaytimeForAll;
  const width = screenWidth - insets.left - insets.right - 2 * PANEL_PADDING;

  const isCaptionInline = width / fontScale >= MIN_WIDTH_FOR_INLINE_CAPTION;

  const caption = (
    <AppText variant="secondary" color="secondaryText" availableWidth={width / 2.5}>
      {hasSummary ? summary : time}
    </AppText>
  );

  return (
    <View style={styles.panel}>
      <View style={styles.topRow}>
        <View style={styles.captionBlock}>
          <AppText variant="cardTitle" weight="semibold" availableWidth={width / 2.5}>
            {offset}
          </AppText>
          {isCaptionInline && caption}
        </View>
        <SliderButtons
          onBestTime={bestStep && moveToBestStep}
          onReset={isShifted ? resetShift : null}
        />
      </View>
      {!isCaptionInline && hasSummary && caption}
      <TimeSlider
        width={width}
        stepIndex={score.stepIndex}
        daytimeRanges={daytimeRanges}
        label={t('clocks.slider.label')}
        valueText={t('clocks.slider.value', { offset, time, summary })}
        onStepChange={moveToStep}
      />
      <SliderScale width={width} centerLabel={baseLabel} />
    </View>
  );
}

function formatDaytimeSummary({ daytimeCount, cityCount }: StepScore, t: TFunction): string {
  if (daytimeCount === cityCount) return t('clocks.slider.daytimeForAll');
  return t('clocks.slider.daytimeCount', { daytimeCount, cityCount });
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingTop: SPACING.tiny,
    paddingHorizontal: PANEL_PADDING,
    paddingBottom: TAB_BAR_OVERHANG + SPACING.tiny,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.separator,
  },
  topRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
  captionBlock: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
}));
