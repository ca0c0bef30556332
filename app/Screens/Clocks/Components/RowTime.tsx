import type { AppTextProps } from '@Components/AppText';
import { TimeText } from '@Components/TimeText';
import { createContext, type ReactElement, useContext } from 'react';
import Animated from 'react-native-reanimated';

/** Carries a row's minute of the day past its memoized text blocks and Reanimated's wrapper. */
export const RowMinuteContext = createContext(0);

function ContextTimeText(props: AppTextProps): ReactElement {
  return <TimeText {...props} minuteOfDay={useContext(RowMinuteContext)} />;
}

/** The time of the enclosing row. Its style accepts a colour transition. */
export const RowTime = Animated.createAnimatedComponent(ContextTimeText);
