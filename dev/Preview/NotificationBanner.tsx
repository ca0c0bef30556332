import type { ReminderNotification } from '@Services/Scheduler';
import { type ReactElement, useEffect, useState } from 'react';

import type { PreviewServices } from '../previewServices';

const POLL_INTERVAL_MS = 500;
const BANNER_DURATION_MS = 10_000;

/** Delivers the notifications that are due and shows the latest one, as the system would. */
export function NotificationBanner({
  services,
}: {
  services: PreviewServices;
}): ReactElement | null {
  const { scheduler, deviceEnvironment } = services;
  const [notification, setNotification] = useState<ReminderNotification | null>(null);

  useEffect(() => {
    function deliverNotifications(): void {
      const latestNotification = scheduler
        .deliverDueNotifications(deviceEnvironment.getNow())
        .at(-1);
      if (latestNotification) setNotification(latestNotification);
    }
    const timer = setInterval(deliverNotifications, POLL_INTERVAL_MS);
    const unsubscribe = deviceEnvironment.onSettingsChange(deliverNotifications);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [scheduler, deviceEnvironment]);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <button
      className="notification"
      data-testid="system-notification"
      onClick={() => {
        setNotification(null);
        scheduler.pressNotification(notification.reminderId);
      }}
    >
      <strong>{notification.title}</strong>
      {notification.body}
    </button>
  );
}
