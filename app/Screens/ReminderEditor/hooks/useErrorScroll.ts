import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { type ReminderFormValues, VALIDATED_FIELDS } from '@Domain/reminderForm';
import { type RefObject, useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { AccessibilityInfo, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useErrorMessage } from './useErrorMessage';

export type ViewRef = RefObject<View | null>;

export interface ErrorScroll {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  /** The only child of the scroll view. */
  contentRef: ViewRef;
  titleRef: ViewRef;
  minutesBeforeRef: ViewRef;
  /** The date or the weekdays, whichever the selected repeat shows. */
  repeatDetailRef: ViewRef;
  /** Scrolls to the first invalid field and announces its error. */
  revealFirstError(errors: FieldErrors<ReminderFormValues>): void;
}

export function useErrorScroll(): ErrorScroll {
  const { isReduceMotionEnabled } = useTheme();
  const getErrorMessage = useErrorMessage();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const titleRef = useRef<View>(null);
  const minutesBeforeRef = useRef<View>(null);
  const repeatDetailRef = useRef<View>(null);

  function revealFirstError(errors: FieldErrors<ReminderFormValues>): void {
    const field = VALIDATED_FIELDS.find((name) => errors[name]);
    if (!field || !contentRef.current) return;

    const fieldRefs = {
      title: titleRef,
      minutesBefore: minutesBeforeRef,
      customDays: repeatDetailRef,
      onceDate: repeatDetailRef,
    };
    AccessibilityInfo.announceForAccessibility(getErrorMessage(field));
    fieldRefs[field].current?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({
        y: Math.max(top - SPACING.section, 0),
        animated: !isReduceMotionEnabled,
      }),
    );
  }

  return {
    scrollViewRef,
    contentRef,
    titleRef,
    minutesBeforeRef,
    repeatDetailRef,
    revealFirstError,
  };
}
