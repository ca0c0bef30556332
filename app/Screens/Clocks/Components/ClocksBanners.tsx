import { Banner } from '@Components/Banner';
import { InvalidRecordsBanner } from '@Components/InvalidRecordsBanner';
import { useCityStore, useDeviceStore, useFormatter } from '@Hooks/useStores';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

export function ClocksBanners(): ReactElement {
  const { t } = useFormatter();
  const hasLoadFailed = useCityStore((state) => state.loadStatus === 'failed');
  const loadReferencedCities = useCityStore((state) => state.loadReferencedCities);
  const isTimeZoneKnown = useDeviceStore((state) => state.isTimeZoneKnown);
  const userTimeZone = useDeviceStore((state) => state.timeZone);

  return (
    <>
      {hasLoadFailed && (
        <Banner
          icon={TriangleAlert}
          title={t('clocks.citiesFailed.title')}
          message={t('clocks.citiesFailed.message')}
          action={{ label: t('common.retry'), onPress: loadReferencedCities }}
        />
      )}
      {!isTimeZoneKnown && (
        <Banner
          icon={ClockAlert}
          title={t('clocks.unknownZone.title')}
          message={t('clocks.unknownZone.message', { zone: userTimeZone })}
        />
      )}
      <InvalidRecordsBanner />
    </>
  );
}
