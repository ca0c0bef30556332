import { EmptyState } from '@Components/EmptyState';
import { ScreenContainer } from '@Components/ScreenContainer';
import { SPACING, TAB_BAR_OVERHANG } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { isTimeShifted } from '@Domain/timeShift';
import { useCityStore, useFormatter } from '@Hooks/useStores';
import type { TabScreenProps } from '@Routes/routeParams';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ClocksContext, type ClocksStores } from './ClocksContext';
import { CityList } from './Components/CityList';
import { ClocksBanners } from './Components/ClocksBanners';
import { ClocksHeader } from './Components/ClocksHeader';
import { LocationRow } from './Components/LocationRow';
import { type SelectedRow, SelectedRowSheet } from './Components/SelectedRowSheet';
import { SliderPanel } from './Components/SliderPanel';
import { useScrollToNewCity } from './hooks/useScrollToNewCity';
import { createTimeShiftStore } from './stores/timeShiftStore';
import { createViewportStore } from './stores/viewportStore';

export function ClocksScreen({ navigation }: TabScreenProps<'Clocks'>): ReactElement {
  const { t } = useFormatter();
  const { colors, isLargeText } = useTheme();
  const screenHeight = useSafeAreaFrame().height;
  const [stores] = useState<ClocksStores>(() => ({
    timeShift: createTimeShiftStore(),
    viewport: createViewportStore(screenHeight),
  }));
  const { updateViewport } = stores.viewport.getState();
  const cities = useCityStore((state) => state.visibleCities);
  const loadStatus = useCityStore((state) => state.loadStatus);
  const isShifted = useStore(stores.timeShift, (state) => isTimeShifted(state.shift));
  const [selectedRow, setSelectedRow] = useState<SelectedRow>(null);
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const handleContentSizeChange = useScrollToNewCity(scrollViewRef, cities);

  // Without cities the slider still shows while the time is shifted, because it holds Reset.
  const hasSlider = cities.length > 0 || isShifted;

  return (
    <ClocksContext value={stores}>
      <ScreenContainer>
        {!isLargeText && <ClocksHeader />}
        <Animated.ScrollView
          ref={scrollViewRef}
          scrollEventThrottle={16}
          onContentSizeChange={handleContentSizeChange}
          onScroll={(event) => updateViewport({ scrollTop: event.nativeEvent.contentOffset.y })}
          onLayout={(event) => updateViewport({ viewportHeight: event.nativeEvent.layout.height })}
          contentContainerStyle={[styles.content, !hasSlider && styles.aboveTabBar]}
        >
          {isLargeText && (
            <View style={styles.scrollingHeader}>
              <ClocksHeader />
            </View>
          )}
          <ClocksBanners />
          <LocationRow onOpen={() => setSelectedRow('location')} />
          {cities.length > 0 && (
            <CityList cities={cities} scrollViewRef={scrollViewRef} onOpen={setSelectedRow} />
          )}
          {loadStatus === 'loading' && (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.accentText}
              style={styles.spinner}
            />
          )}
          {cities.length === 0 && loadStatus === 'ready' && (
            <EmptyState
              icon={Globe}
              title={t('clocks.empty.title')}
              message={t('clocks.empty.message')}
              action={{
                label: t('common.addCity'),
                onPress: () => navigation.navigate('CitySearch', { purpose: 'addCity' }),
              }}
            />
          )}
        </Animated.ScrollView>
        {hasSlider && <SliderPanel />}
        <SelectedRowSheet selectedRow={selectedRow} onClose={() => setSelectedRow(null)} />
      </ScreenContainer>
    </ClocksContext>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter,
  },
  spinner: { flexGrow: 1 },
  aboveTabBar: { paddingBottom: SPACING.gutter + TAB_BAR_OVERHANG },
  scrollingHeader: { marginHorizontal: -SPACING.gutter, marginBottom: -SPACING.gap },
});
