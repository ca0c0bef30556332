import { ListGroup } from '@Components/ListGroup';
import { ModalHeader } from '@Components/ModalHeader';
import { ScreenContainer } from '@Components/ScreenContainer';
import { SectionLabel } from '@Components/SectionLabel';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { MAX_OCCURRENCES_PER_REMINDER, MAX_PENDING_NOTIFICATIONS } from '@Domain/schedulePlan';
import BellRing from 'lucide-react-native/icons/bell-ring';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Navigation from 'lucide-react-native/icons/navigation';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppIdentity } from './Components/AppIdentity';
import { DataSourcesSection } from './Components/DataSourcesSection';
import { LicensesSection } from './Components/LicensesSection';
import { ParagraphRow } from './Components/ParagraphRow';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'about' });
  const { syncStore } = useServices();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gutter;

  return (
    <ScreenContainer>
      <ModalHeader title={t('title')} dismissAction="back" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <AppIdentity />
        <SectionLabel>{t('privacy.title')}</SectionLabel>
        <ListGroup>
          <ParagraphRow
            icon={EyeOff}
            title={t('privacy.collection.title')}
            message={t('privacy.collection.message')}
          />
          <ParagraphRow
            icon={Lock}
            title={t('privacy.storage.title')}
            message={t(syncStore ? 'privacy.storage.message' : 'privacy.storage.localMessage')}
          />
          <ParagraphRow
            icon={Navigation}
            title={t('privacy.location.title')}
            message={t('privacy.location.message')}
          />
        </ListGroup>
        <SectionLabel>{t('limits.title')}</SectionLabel>
        <ListGroup>
          <ParagraphRow
            icon={BellRing}
            title={t('limits.schedule.title')}
            message={t('limits.schedule.message', {
              reminderLimit: MAX_OCCURRENCES_PER_REMINDER,
              totalLimit: MAX_PENDING_NOTIFICATIONS,
            })}
          />
          <ParagraphRow
            icon={Globe}
            title={t('limits.zoneRules.title')}
            message={t('limits.zoneRules.message')}
          />
          <ParagraphRow
            icon={RotateCw}
            title={t('limits.clockChange.title')}
            message={t('limits.clockChange.message')}
          />
        </ListGroup>
        <DataSourcesSection />
        <LicensesSection />
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.gutter },
});
