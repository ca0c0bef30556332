import { MIN_TOUCH_SIZE, RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';

import { PressableSurface } from './PressableSurface';

export const TOGGLE_WIDTH = 50;
const TRACK_HEIGHT = 30;
const THUMB_INSET = 2;

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  const styles = useStyles();
  const { colors, transitionDurationMs } = useTheme();
  const transitionDuration = transitionDurationMs / 2;

  return (
    <PressableSurface
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Animated.View
        style={[
          styles.track,
          {
            backgroundColor: value ? colors.accent : colors.outline,
            transitionProperty: 'backgroundColor',
            transitionDuration,
          },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: value ? TOGGLE_WIDTH - TRACK_HEIGHT : 0 }],
              transitionProperty: 'transform',
              transitionDuration,
            },
          ]}
        />
      </Animated.View>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: TOGGLE_WIDTH, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, padding: THUMB_INSET, borderRadius: RADIUS.pill },
  thumb: {
    width: TRACK_HEIGHT - 2 * THUMB_INSET,
    height: TRACK_HEIGHT - 2 * THUMB_INSET,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onAccent,
  },
}));
