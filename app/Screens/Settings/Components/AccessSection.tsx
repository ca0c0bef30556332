import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionLabel } from '@Components/SectionLabel';
import { useRuntime, useServices } from '@Contexts/RuntimeContext';
import { useDeliveryStore, useLocationStore } from '@Hooks/useStores';
import { useToast } from '@Hooks/useToast';
import type { PermissionStatus } from '@Services/PermissionStatus';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Navigation from 'lucide-react-native/icons/navigation';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function AccessSection(): ReactElement {
  const { t } = useTranslation();
  const { locationCoordinator, scheduleCoordinator } = useRuntime();
  const locationPermission = useLocationStore((state) => state.permission);
  const notificationPermission = useDeliveryStore((state) => state.permission);

  return (
    <>
      <SectionLabel>{t('settings.access.title')}</SectionLabel>
      <ListGroup>
        <PermissionRow
          icon={locationPermission === 'denied' ? NavigationOff : Navigation}
          title={t('settings.access.location')}
          permission={locationPermission}
          requestPermission={locationCoordinator.requestPermission}
        />
        <PermissionRow
          icon={notificationPermission === 'denied' ? BellOff : Bell}
          title={t('settings.access.notifications')}
          permission={notificationPermission}
          requestPermission={scheduleCoordinator.requestPermission}
        />
      </ListGroup>
    </>
  );
}

interface PermissionRowProps {
  icon: LucideIcon;
  title: string;
  permission: PermissionStatus;
  requestPermission(): Promise<unknown>;
}

/** The system settings list a permission only after its prompt, so 'unknown' shows the prompt. */
function PermissionRow(props: PermissionRowProps): ReactElement {
  const { icon, title, permission, requestPermission } = props;
  const { t } = useTranslation();
  const { deviceEnvironment } = useServices();
  const { attemptOpen } = useToast();
  const canPrompt = permission === 'unknown';
  const statusLabel = t(`settings.access.${permission}`);

  async function changePermission(): Promise<void> {
    await (canPrompt ? requestPermission() : deviceEnvironment.openSystemSettings());
  }

  return (
    <ListRow
      icon={icon}
      title={title}
      value={canPrompt ? undefined : statusLabel}
      description={canPrompt ? statusLabel : undefined}
      trailingIcon={canPrompt ? ChevronRight : ArrowUpRight}
      accessibilityHint={canPrompt ? undefined : t('settings.access.openSettingsHint')}
      onPress={() => void attemptOpen(changePermission)}
    />
  );
}
