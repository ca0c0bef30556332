import { RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

interface ListRowProps extends Omit<PressableSurfaceProps, 'children' | 'style'> {
  title: string;
  description?: string;
  /** Shown in a tinted tile. */
  icon?: LucideIcon;
  /** Replaces the icon tile, for example with a flag. */
  leading?: ReactNode;
  value?: string;
  trailingIcon?: LucideIcon;
  /** A control such as a Toggle. */
  trailing?: ReactNode;
}

/** A row of a ListGroup; a button if it has `onPress`. At large text the title gets its own line. */
export function ListRow({
  title,
  description,
  icon,
  leading,
  value,
  trailingIcon,
  trailing,
  ...pressableProps
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const { isLargeText, screenWidth } = useTheme();
  const hasSecondLine = isLargeText && (value !== undefined || trailing !== undefined);
  const widthBesideIcon = screenWidth - 7 * SPACING.gutter;
  const titleWidth = trailingIcon && !hasSecondLine ? widthBesideIcon : undefined;

  const content = (
    <>
      {!isLargeText && leading}
      {!isLargeText && icon && (
        <View style={styles.iconTile}>
          <AppIcon icon={icon} size={18} color="accentText" />
        </View>
      )}
      <View style={hasSecondLine ? styles.fullLine : styles.titleColumn}>
        <AppText availableWidth={titleWidth}>{title}</AppText>
        {description !== undefined && (
          <AppText variant="secondary" color="secondaryText" availableWidth={titleWidth}>
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText
          variant="label"
          weight="regular"
          color="secondaryText"
          availableWidth={widthBesideIcon}
          style={isLargeText ? styles.titleColumn : styles.value}
        >
          {value}
        </AppText>
      )}
      {trailing}
      {trailingIcon && <AppIcon icon={trailingIcon} size={18} color="secondaryText" />}
    </>
  );
  const rowStyle = [styles.row, hasSecondLine && styles.wrappedRow];

  if (!pressableProps.onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <PressableSurface
      aria-label={[title, value, description].filter(Boolean).join(', ')}
      style={rowStyle}
      {...pressableProps}
    >
      {content}
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.medium,
    paddingHorizontal: SPACING.cardInset,
    paddingVertical: 5,
  },
  wrappedRow: { flexWrap: 'wrap', paddingBottom: SPACING.gap },
  iconTile: {
    padding: 7,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.accentSurface,
  },
  titleColumn: { flex: 1, paddingVertical: SPACING.tiny },
  fullLine: { width: '100%', paddingTop: SPACING.tiny },
  value: { maxWidth: '42%', textAlign: 'right' },
}));
