import type { HapticFeedback } from '@Services/HapticFeedback';
import { ignoreRejection } from '@Utils/ignoreRejection';
import * as Haptics from 'expo-haptics';

export function createHapticFeedback(): HapticFeedback {
  return {
    playSelection: () => ignoreRejection(Haptics.selectionAsync()),
    playImpact: () => ignoreRejection(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
    playSuccess: () =>
      ignoreRejection(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  };
}
