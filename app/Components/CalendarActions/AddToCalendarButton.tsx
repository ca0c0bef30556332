import { Button } from '@Components/Button';
import { ConfirmSheet } from '@Components/ConfirmSheet';
import { useServices } from '@Contexts/RuntimeContext';
import { buildCalendarEvent, type CalendarEvent } from '@Domain/calendar/calendarEvent';
import { useToast } from '@Hooks/useToast';
import { recordAddedEvent, wasEventAdded } from '@Services/calendarHistory';
import type { AddEventResult } from '@Services/CalendarWriter';
import { withTimeout } from '@Utils/withTimeout';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarButtonProps } from './calendarButtonProps';
import { useExclusiveAction } from './useExclusiveAction';

export function AddToCalendarButton({ getReminder, style }: CalendarButtonProps): ReactElement {
  const { t } = useTranslation();
  const { calendarWriter, deviceEnvironment, hapticFeedback, keyValueStorage } = useServices();
  const { showToast } = useToast();
  const { isRunning, runAction } = useExclusiveAction(t('calendar.addFailed'));
  const [duplicateEvent, setDuplicateEvent] = useState<CalendarEvent | null>(null);

  /** Also records a write that completes after its timeout, so that a retry needs confirmation. */
  async function writeEvent(event: CalendarEvent): Promise<AddEventResult> {
    const result = await calendarWriter.addEvent(event);
    if (result === 'added') recordAddedEvent(keyValueStorage, event);
    return result;
  }

  async function addEvent(event: CalendarEvent): Promise<void> {
    if ((await calendarWriter.requestPermission()) !== 'granted') {
      return showToast({ kind: 'error', message: t('calendar.denied') });
    }
    const result = await withTimeout(writeEvent(event), 'CalendarWriter.addEvent');
    if (result !== 'added') {
      return showToast({ kind: 'error', message: t('calendar.noWritableCalendar') });
    }
    hapticFeedback.playSuccess();
    showToast({ kind: 'success', message: t('calendar.added') });
  }

  async function addReminder(): Promise<void> {
    const reminder = await getReminder();
    if (!reminder) return;
    const event = buildCalendarEvent(reminder, deviceEnvironment.getNow());
    if (wasEventAdded(keyValueStorage, event)) setDuplicateEvent(event);
    else await addEvent(event);
  }

  function confirmDuplicate(): void {
    setDuplicateEvent(null);
    if (duplicateEvent) void runAction(() => addEvent(duplicateEvent));
  }

  return (
    <>
      <Button
        label={t('calendar.add')}
        variant="secondary"
        icon={CalendarPlus}
        isBusy={isRunning}
        onPress={() => void runAction(addReminder)}
        style={style}
      />
      <ConfirmSheet
        isVisible={duplicateEvent !== null}
        title={t('calendar.duplicate.title')}
        message={t('calendar.duplicate.message')}
        confirmLabel={t('calendar.duplicate.confirm')}
        onConfirm={confirmDuplicate}
        onCancel={() => setDuplicateEvent(null)}
      />
    </>
  );
}
