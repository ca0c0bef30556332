import { useRuntime } from '@Contexts/RuntimeContext';
import type { Reminder } from '@Domain/reminder';
import { useDeliveryStore, useUserDataStore } from '@Hooks/useStores';
import { useEffect, useState } from 'react';

/**
 * Returns the reminder of `reminderId` once the schedule includes it, otherwise undefined. If it
 * cannot be scheduled, `onUnconfirmed` is called and a banner explains the cause.
 */
export function useConfirmedReminder(
  reminderId: string | undefined,
  onUnconfirmed: () => void,
): Reminder | undefined {
  const { scheduleCoordinator, stores, services } = useRuntime();
  const [scheduledId, setScheduledId] = useState<string>();
  const isPermitted = useDeliveryStore((state) => state.permission === 'granted');
  const reminder = useUserDataStore((state) => state.reminders.find(({ id }) => id === reminderId));

  useEffect(() => {
    if (reminderId === undefined) return;
    let isCurrent = true;
    void scheduleCoordinator.rebuildSchedule().then(() => {
      if (!isCurrent) return;
      const { permission, hasScheduleFailed } = stores.delivery.getState();
      if (permission !== 'granted' || hasScheduleFailed) return onUnconfirmed();
      services.hapticFeedback.playSuccess();
      setScheduledId(reminderId);
    });
    return () => {
      isCurrent = false;
    };
  }, [reminderId, onUnconfirmed, scheduleCoordinator, services, stores]);

  return isPermitted && scheduledId === reminderId ? reminder : undefined;
}
