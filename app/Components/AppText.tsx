import { SPACING, type ThemeColors } from '@Constants/theme';
import {
  FONT_FAMILIES,
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
} from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import { memoize } from '@Utils/memoize';
import { getTextScale } from '@Utils/textScale';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

/** Large text needs proportionally less leading. */
const LARGE_TEXT_LINE_HEIGHT_EM = 1.25;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** A theme token. For a colour outside the theme, set `style.color`. */
  color?: keyof ThemeColors;
  weight?: FontWeight;
  /** At large text, the width that the longest word must fit. Defaults to that of a padded card. */
  availableWidth?: number;
}

/** All text of the app. It follows the system text size within the limits of `getTextScale`. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  availableWidth,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, fontScale, isLargeText, screenWidth } = useTheme();
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];

  let scaleCorrection: TextStyle | undefined;
  if (isLargeText) {
    const textScale = getTextScale({
      fontSize,
      fontScale,
      text: getPlainText(textProps.children),
      availableWidth: availableWidth ?? screenWidth - 4 * SPACING.gutter,
    });
    // The system multiplies both values by `fontScale`.
    const ratio = textScale / fontScale;
    const largeLineHeight = Math.min(lineHeight, fontSize * LARGE_TEXT_LINE_HEIGHT_EM);
    scaleCorrection = { fontSize: fontSize * ratio, lineHeight: largeLineHeight * ratio };
  }

  return (
    <Text
      {...textProps}
      style={[
        getVariantStyle(variant),
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        scaleCorrection,
        style,
      ]}
    />
  );
}

const getVariantStyle = memoize((variant: TextVariant): TextStyle => {
  const { weight, ...metrics } = TEXT_VARIANTS[variant];
  return StyleSheet.create({ text: { ...metrics, fontFamily: FONT_FAMILIES[weight] } }).text;
});

function getPlainText(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) =>
      isValidElement<TextProps>(child) ? getPlainText(child.props.children) : String(child),
    )
    .join('');
}
