import { EmptyState } from '@Components/EmptyState';
import { ModalHeader } from '@Components/ModalHeader';
import { ScreenContainer } from '@Components/ScreenContainer';
import { SPACING } from '@Constants/theme';
import { useRuntime } from '@Contexts/RuntimeContext';
import type { City } from '@Domain/city';
import { useCityStore } from '@Hooks/useStores';
import { useToast } from '@Hooks/useToast';
import { useWidgetCities } from '@Hooks/useWidgetCities';
import type { StackScreenProps } from '@Routes/routeParams';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AvailableCityList } from './Components/AvailableCityList';
import { SelectedCityList } from './Components/SelectedCityList';
import { WidgetGallery } from './Components/WidgetGallery';

export function WidgetCitiesScreen({ navigation }: StackScreenProps<'WidgetCities'>): ReactElement {
  const { t } = useTranslation();
  const { actions } = useRuntime();
  const { attemptWrite } = useToast();
  const cities = useWidgetCities();
  const hasLoadFailed = useCityStore((state) => state.loadStatus === 'failed');
  const loadCities = useCityStore((state) => state.loadReferencedCities);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;

  function saveSelection(selectedCities: City[]): Promise<boolean> {
    return attemptWrite(() => actions.setWidgetCityIds(selectedCities.map(({ id }) => id)));
  }

  function renderContent(): ReactElement {
    if (hasLoadFailed) {
      return (
        <EmptyState
          icon={TriangleAlert}
          title={t('clocks.citiesFailed.title')}
          message={t('clocks.citiesFailed.message')}
          action={{ label: t('common.retry'), onPress: loadCities }}
        />
      );
    }
    if (cities.length === 0) {
      return (
        <EmptyState
          icon={LayoutGrid}
          title={t('widgetCities.empty.title')}
          message={t('widgetCities.empty.message')}
          action={{
            label: t('common.addCity'),
            onPress: () => navigation.navigate('CitySearch', { purpose: 'addCity' }),
          }}
        />
      );
    }
    return (
      <>
        <WidgetGallery cities={cities} />
        <SelectedCityList cities={cities} scrollRef={scrollRef} onChange={saveSelection} />
        <AvailableCityList
          selectedCities={cities}
          onSelect={(city) => void saveSelection([...cities, city])}
        />
      </>
    );
  }

  return (
    <ScreenContainer>
      <ModalHeader title={t('widgetCities.title')} dismissAction="back" />
      <Animated.ScrollView
        ref={scrollRef}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {renderContent()}
      </Animated.ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
});
