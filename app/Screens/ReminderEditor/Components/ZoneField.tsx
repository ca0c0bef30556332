import { AppIcon } from '@Components/AppIcon';
import { AppText } from '@Components/AppText';
import { Flag } from '@Components/Flag';
import { PressableSurface } from '@Components/PressableSurface';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { ClockLocation } from '@Domain/city';
import { useCurrentClock } from '@Hooks/useCurrentClock';
import { useFormatter } from '@Hooks/useStores';
import { preventLineBreaks } from '@Locales/formatter';
import { useNavigation } from '@react-navigation/native';
import type { ZoneSelection } from '@Routes/routeParams';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSheetState } from '../hooks/useSheetState';
import { useFieldStyles } from '../styles';
import { ZoneSheet } from './ZoneSheet';

interface ZoneFieldProps {
  location: ClockLocation;
  onChange(zone: ZoneSelection): void;
}

export function ZoneField({ location, onChange }: ZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText, screenWidth } = useTheme();
  const fieldStyles = useFieldStyles();
  const { language, formatOffset } = useFormatter();
  const { isVisible, openSheet, closeSheet } = useSheetState();

  const clock = useCurrentClock(location.timeZone);
  const name = location.names[language];
  const details = [
    location.countryNames[language],
    preventLineBreaks(formatOffset(clock.offsetDifferenceMinutes)),
  ]
    .filter(Boolean)
    .join(' · ');
  const availableWidth = screenWidth - 7 * SPACING.gutter;

  return (
    <>
      <PressableSurface
        aria-label={`${t('editor.zone')}, ${name}, ${details}`}
        onPress={openSheet}
        style={[fieldStyles.field, fieldStyles.row]}
      >
        {!isLargeText && <Flag countryCode={location.countryCode} />}
        <View style={[styles.column, !isLargeText && styles.names]}>
          <AppText availableWidth={availableWidth} style={styles.text}>
            {name}
          </AppText>
          <AppText
            variant="secondary"
            color="secondaryText"
            availableWidth={availableWidth}
            style={styles.text}
          >
            {details}
          </AppText>
        </View>
        <AppIcon icon={ChevronDown} size={18} color="secondaryText" />
      </PressableSurface>
      <ZoneSheet
        isVisible={isVisible}
        selectedLocation={location}
        onClose={closeSheet}
        onSelect={({ id, timeZone }) => {
          closeSheet();
          onChange({ cityId: id, timeZone });
        }}
        onSearch={() => {
          closeSheet();
          navigation.navigate('CitySearch', { purpose: 'reminderZone' });
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  names: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  text: { maxWidth: '100%' },
});
