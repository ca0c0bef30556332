import { ClockChangeNotice } from '@Components/ClockChangeNotice';
import { PressableSurface } from '@Components/PressableSurface';
import { SwipeToDelete } from '@Components/SwipeToDelete';
import { Toggle } from '@Components/Toggle';
import { RADIUS, SPACING } from '@Constants/theme';
import { useRuntime } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { MS_PER_MINUTE } from '@Domain/duration';
import { getEventMinuteOfDay } from '@Domain/occurrences';
import type { ReminderEntry } from '@Domain/reminderGroups';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useClockChangeText } from '@Hooks/useClockChangeText';
import { useDeleteReminder } from '@Hooks/useDeleteReminder';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import { useTapHandlers } from '@Hooks/useTapHandlers';
import { useToast } from '@Hooks/useToast';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useCallback } from 'react';
import { View } from 'react-native';

import { useFireTimes } from '../hooks/useFireTimes';
import { formatRepeatSummary } from '../reminderLabels';
import { FireTimeColumn } from './FireTimeColumn';
import { ReminderHeading } from './ReminderHeading';
import { StatusPill } from './StatusPill';

const CARD_PADDING = 14;

export const ReminderListItem = memo(function ReminderListItem({
  reminder,
  status,
  fireInstant,
}: ReminderEntry): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const { actions } = useRuntime();
  const { attemptWrite } = useToast();
  const formatter = useFormatter();
  const { t } = formatter;
  const now = useDeviceStore((state) => state.now);
  const firstWeekday = useDeviceStore((state) => state.firstWeekday);
  const fireTimes = useFireTimes(reminder, fireInstant);
  const clockChangeText = useClockChangeText(reminder);
  const deleteReminder = useDeleteReminder();
  const handleDelete = useCallback(() => deleteReminder(reminder), [deleteReminder, reminder]);
  const tapHandlers = useTapHandlers(() =>
    navigation.navigate('ReminderEditor', { reminderId: reminder.id }),
  );

  const repeatSummary = formatRepeatSummary(reminder, firstWeekday, formatter);
  const statusText =
    status === 'active'
      ? formatter.formatCountdown(Math.ceil(((fireInstant ?? now) - now) / MS_PER_MINUTE))
      : t(`reminders.status.${status}`);
  const spokenParts = [
    reminder.title,
    ...fireTimes.map(
      (time) => `${time.label} ${formatter.formatTime(time.minuteOfDay)} ${time.dayLabel}`,
    ),
    repeatSummary,
    reminder.timeSensitive && t('reminders.timeSensitive'),
    statusText,
    clockChangeText,
  ];

  function setActive(isActive: boolean): void {
    void attemptWrite(() => actions.setReminderState(reminder.id, isActive ? 'active' : 'paused'));
  }

  return (
    <SwipeToDelete onDelete={handleDelete}>
      <View style={styles.card}>
        <PressableSurface
          aria-label={spokenParts.filter(Boolean).join(', ')}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={handleDelete}
          {...tapHandlers}
          style={styles.content}
        >
          <ReminderHeading
            reminder={reminder}
            repeatSummary={repeatSummary}
            minuteOfDay={fireTimes[0]?.minuteOfDay ?? getEventMinuteOfDay(reminder)}
            hasToggle={status !== 'expired'}
          />
          <View style={styles.separator} />
          <View style={[styles.times, !isLargeText && styles.timesRow]}>
            {fireTimes.map((fireTime, index) => (
              <FireTimeColumn key={index} fireTime={fireTime} hasFlag={index === 0} />
            ))}
            <StatusPill status={status} label={statusText} />
          </View>
          <ClockChangeNotice timing={reminder} />
        </PressableSurface>
        {/* A sibling of the button, because a screen reader cannot reach a control inside one. */}
        {status !== 'expired' && (
          <View style={styles.toggle}>
            <Toggle label={reminder.title} value={status === 'active'} onChange={setActive} />
          </View>
        )}
      </View>
    </SwipeToDelete>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
  content: { gap: SPACING.gap + 2, padding: CARD_PADDING },
  separator: { height: 1, backgroundColor: colors.separator },
  times: { columnGap: SPACING.gutter, rowGap: SPACING.gap },
  timesRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  toggle: { position: 'absolute', top: CARD_PADDING, right: CARD_PADDING },
}));
