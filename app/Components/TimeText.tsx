import { useFormatter } from '@Hooks/useStores';
import type { ReactElement } from 'react';

import { AppText, type AppTextProps } from './AppText';

interface TimeTextProps extends Omit<AppTextProps, 'children'> {
  minuteOfDay: number;
}

/** A time of day whose AM or PM label is smaller than its digits. */
export function TimeText({ minuteOfDay, variant = 'time', ...props }: TimeTextProps): ReactElement {
  const { digits, period } = useFormatter().getTimeParts(minuteOfDay);
  return (
    <AppText variant={variant} {...props}>
      {digits}
      {period !== null && (
        <AppText
          variant={variant === 'time' ? 'label' : 'marker'}
          color={props.color}
          style={[props.style, NESTED_TEXT_STYLE]}
        >
          {` ${period}`}
        </AppText>
      )}
    </AppText>
  );
}

/** On a phone, the line height of nested text would replace that of the whole line. */
const NESTED_TEXT_STYLE = { lineHeight: undefined, letterSpacing: 0 };
