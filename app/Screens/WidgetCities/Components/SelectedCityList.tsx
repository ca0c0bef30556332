import { SectionLabel } from '@Components/SectionLabel';
import { SectionNote } from '@Components/SectionNote';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { City } from '@Domain/city';
import { MAX_WIDGET_CITY_COUNT } from '@Domain/widgetSelection';
import { useFormatter } from '@Hooks/useStores';
import { type ReactElement, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { SelectedCityRow } from './SelectedCityRow';

interface SelectedCityListProps {
  cities: City[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** Resolves to false if the write fails. */
  onChange(cities: City[]): Promise<boolean>;
}

export function SelectedCityList(props: SelectedCityListProps): ReactElement {
  const { cities, scrollRef, onChange } = props;
  const { t, language } = useFormatter();
  const { hapticFeedback } = useServices();
  const { transitionDurationMs } = useTheme();
  // The grid keeps a dragged order until it remounts, so a failed write changes its key.
  const [failedMoveCount, setFailedMoveCount] = useState(0);
  // The library runs a callback on every frame while auto-scroll is enabled.
  const [isDragging, setIsDragging] = useState(false);
  // An empty selection means "the first saved cities", so the last city cannot be removed.
  const isEditable = cities.length > 1;

  async function moveCity(city: City, targetIndex: number): Promise<void> {
    const reorderedCities = cities.filter((otherCity) => otherCity !== city);
    reorderedCities.splice(targetIndex, 0, city);
    if (!(await onChange(reorderedCities))) return setFailedMoveCount((count) => count + 1);
    AccessibilityInfo.announceForAccessibility(
      t('clocks.row.moved', {
        city: city.names[language],
        position: targetIndex + 1,
        total: cities.length,
      }),
    );
  }

  function removeCity(city: City): void {
    void onChange(cities.filter((otherCity) => otherCity !== city));
  }

  return (
    <>
      <SectionLabel>
        {t('widgetCities.selected', {
          selectedCount: cities.length,
          maxCount: MAX_WIDGET_CITY_COUNT,
        })}
      </SectionLabel>
      <Sortable.Grid
        key={failedMoveCount}
        data={cities}
        keyExtractor={({ id }) => String(id)}
        rowGap={SPACING.tiny}
        sortEnabled={isEditable}
        scrollableRef={scrollRef}
        autoScrollEnabled={isDragging}
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        activationAnimationDuration={transitionDurationMs}
        dropAnimationDuration={transitionDurationMs}
        onDragStart={() => {
          hapticFeedback.playImpact();
          setIsDragging(true);
        }}
        onOrderChange={() => hapticFeedback.playSelection()}
        onDragEnd={({ fromIndex, toIndex }) => {
          setIsDragging(false);
          const city = cities[fromIndex];
          if (city && fromIndex !== toIndex) void moveCity(city, toIndex);
        }}
        renderItem={({ item: city, index }) => (
          <SelectedCityRow
            city={city}
            canMoveUp={index > 0}
            canMoveDown={index < cities.length - 1}
            onMove={(indexOffset) => void moveCity(city, index + indexOffset)}
            onRemove={isEditable ? () => removeCity(city) : undefined}
          />
        )}
      />
      {isEditable && <SectionNote>{t('widgetCities.orderNote')}</SectionNote>}
    </>
  );
}
