import { AppText } from '@Components/AppText';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionLabel } from '@Components/SectionLabel';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useToast } from '@Hooks/useToast';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

const SOURCE_LINKS = [
  { id: 'geoNames', url: 'https://www.geonames.org' },
  { id: 'creativeCommons', url: 'https://creativecommons.org/licenses/by/4.0/' },
] as const;

export function DataSourcesSection(): ReactElement {
  const { t } = useTranslation();
  const { deviceEnvironment } = useServices();
  const { attemptOpen } = useToast();

  return (
    <>
      <SectionLabel>{t('about.sources.title')}</SectionLabel>
      <ListGroup>
        <AppText
          variant="secondary"
          color="secondaryText"
          accessibilityLanguage="en"
          style={styles.attribution}
        >
          {t('about.sources.attribution')}
        </AppText>
        {SOURCE_LINKS.map(({ id, url }) => (
          <ListRow
            key={id}
            role="link"
            title={t(`about.sources.${id}`)}
            trailingIcon={ArrowUpRight}
            onPress={() => void attemptOpen(() => deviceEnvironment.openExternalUrl(url))}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ attribution: { padding: SPACING.cardInset } });
