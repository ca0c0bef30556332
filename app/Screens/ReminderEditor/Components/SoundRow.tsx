import { AppText } from '@Components/AppText';
import { PressableSurface, TOUCH_TARGET_STYLE } from '@Components/PressableSurface';
import { RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SoundBars } from './SoundBars';

/** The gutters, padding, disc and check mark of a row, plus a margin for words of wide letters. */
const NON_TEXT_WIDTH = 172;

interface SoundRowProps {
  name: string;
  description?: string;
  isSelected: boolean;
  isPlaying?: boolean;
  onSelect(): void;
  /** Omitted for a sound without a preview. */
  onTogglePlayback?(): void;
}

export function SoundRow({
  name,
  description,
  isSelected,
  isPlaying = false,
  onSelect,
  onTogglePlayback,
}: SoundRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isLargeText, screenWidth } = useTheme();
  const textWidth = screenWidth - NON_TEXT_WIDTH;
  const PlaybackIcon = isPlaying ? Square : Play;
  const playbackColor = isPlaying ? colors.onAccent : colors.accentText;

  return (
    <View style={styles.row}>
      {onTogglePlayback ? (
        <PressableSurface
          aria-label={t(isPlaying ? 'sounds.stop' : 'sounds.play', { name })}
          onPress={onTogglePlayback}
          style={TOUCH_TARGET_STYLE}
        >
          <View style={[styles.disc, isPlaying && styles.playingDisc]}>
            <PlaybackIcon size={14} color={playbackColor} fill={playbackColor} />
          </View>
        </PressableSurface>
      ) : (
        <View aria-hidden style={TOUCH_TARGET_STYLE}>
          <Smartphone size={22} color={colors.secondaryText} />
        </View>
      )}
      <PressableSurface
        role="radio"
        aria-checked={isSelected}
        aria-label={[name, description].filter(Boolean).join(', ')}
        onPress={onSelect}
        style={styles.option}
      >
        <View style={styles.textColumn}>
          <AppText weight={isSelected ? 'semibold' : 'regular'} availableWidth={textWidth}>
            {name}
          </AppText>
          {description !== undefined && (
            <AppText variant="secondary" color="secondaryText" availableWidth={textWidth}>
              {description}
            </AppText>
          )}
        </View>
        {isPlaying && !isLargeText && <SoundBars />}
        <View aria-hidden style={!isSelected && styles.hidden}>
          <Check size={isLargeText ? 26 : 20} color={colors.accentText} />
        </View>
      </PressableSurface>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap, paddingLeft: 10 },
  disc: { padding: 11, borderRadius: RADIUS.pill, backgroundColor: colors.accentSurface },
  playingDisc: { backgroundColor: colors.accent },
  option: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingVertical: SPACING.gap,
    paddingRight: SPACING.gutter,
  },
  textColumn: { flex: 1 },
  // The check mark keeps its space, so that selecting a row does not wrap its text.
  hidden: { opacity: 0 },
}));
