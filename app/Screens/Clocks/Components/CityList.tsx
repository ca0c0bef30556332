import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { City } from '@Domain/city';
import {
  memo,
  type ReactElement,
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useState,
} from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, {
  type ActiveItemDroppedParams,
  type DragStartParams,
  type SortableGridDragEndParams,
  type SortableGridRenderItem,
} from 'react-native-sortables';

import { useClocksStores } from '../ClocksContext';
import { useCityActions } from '../hooks/useCityActions';
import { CityRow, DRAG_ACTIVATION_DELAY_MS } from './CityRow';

interface CityListProps {
  cities: City[];
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
  onOpen(city: City): void;
}

/** Enough rows to fill a phone; the others mount after the first frame. */
const INITIAL_ROW_COUNT = 6;

/** The saved cities, which a long press reorders. Must be a direct child of the scroll view. */
export const CityList = memo(function CityList({
  cities,
  scrollViewRef,
  onOpen,
}: CityListProps): ReactElement {
  const { transitionDurationMs } = useTheme();
  const { hapticFeedback } = useServices();
  const { updateViewport } = useClocksStores().viewport.getState();
  const cityActions = useCityActions();
  const isFirstRender = useDeferredValue(false, true);
  // The grid keeps its own order, so only a new key reverts a move that was not saved.
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  const [draggedCityId, setDraggedCityId] = useState<number | null>(null);

  useLayoutEffect(() => {
    updateViewport({ cityIds: cities.map((city) => city.id), draggedCityId });
  }, [updateViewport, cities, draggedCityId]);

  const renderCity = useCallback<SortableGridRenderItem<City>>(
    ({ item }) => <CityRow city={item} cityActions={cityActions} onOpen={onOpen} />,
    [cityActions, onOpen],
  );

  function handleDragStart({ key }: DragStartParams): void {
    hapticFeedback.playImpact();
    setDraggedCityId(Number(key));
  }

  function handleDrop({ key }: ActiveItemDroppedParams): void {
    setDraggedCityId((cityId) => (cityId === Number(key) ? null : cityId));
  }

  async function handleDragEnd({
    data,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<City>): Promise<void> {
    const hasFailed =
      fromIndex !== toIndex && !(await cityActions.moveCity(data[toIndex]!, toIndex));
    if (!hasFailed) return;
    setFailedMoveCount((count) => count + 1);
    setDraggedCityId(null);
  }

  return (
    <View onLayout={(event) => updateViewport({ listTop: event.nativeEvent.layout.y })}>
      <Sortable.Grid
        key={failedMoveCount}
        data={isFirstRender ? cities.slice(0, INITIAL_ROW_COUNT) : cities}
        keyExtractor={getCityKey}
        renderItem={renderCity}
        rowGap={SPACING.gap}
        scrollableRef={scrollViewRef}
        // While enabled, auto-scroll runs a callback on every frame, even without a drag.
        autoScrollEnabled={draggedCityId !== null}
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1.04}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        activationAnimationDuration={transitionDurationMs}
        dropAnimationDuration={transitionDurationMs}
        onDragStart={handleDragStart}
        onOrderChange={() => hapticFeedback.playSelection()}
        onDragEnd={handleDragEnd}
        onActiveItemDropped={handleDrop}
      />
    </View>
  );
});

function getCityKey(city: City): string {
  return String(city.id);
}
