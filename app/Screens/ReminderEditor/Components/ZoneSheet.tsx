import { AppIcon } from '@Components/AppIcon';
import { Flag } from '@Components/Flag';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { Sheet } from '@Components/Sheet';
import type { ClockLocation } from '@Domain/city';
import { getWallTime } from '@Domain/wallTime';
import { useCityStore, useDeviceStore, useFormatter, useLocationStore } from '@Hooks/useStores';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface ZoneListProps {
  selectedLocation: ClockLocation;
  onSelect(location: ClockLocation): void;
}

interface ZoneSheetProps extends ZoneListProps {
  isVisible: boolean;
  onSearch(): void;
  onClose(): void;
}

export function ZoneSheet({
  isVisible,
  onSearch,
  onClose,
  ...listProps
}: ZoneSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('editor.zone')}>
      <ListGroup>
        <ListRow
          icon={Search}
          title={t('editor.searchCity')}
          trailingIcon={ChevronRight}
          onPress={onSearch}
        />
      </ListGroup>
      <ZoneList {...listProps} />
    </Sheet>
  );
}

/** Lists the current location, the saved cities, and the selection if it is neither. */
function ZoneList({ selectedLocation, onSelect }: ZoneListProps): ReactElement {
  const { t } = useTranslation();
  const { language, formatTime } = useFormatter();
  const now = useDeviceStore((state) => state.now);
  const userLocation = useLocationStore((state) => state.location);
  const savedCities = useCityStore((state) => state.visibleCities);

  const locations = [userLocation, ...savedCities, selectedLocation].filter(
    (location, index, candidates) =>
      candidates.findIndex((other) => getLocationKey(other) === getLocationKey(location)) === index,
  );

  return (
    <ListGroup role="radiogroup" aria-label={t('editor.zone')}>
      {locations.map((location) => {
        const isSelected = getLocationKey(location) === getLocationKey(selectedLocation);
        const description =
          location === userLocation ? t('common.currentLocation') : location.countryNames[language];
        return (
          <ListRow
            key={getLocationKey(location)}
            role="radio"
            aria-checked={isSelected}
            leading={<Flag countryCode={location.countryCode} size={26} />}
            title={location.names[language]}
            description={description || undefined}
            value={formatTime(getWallTime(now, location.timeZone).minuteOfDay)}
            trailing={
              <View style={!isSelected && styles.hidden}>
                <AppIcon icon={Check} size={18} color="accentText" />
              </View>
            }
            onPress={() => onSelect(location)}
          />
        );
      })}
    </ListGroup>
  );
}

function getLocationKey({ id, timeZone }: ClockLocation): string {
  return String(id ?? timeZone);
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
