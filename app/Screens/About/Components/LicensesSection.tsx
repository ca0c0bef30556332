import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionLabel } from '@Components/SectionLabel';
import { Sheet } from '@Components/Sheet';
import { SPACING } from '@Constants/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import licenseNotices from '../licenseNotices.json';
import { ParagraphRow } from './ParagraphRow';

const NOTICE_IDS = ['cldr', 'onest', 'libraries'] as const;

type NoticeId = (typeof NOTICE_IDS)[number];

export function LicensesSection(): ReactElement {
  const { t } = useTranslation();
  const [openNoticeId, setOpenNoticeId] = useState<NoticeId | null>(null);
  const closeNotice = (): void => setOpenNoticeId(null);

  return (
    <>
      <SectionLabel>{t('about.licenses.title')}</SectionLabel>
      <ListGroup>
        {NOTICE_IDS.map((noticeId) => (
          <ListRow
            key={noticeId}
            title={t(`about.licenses.${noticeId}`)}
            trailingIcon={ChevronRight}
            onPress={() => setOpenNoticeId(noticeId)}
          />
        ))}
      </ListGroup>
      <Sheet
        isVisible={openNoticeId !== null}
        onClose={closeNotice}
        title={openNoticeId ? t(`about.licenses.${openNoticeId}`) : undefined}
      >
        {openNoticeId && <NoticeContent noticeId={openNoticeId} />}
        <Button variant="secondary" label={t('common.done')} onPress={closeNotice} />
      </Sheet>
    </>
  );
}

function NoticeContent({ noticeId }: { noticeId: NoticeId }): ReactElement | ReactElement[] {
  if (noticeId !== 'libraries') return <LegalText text={licenseNotices[noticeId]} />;

  return licenseNotices.libraries.map(({ license, packageNames, copyrights, terms }) => (
    <ListGroup key={terms}>
      <ParagraphRow title={license} message={packageNames.join(', ')} />
      <View style={styles.terms}>
        <LegalText text={[...copyrights, terms].join('\n\n')} />
      </View>
    </ListGroup>
  ));
}

/** One element per paragraph, so that a screen reader can step through the text. */
function LegalText({ text }: { text: string }): ReactElement[] {
  return text.split('\n\n').map((paragraph, index) => (
    <AppText key={index} variant="secondary" color="secondaryText" accessibilityLanguage="en">
      {paragraph}
    </AppText>
  ));
}

const styles = StyleSheet.create({ terms: { gap: SPACING.gap, padding: SPACING.cardInset } });
