import type { City } from '@Domain/city';
import { useLocationStore } from '@Hooks/useStores';
import type { ReactElement } from 'react';

import { CitySheet } from '../CitySheet/CitySheet';
import { useTimeShiftStore } from '../ClocksContext';
import { useCityActions } from '../hooks/useCityActions';
import { useDisplayedInstant } from '../hooks/useDisplayedInstant';

/** A saved city, the pinned location row, or no row. */
export type SelectedRow = City | 'location' | null;

interface SelectedRowSheetProps {
  selectedRow: SelectedRow;
  onClose(): void;
}

/** Connects the City sheet to the displayed instant and to the actions of the list. */
export function SelectedRowSheet({ selectedRow, onClose }: SelectedRowSheetProps): ReactElement {
  const userLocation = useLocationStore((state) => state.location);
  const instant = useDisplayedInstant(selectedRow !== null);
  const setBaseInstant = useTimeShiftStore((state) => state.setBaseInstant);
  const { removeCity } = useCityActions();
  const city = selectedRow === 'location' ? null : selectedRow;

  return (
    <CitySheet
      location={selectedRow === 'location' ? userLocation : city}
      instant={instant}
      onClose={onClose}
      onGoToInstant={setBaseInstant}
      onRemove={city ? () => void removeCity(city) : undefined}
    />
  );
}
