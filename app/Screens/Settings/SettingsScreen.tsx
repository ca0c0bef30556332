import { AppText } from '@Components/AppText';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { ScreenContainer } from '@Components/ScreenContainer';
import { ScreenHeader } from '@Components/ScreenHeader';
import { SectionLabel } from '@Components/SectionLabel';
import { SegmentedControl } from '@Components/SegmentedControl';
import { SPACING, TAB_BAR_OVERHANG, THEME_SETTINGS } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useSettingsStore } from '@Hooks/useStores';
import { useUpdateSettings } from '@Hooks/useUpdateSettings';
import type { TabScreenProps } from '@Routes/routeParams';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AccessSection } from './Components/AccessSection';
import { LanguageRow } from './Components/LanguageRow';
import { SyncSection } from './Components/SyncSection';
import { WidgetCitiesRow } from './Components/WidgetCitiesRow';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { deviceEnvironment, syncStore, widgetPublisher } = useServices();
  const theme = useSettingsStore((state) => state.theme);
  const updateSettings = useUpdateSettings();

  return (
    <ScreenContainer>
      <ScrollView>
        <ScreenHeader title={t('common.tabs.settings')} />
        <View style={styles.content}>
          <SectionLabel>{t('settings.appearance')}</SectionLabel>
          <SegmentedControl
            label={t('settings.theme.label')}
            options={THEME_SETTINGS.map((value) => ({
              value,
              label: t(`settings.theme.${value}`),
            }))}
            value={theme}
            onChange={(value) => updateSettings({ theme: value })}
          />
          <ListGroup>
            <LanguageRow />
            {widgetPublisher && (
              <WidgetCitiesRow onPress={() => navigation.navigate('WidgetCities')} />
            )}
          </ListGroup>
          <SyncSection />
          <AccessSection />
          <ListGroup style={styles.aboutGroup}>
            <ListRow
              icon={Info}
              title={t('about.title')}
              value={deviceEnvironment.appVersion}
              trailingIcon={ChevronRight}
              onPress={() => navigation.navigate('About')}
            />
          </ListGroup>
          <AppText variant="secondary" color="secondaryText" style={styles.privacy}>
            {t(syncStore ? 'settings.privacy' : 'settings.localPrivacy')}
          </AppText>
        </View>
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.gap,
    marginTop: -SPACING.tiny,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: TAB_BAR_OVERHANG + SPACING.gutter,
  },
  aboutGroup: { marginTop: SPACING.gap },
  privacy: { marginTop: SPACING.gap, paddingHorizontal: SPACING.gutter, textAlign: 'center' },
});
