import { ConfirmSheet } from '@Components/ConfirmSheet';
import { ListGroup } from '@Components/ListGroup';
import { ListRow } from '@Components/ListRow';
import { SectionLabel } from '@Components/SectionLabel';
import { Toggle } from '@Components/Toggle';
import { useServices } from '@Contexts/RuntimeContext';
import { useSettingsStore, useSyncStatusStore } from '@Hooks/useStores';
import { useUpdateSettings } from '@Hooks/useUpdateSettings';
import type { SyncStatus } from '@Stores/syncStatusStore';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SyncExplanation } from './SyncExplanation';

const STATUS_ICONS: Record<SyncStatus, LucideIcon> = {
  synced: CircleCheck,
  syncing: CircleEllipsis,
  offline: WifiOff,
  unavailable: CloudOff,
  off: CirclePause,
};

export function SyncSection(): ReactElement {
  const { t } = useTranslation();
  const isSupported = useServices().syncStore !== null;
  const syncEnabled = useSettingsStore((state) => state.syncEnabled);
  const { status, reason } = useSyncStatusStore((state) => state);
  const updateSettings = useUpdateSettings();
  const [isConfirming, setIsConfirming] = useState(false);

  function toggleSync(isEnabled: boolean): void {
    if (isEnabled && reason === 'accountChanged') setIsConfirming(true);
    else updateSettings({ syncEnabled: isEnabled });
  }

  function confirmAccount(): void {
    setIsConfirming(false);
    updateSettings({ syncEnabled: true });
  }

  return (
    <>
      <SectionLabel>{t('syncStatus.title')}</SectionLabel>
      <ListGroup>
        <ListRow
          icon={Cloud}
          title={t('syncStatus.toggle')}
          trailing={
            <Toggle
              label={t('syncStatus.toggle')}
              value={isSupported && syncEnabled}
              disabled={!isSupported}
              onChange={toggleSync}
            />
          }
        />
        <ListRow
          icon={RefreshCw}
          title={t('syncStatus.status')}
          value={t(`syncStatus.statuses.${status}`)}
          trailingIcon={STATUS_ICONS[status]}
        />
      </ListGroup>
      <SyncExplanation status={status} reason={reason} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('syncStatus.confirm.title')}
        message={t('syncStatus.confirm.message')}
        confirmLabel={t('syncStatus.confirm.action')}
        onConfirm={confirmAccount}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
