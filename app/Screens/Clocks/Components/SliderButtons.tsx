import { Chip } from '@Components/Chip';
import { IconButton } from '@Components/IconButton';
import { useTheme } from '@Contexts/ThemeContext';
import { useFormatter } from '@Hooks/useStores';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Users from 'lucide-react-native/icons/users';
import { memo, type ReactElement } from 'react';

interface SliderButtonsProps {
  /** Null hides the button. */
  onBestTime: (() => void) | null;
  onReset: (() => void) | null;
}

/** Below this screen width, divided by the font scale, no label fits beside the offset. */
const MIN_WIDTH_FOR_LABELS = 190;

/** Best time and Reset. Beside Reset, Best time shows only its icon. */
export const SliderButtons = memo(function SliderButtons({
  onBestTime,
  onReset,
}: SliderButtonsProps): ReactElement {
  const { t } = useFormatter();
  const { screenWidth, fontScale } = useTheme();
  const hasLabels = screenWidth / fontScale >= MIN_WIDTH_FOR_LABELS;
  const bestTimeProps = { icon: Users, label: t('clocks.slider.bestTime'), onPress: onBestTime };
  const resetProps = { icon: RotateCcw, label: t('clocks.slider.reset'), onPress: onReset };

  return (
    <>
      {onBestTime &&
        (hasLabels && !onReset ? (
          <Chip isCompact {...bestTimeProps} />
        ) : (
          <IconButton {...bestTimeProps} />
        ))}
      {onReset &&
        (hasLabels ? (
          <Chip isCompact isSelected {...resetProps} />
        ) : (
          <IconButton {...resetProps} />
        ))}
    </>
  );
});
