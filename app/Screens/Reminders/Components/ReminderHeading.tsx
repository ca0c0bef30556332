import { AppIcon } from '@Components/AppIcon';
import { AppText } from '@Components/AppText';
import { SkyBadge } from '@Components/Sky/SkyBadge';
import { TOGGLE_WIDTH } from '@Components/Toggle';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { Reminder } from '@Domain/reminder';
import type { LucideIcon } from 'lucide-react-native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Repeat from 'lucide-react-native/icons/repeat';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface ReminderHeadingProps {
  reminder: Reminder;
  repeatSummary: string;
  minuteOfDay: number;
  /** Keeps the top right corner free for the card's toggle. */
  hasToggle: boolean;
}

export function ReminderHeading(props: ReminderHeadingProps): ReactElement {
  const { reminder, repeatSummary, minuteOfDay, hasToggle } = props;
  const { t } = useTranslation();
  const { isLargeText } = useTheme();

  return (
    <View style={[styles.heading, !isLargeText && styles.row]}>
      <SkyBadge minuteOfDay={minuteOfDay} size={44} />
      <View style={!isLargeText && [styles.textColumn, hasToggle && styles.besideToggle]}>
        <AppText variant="cardTitle">{reminder.title}</AppText>
        <View style={styles.details}>
          <DetailLabel
            icon={reminder.repeat === 'once' ? CalendarCheck : Repeat}
            text={repeatSummary}
          />
          {reminder.timeSensitive && <DetailLabel icon={Zap} text={t('reminders.timeSensitive')} />}
        </View>
      </View>
    </View>
  );
}

function DetailLabel({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  const { screenWidth } = useTheme();
  return (
    <View style={styles.detail}>
      <AppIcon icon={icon} size={13} color="secondaryText" />
      <AppText
        variant="secondary"
        color="secondaryText"
        availableWidth={screenWidth - 6 * SPACING.gutter}
        style={styles.detailText}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.medium },
  row: { flexDirection: 'row' },
  textColumn: { flex: 1, justifyContent: 'center' },
  besideToggle: { marginRight: TOGGLE_WIDTH + SPACING.tiny },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap, marginTop: 2 },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  detailText: { flexShrink: 1 },
});
