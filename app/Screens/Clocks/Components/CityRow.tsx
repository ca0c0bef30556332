import { SwipeToDelete } from '@Components/SwipeToDelete';
import type { City } from '@Domain/city';
import { useCityStore, useFormatter } from '@Hooks/useStores';
import { useTapHandlers } from '@Hooks/useTapHandlers';
import { memo, type ReactElement, useCallback, useMemo } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { useStore } from 'zustand';

import { useClocksStores } from '../ClocksContext';
import type { CityActions } from '../hooks/useCityActions';
import { useDisplayedInstant } from '../hooks/useDisplayedInstant';
import { SkyRow } from './SkyRow';

interface CityRowProps {
  city: City;
  cityActions: CityActions;
  onOpen(city: City): void;
}

export const DRAG_ACTIVATION_DELAY_MS = 300;

/** A saved city. Slider steps render only `CityClock`, never the swipeable around it. */
export const CityRow = memo(function CityRow(props: CityRowProps): ReactElement {
  const { city, cityActions } = props;
  const { setRowHeight } = useClocksStores().viewport.getState();
  return (
    <View onLayout={(event) => setRowHeight(city.id, event.nativeEvent.layout.height)}>
      <SwipeToDelete onDelete={() => cityActions.removeCity(city)}>
        <CityClock {...props} />
      </SwipeToDelete>
    </View>
  );
});

function CityClock({ city, cityActions, onOpen }: CityRowProps): ReactElement {
  const { t } = useFormatter();
  const proximity = useStore(
    useClocksStores().viewport,
    (state) => state.proximityByCityId.get(city.id) ?? 'far',
  );
  const instant = useDisplayedInstant(proximity === 'visible');
  const tapHandlers = useTapHandlers(useCallback(() => onOpen(city), [onOpen, city]));
  const index = useCityStore((state) => state.visibleCities.indexOf(city));
  const isLast = useCityStore((state) => state.visibleCities.at(-1) === city);

  const accessibilityProps = useMemo(
    () => ({
      accessibilityHint: t('clocks.row.hint'),
      accessibilityActions: [
        ...(index > 0 ? [{ name: 'moveUp', label: t('clocks.row.moveUp') }] : []),
        ...(isLast ? [] : [{ name: 'moveDown', label: t('clocks.row.moveDown') }]),
        { name: 'delete', label: t('common.delete') },
      ],
      onAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
        if (actionName === 'moveUp') void cityActions.moveCity(city, index - 1);
        if (actionName === 'moveDown') void cityActions.moveCity(city, index + 1);
        if (actionName === 'delete') void cityActions.removeCity(city);
      },
    }),
    [t, city, cityActions, index, isLast],
  );

  return (
    <SkyRow
      testID={`clock-row-${city.id}`}
      location={city}
      instant={instant}
      hasScenery={proximity !== 'far'}
      delayLongPress={DRAG_ACTIVATION_DELAY_MS}
      onLongPress={ignoreLongPress}
      {...tapHandlers}
      {...accessibilityProps}
    />
  );
}

/** A long press starts a drag; having a handler stops Pressable from also reporting a press. */
function ignoreLongPress(): void {}
