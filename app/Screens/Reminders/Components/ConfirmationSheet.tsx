import { AppText } from '@Components/AppText';
import { Button } from '@Components/Button';
import { CalendarActions } from '@Components/CalendarActions/CalendarActions';
import { Sheet } from '@Components/Sheet';
import { RADIUS, SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { getNextOccurrences, getOnceFireInstant } from '@Domain/occurrences';
import type { Reminder } from '@Domain/reminder';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFireTimes } from '../hooks/useFireTimes';
import { Countdown } from './Countdown';
import { FireTimeCard } from './FireTimeCard';

interface ConfirmationSheetProps {
  /** Undefined closes the sheet. */
  reminder: Reminder | undefined;
  onClose(): void;
}

export function ConfirmationSheet({ reminder, onClose }: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet isVisible={reminder !== undefined} onClose={onClose} label={reminder?.title}>
      {reminder && <ConfirmationContent reminder={reminder} onClose={onClose} />}
    </Sheet>
  );
}

function ConfirmationContent({
  reminder,
  onClose,
}: {
  reminder: Reminder;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, isLargeText } = useTheme();
  const { deviceEnvironment } = useServices();
  const [fireInstant] = useState(
    () =>
      getNextOccurrences(reminder, deviceEnvironment.getNow(), 1)[0] ??
      getOnceFireInstant(reminder),
  );
  const fireTimes = useFireTimes(reminder, fireInstant);

  return (
    <>
      <View aria-hidden style={styles.halo}>
        <View style={styles.disc}>
          <Check size={26} strokeWidth={2.4} color={colors.onAccent} />
        </View>
      </View>
      <AppText role="heading" variant="city" style={styles.title}>
        {t('reminders.confirmation.title', { title: reminder.title })}
      </AppText>
      {fireInstant !== null && <Countdown targetInstant={fireInstant} />}
      <View style={[styles.cards, !isLargeText && styles.row]}>
        {fireTimes.map((fireTime, index) => (
          <FireTimeCard key={index} fireTime={fireTime} />
        ))}
      </View>
      <CalendarActions getReminder={async () => reminder} />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  halo: {
    alignSelf: 'center',
    padding: SPACING.gap,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSurface,
  },
  disc: { padding: 13, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
  title: { textAlign: 'center' },
  cards: { gap: SPACING.gap, marginBottom: SPACING.tiny },
  row: { flexDirection: 'row' },
}));
