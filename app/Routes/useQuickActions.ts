import { useServices } from '@Contexts/RuntimeContext';
import { ignoreRejection } from '@Utils/ignoreRejection';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

/** Publishes the quick actions in the current language. `useExternalNavigation` handles their ids. */
export function useQuickActions(): void {
  const { t } = useTranslation();
  const { quickActionMenu } = useServices();

  useEffect(() => {
    // Some Android launchers have no shortcuts; both actions remain available in the app.
    ignoreRejection(
      quickActionMenu.setActions([
        { id: 'new-reminder', title: t('common.newReminder') },
        { id: 'add-city', title: t('common.addCity') },
      ]),
    );
  }, [quickActionMenu, t]);
}
