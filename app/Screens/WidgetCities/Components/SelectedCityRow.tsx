import { AppIcon } from '@Components/AppIcon';
import { AppText } from '@Components/AppText';
import { Flag } from '@Components/Flag';
import { IconButton } from '@Components/IconButton';
import { RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { City } from '@Domain/city';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useFormatter } from '@Hooks/useStores';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** The gutters, the row's padding and the remove button. */
const NON_TEXT_WIDTH = 7 * SPACING.gutter;

interface SelectedCityRowProps {
  city: City;
  canMoveUp: boolean;
  canMoveDown: boolean;
  onMove(indexOffset: -1 | 1): void;
  onRemove?: () => void;
}

export function SelectedCityRow(props: SelectedCityRowProps): ReactElement {
  const { city, canMoveUp, canMoveDown, onMove, onRemove } = props;
  const styles = useStyles();
  const { t, language } = useFormatter();
  const { isLargeText, screenWidth } = useTheme();
  const name = city.names[language];
  const moveActions = [
    ...(canMoveUp ? [{ name: 'moveUp', label: t('clocks.row.moveUp') }] : []),
    ...(canMoveDown ? [{ name: 'moveDown', label: t('clocks.row.moveDown') }] : []),
  ];

  return (
    <View style={styles.row}>
      <View
        accessible
        testID={`widget-city-${city.id}`}
        aria-label={name}
        accessibilityActions={moveActions}
        onAccessibilityAction={(event) =>
          onMove(event.nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        style={styles.city}
      >
        {!isLargeText && moveActions.length > 0 && (
          <AppIcon icon={GripVertical} size={18} color="secondaryText" />
        )}
        {!isLargeText && <Flag countryCode={city.countryCode} />}
        <AppText availableWidth={screenWidth - NON_TEXT_WIDTH} style={styles.name}>
          {name}
        </AppText>
      </View>
      {onRemove && (
        <IconButton
          icon={CircleMinus}
          label={t('widgetCities.remove', { city: name })}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.cardInset,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  city: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingVertical: SPACING.gap,
  },
  name: { flex: 1 },
}));
