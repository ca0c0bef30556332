import { useUserDataStore } from '@Hooks/useStores';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

/** Renders nothing unless the user database has a record that failed validation. */
export function InvalidRecordsBanner(): ReactElement | null {
  const { t } = useTranslation();
  const hasInvalidRecords = useUserDataStore((state) => state.invalidRecordCount > 0);
  if (!hasInvalidRecords) return null;

  return (
    <Banner
      icon={TriangleAlert}
      title={t('reminders.banners.invalidRecords.title')}
      message={t('reminders.banners.invalidRecords.message')}
    />
  );
}
