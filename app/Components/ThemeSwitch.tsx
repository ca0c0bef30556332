import { MIN_TOUCH_SIZE, RADIUS } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useUpdateSettings } from '@Hooks/useUpdateSettings';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { PressableSurface } from './PressableSurface';

const THUMB_SIZE = 32;
const TRACK_PADDING = 3;

export const ThemeSwitch = memo(function ThemeSwitch(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, colorScheme, transitionDurationMs } = useTheme();
  const updateSettings = useUpdateSettings();
  const isDark = colorScheme === 'dark';

  return (
    <PressableSurface
      role="switch"
      aria-label={t('common.darkTheme')}
      aria-checked={isDark}
      onPress={() => updateSettings({ theme: isDark ? 'light' : 'dark' })}
      style={styles.target}
    >
      <View style={styles.track}>
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: isDark ? 0 : THUMB_SIZE }],
              transitionProperty: 'transform',
              transitionDuration: transitionDurationMs,
            },
          ]}
        />
        <View style={styles.iconSlot}>
          <Moon size={16} color={isDark ? colors.text : colors.secondaryText} />
        </View>
        <View style={styles.iconSlot}>
          <Sun size={16} color={isDark ? colors.secondaryText : colors.text} />
        </View>
      </View>
    </PressableSurface>
  );
});

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  thumb: {
    position: 'absolute',
    top: TRACK_PADDING,
    left: TRACK_PADDING,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.raisedSurface,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
  iconSlot: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
