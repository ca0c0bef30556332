import { useRuntime } from '@Contexts/RuntimeContext';
import { useToast } from '@Hooks/useToast';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from './routeParams';

const APP_URL_PATTERN = /^noonward:\/\/([a-z-]+)/;

/**
 * Navigates in response to a pressed notification, a quick action or a URL such as a widget's.
 * An editor is pushed rather than reused, so that unsaved input below it is kept.
 */
export function useExternalNavigation(): void {
  const { t } = useTranslation();
  const { services, stores } = useRuntime();
  const { showToast } = useToast();
  const navigation = useNavigation<StackScreenProps<'Tabs'>['navigation']>();

  const openDestination = useEffectEvent((destination: string | undefined) => {
    if (destination === 'clocks') navigation.popTo('Tabs', { screen: 'Clocks' });
    if (destination === 'add-city') navigation.navigate('CitySearch', { purpose: 'addCity' });
    if (destination === 'new-reminder') navigation.push('ReminderEditor');
  });

  const openReminder = useEffectEvent((reminderId: string) => {
    const topRoute = navigation.getState().routes.at(-1);
    const topParams = topRoute?.params;
    if (topParams && 'reminderId' in topParams && topParams.reminderId === reminderId) return;

    if (stores.userData.getState().reminders.some(({ id }) => id === reminderId)) {
      navigation.push('ReminderEditor', { reminderId });
    } else {
      showToast({ kind: 'info', message: t('common.reminderMissing') });
    }
  });

  useEffect(() => {
    const subscriptions = [
      services.scheduler.onPress((reminderId) => openReminder(reminderId)),
      services.quickActionMenu.onSelect((actionId) => openDestination(actionId)),
      services.deviceEnvironment.onAppUrl((url) => openDestination(APP_URL_PATTERN.exec(url)?.[1])),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services]);
}
