import { Banner } from '@Components/Banner';
import { InvalidRecordsBanner } from '@Components/InvalidRecordsBanner';
import { SPACING } from '@Constants/theme';
import { useRuntime } from '@Contexts/RuntimeContext';
import { MAX_PENDING_NOTIFICATIONS } from '@Domain/schedulePlan';
import { useDeliveryStore } from '@Hooks/useStores';
import { useToast } from '@Hooks/useToast';
import type { DeliveryState } from '@Stores/deliveryStore';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const PROBLEM_ICONS = {
  denied: BellOff,
  notRequested: BellRing,
  scheduleFailed: TriangleAlert,
  inexactAlarms: AlarmClockOff,
};

type DeliveryProblem = keyof typeof PROBLEM_ICONS;

/** Shows the reasons why a reminder might not ring. */
export function DeliveryBanners({ activeCount }: { activeCount: number }): ReactElement {
  const { t } = useTranslation();
  const { services, scheduleCoordinator } = useRuntime();
  const { attemptOpen } = useToast();
  const problem = useDeliveryStore((state) => getDeliveryProblem(state, activeCount > 0));

  const remedies: Record<DeliveryProblem, () => unknown> = {
    denied: () => attemptOpen(() => services.deviceEnvironment.openSystemSettings()),
    notRequested: () => scheduleCoordinator.requestPermission(),
    scheduleFailed: () => scheduleCoordinator.rebuildSchedule(),
    inexactAlarms: () => attemptOpen(() => services.scheduler.openExactAlarmSettings()),
  };

  return (
    <View style={styles.banners}>
      {problem && (
        <Banner
          icon={PROBLEM_ICONS[problem]}
          title={t(`reminders.banners.${problem}.title`)}
          message={t(`reminders.banners.${problem}.message`)}
          action={{ label: t(`reminders.banners.${problem}.action`), onPress: remedies[problem] }}
        />
      )}
      {activeCount > MAX_PENDING_NOTIFICATIONS && (
        <Banner
          icon={BellRing}
          title={t('reminders.banners.overLimit.title', { limit: MAX_PENDING_NOTIFICATIONS })}
          message={t('reminders.banners.overLimit.message')}
        />
      )}
      <InvalidRecordsBanner />
    </View>
  );
}

function getDeliveryProblem(
  state: DeliveryState,
  hasActiveReminder: boolean,
): DeliveryProblem | null {
  if (state.permission === 'denied') return 'denied';
  if (!hasActiveReminder) return null;
  if (state.hasScheduleFailed) return 'scheduleFailed';
  if (state.permission === 'unknown') return 'notRequested';
  return state.hasExactAlarmAccess ? null : 'inexactAlarms';
}

const styles = StyleSheet.create({ banners: { gap: SPACING.gap } });
