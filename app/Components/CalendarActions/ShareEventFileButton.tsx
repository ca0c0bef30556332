import { Button } from '@Components/Button';
import { useServices } from '@Contexts/RuntimeContext';
import { buildIcsFile, buildIcsFileName, ICS_MIME_TYPE } from '@Domain/ics';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarButtonProps } from './calendarButtonProps';
import { useExclusiveAction } from './useExclusiveAction';

export function ShareEventFileButton({ getReminder, style }: CalendarButtonProps): ReactElement {
  const { t } = useTranslation();
  const { deviceEnvironment, fileSharer } = useServices();
  const { isRunning, runAction } = useExclusiveAction(t('calendar.shareFailed'));

  async function shareReminder(): Promise<void> {
    const reminder = await getReminder();
    if (!reminder) return;
    await fileSharer.shareFile({
      fileName: buildIcsFileName(reminder.title),
      mimeType: ICS_MIME_TYPE,
      content: buildIcsFile(reminder, deviceEnvironment.getNow()),
    });
  }

  return (
    <Button
      label={t('calendar.share')}
      variant="secondary"
      icon={Share}
      isBusy={isRunning}
      onPress={() => void runAction(shareReminder)}
      style={style}
    />
  );
}
