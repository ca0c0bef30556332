import { Flag } from '@Components/Flag';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionLabel } from '@Components/SectionLabel';
import { SectionNote } from '@Components/SectionNote';
import type { City } from '@Domain/city';
import { MAX_WIDGET_CITY_COUNT } from '@Domain/widgetSelection';
import { useCityStore, useFormatter } from '@Hooks/useStores';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactElement } from 'react';

interface AvailableCityListProps {
  selectedCities: City[];
  onSelect(city: City): void;
}

/** The saved cities that the widgets do not show. */
export function AvailableCityList(props: AvailableCityListProps): ReactElement | null {
  const { selectedCities, onSelect } = props;
  const { t, language } = useFormatter();
  const savedCities = useCityStore((state) => state.visibleCities);
  const cities = savedCities.filter((city) => !selectedCities.includes(city));
  const isLimitReached = selectedCities.length >= MAX_WIDGET_CITY_COUNT;
  if (cities.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('widgetCities.available')}</SectionLabel>
      {isLimitReached && <SectionNote>{t('widgetCities.limitNote')}</SectionNote>}
      <ListGroup>
        {cities.map((city) => (
          <ListRow
            key={city.id}
            leading={<Flag countryCode={city.countryCode} />}
            title={city.names[language]}
            aria-label={t('widgetCities.add', { city: city.names[language] })}
            trailingIcon={CirclePlus}
            disabled={isLimitReached}
            onPress={() => onSelect(city)}
          />
        ))}
      </ListGroup>
    </>
  );
}
