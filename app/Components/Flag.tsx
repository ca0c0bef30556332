import { useTheme } from '@Contexts/ThemeContext';
import { getFlagEmoji } from '@Domain/city';
import Globe from 'lucide-react-native/icons/globe';
import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';

interface FlagProps {
  /** Null shows a globe. */
  countryCode: string | null;
  /** The size at font scale 1. */
  size?: number;
  /** The colour of the globe; defaults to the text colour. */
  globeColor?: string;
}

/** A decorative flag that grows like an icon. */
export const Flag = memo(function Flag({
  countryCode,
  size = 22,
  globeColor,
}: FlagProps): ReactElement {
  const { colors, fontScale, iconScale } = useTheme();
  // The system multiplies the font size by `fontScale`.
  const fontSize = (size * iconScale) / fontScale;

  if (countryCode === null) {
    return (
      <View aria-hidden style={{ paddingHorizontal: size * iconScale * 0.12 }}>
        <Globe size={size * iconScale} color={globeColor ?? colors.text} />
      </View>
    );
  }
  return (
    <Text aria-hidden style={{ fontSize, lineHeight: fontSize * 1.25, color: colors.text }}>
      {getFlagEmoji(countryCode)}
    </Text>
  );
});
