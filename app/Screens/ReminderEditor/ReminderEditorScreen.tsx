import { Banner } from '@Components/Banner';
import { Button } from '@Components/Button';
import { CalendarActions } from '@Components/CalendarActions/CalendarActions';
import { ClockChangeNotice } from '@Components/ClockChangeNotice';
import { ConfirmSheet } from '@Components/ConfirmSheet';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { Reminder } from '@Domain/reminder';
import { buildReminderContent, getInvalidTimingFields } from '@Domain/reminderForm';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import type { StackScreenProps } from '@Routes/routeParams';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { DeliveryFields } from './Components/DeliveryFields';
import { EditorLayout } from './Components/EditorLayout';
import { NotesField } from './Components/NotesField';
import { PreviewLine } from './Components/PreviewLine';
import { RepeatSection } from './Components/RepeatSection';
import { TimeSection } from './Components/TimeSection';
import { TitleField } from './Components/TitleField';
import { ZoneField } from './Components/ZoneField';
import { useEditorSession } from './hooks/useEditorSession';
import { useErrorScroll } from './hooks/useErrorScroll';
import { useExitGuard } from './hooks/useExitGuard';
import { useReminderForm } from './hooks/useReminderForm';
import { useSaveReminder } from './hooks/useSaveReminder';
import { useStoredReminder } from './hooks/useStoredReminder';
import { useZoneLocation } from './hooks/useZoneLocation';
import { useZoneSelection } from './hooks/useZoneSelection';

/** On a shorter screen, a pinned preview and the keyboard would cover most of the form. */
const MIN_PINNED_PREVIEW_SCREEN_HEIGHT = 660;

export function ReminderEditorScreen({
  navigation,
  route,
}: StackScreenProps<'ReminderEditor'>): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { deviceEnvironment } = useServices();
  const { isLargeText } = useTheme();
  const screenHeight = useSafeAreaFrame().height;
  const now = useDeviceStore((device) => device.now);

  const session = useEditorSession(route.params);
  const form = useReminderForm(session);
  const {
    revealFirstError,
    scrollViewRef,
    contentRef,
    titleRef,
    minutesBeforeRef,
    repeatDetailRef,
  } = useErrorScroll();
  const exitGuard = useExitGuard(form.formState.isDirty);
  const { state, isDeletedElsewhere, deleteStoredReminder } = useStoredReminder(session);
  const { isSaving, saveReminder } = useSaveReminder(session, form, exitGuard.exitEditor);
  const selectZone = useZoneSelection(form, route.params?.selectedZone);

  const values = useWatch({ control: form.control, compute: (currentValues) => currentValues });
  const timing = buildReminderContent(values, session.openedAt);
  const [invalidField] = getInvalidTimingFields(values, session.openedAt, now);
  const location = useZoneLocation(values);
  const cityName = location.names[language];
  const isEditing = session.initialReminder !== undefined;
  const isPreviewPinned = !isLargeText && screenHeight >= MIN_PINNED_PREVIEW_SCREEN_HEIGHT;

  function handleSave(): void {
    void form.handleSubmit((content) => saveReminder(content, state), revealFirstError)();
  }

  async function handleDelete(): Promise<void> {
    if (await deleteStoredReminder()) exitGuard.exitEditor(navigation.goBack);
  }

  async function getValidReminder(): Promise<Reminder | null> {
    let reminder: Reminder | null = null;
    await form.handleSubmit((content) => {
      const updatedAt = new Date(deviceEnvironment.getNow()).toISOString();
      reminder = { ...content, id: session.reminderId, state, updatedAt, deleted: false };
    }, revealFirstError)();
    return reminder;
  }

  const previewLine = (
    <PreviewLine
      timing={timing}
      invalidField={invalidField}
      cityName={cityName}
      isPaused={state === 'paused'}
      isPinned={isPreviewPinned}
    />
  );

  return (
    <FormProvider {...form}>
      <EditorLayout
        title={t(isEditing ? 'editor.editTitle' : 'common.newReminder')}
        scrollViewRef={scrollViewRef}
        contentRef={contentRef}
        footer={
          <>
            {isPreviewPinned && previewLine}
            <Button label={t('editor.save')} isBusy={isSaving} onPress={handleSave} />
          </>
        }
      >
        {isDeletedElsewhere && (
          <Banner
            icon={CloudOff}
            title={t('editor.deletedElsewhere.title')}
            message={t('editor.deletedElsewhere.message')}
          />
        )}
        <TitleField ref={titleRef} />
        <ZoneField location={location} onChange={selectZone} />
        <TimeSection cityName={cityName} minutesBeforeRef={minutesBeforeRef} />
        <RepeatSection timing={timing} cityName={cityName} detailRef={repeatDetailRef} />
        {!isPreviewPinned && previewLine}
        {!invalidField && <ClockChangeNotice timing={timing} />}
        <DeliveryFields />
        <NotesField />
        <CalendarActions getReminder={getValidReminder} />
        {isEditing && !isDeletedElsewhere && (
          <Button
            label={t('editor.delete')}
            variant="danger"
            icon={Trash}
            onPress={() => void handleDelete()}
          />
        )}
      </EditorLayout>
      <ConfirmSheet
        isVisible={exitGuard.isConfirmationVisible}
        title={t('editor.discard.title')}
        message={t('editor.discard.message')}
        confirmLabel={t('editor.discard.confirm')}
        cancelLabel={t('editor.discard.cancel')}
        isDestructive
        onConfirm={exitGuard.confirmExit}
        onCancel={exitGuard.cancelExit}
      />
    </FormProvider>
  );
}
