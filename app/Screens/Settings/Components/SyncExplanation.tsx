import { Banner } from '@Components/Banner';
import { SectionNote } from '@Components/SectionNote';
import { useRuntime } from '@Contexts/RuntimeContext';
import type { SyncStatusState } from '@Stores/syncStatusStore';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const PROBLEM_ICONS = {
  signedOut: UserRoundX,
  quotaExceeded: HardDrive,
  requestFailed: CloudAlert,
  accountChanged: UsersRound,
};

/** A banner for a state that the user can resolve, a note for any other state without sync. */
export function SyncExplanation({ status, reason }: SyncStatusState): ReactElement | null {
  const { t } = useTranslation();
  const { syncCoordinator } = useRuntime();

  if (reason === 'unsupportedPlatform') {
    return <SectionNote>{t('syncStatus.notes.unsupportedPlatform')}</SectionNote>;
  }
  if (reason !== null) {
    const retryAction = {
      label: t('common.retry'),
      onPress: () => void syncCoordinator.syncRecords(),
    };
    return (
      <Banner
        icon={PROBLEM_ICONS[reason]}
        title={t(`syncStatus.problems.${reason}.title`)}
        message={t(`syncStatus.problems.${reason}.message`)}
        action={reason === 'requestFailed' ? retryAction : undefined}
      />
    );
  }
  if (status === 'offline' || status === 'off') {
    return <SectionNote>{t(`syncStatus.notes.${status}`)}</SectionNote>;
  }
  return null;
}
