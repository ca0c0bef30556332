import { EmptyState } from '@Components/EmptyState';
import { ScreenContainer } from '@Components/ScreenContainer';
import { ScreenHeader } from '@Components/ScreenHeader';
import { SectionLabel } from '@Components/SectionLabel';
import { SPACING, TAB_BAR_OVERHANG } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { MS_PER_MINUTE } from '@Domain/duration';
import type { ReminderStatus } from '@Domain/occurrences';
import { groupReminders, type ReminderEntry, type ReminderGroups } from '@Domain/reminderGroups';
import { useDeviceStore, useFormatter, useUserDataStore } from '@Hooks/useStores';
import type { TabScreenProps } from '@Routes/routeParams';
import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { ConfirmationSheet } from './Components/ConfirmationSheet';
import { DeliveryBanners } from './Components/DeliveryBanners';
import { ReminderListItem } from './Components/ReminderListItem';
import { useConfirmedReminder } from './hooks/useConfirmedReminder';

/** A group heading or a reminder. */
type ListItem = ReminderStatus | ReminderEntry;

const GROUP_ORDER: ReminderStatus[] = ['active', 'paused', 'expired'];
const REFLOW_TRANSITION = LinearTransition.springify();

export function RemindersScreen({ navigation, route }: TabScreenProps<'Reminders'>): ReactElement {
  const { t, formatCountdown } = useFormatter();
  const { isLargeText, isReduceMotionEnabled } = useTheme();
  const now = useDeviceStore((state) => state.now);
  const reminders = useUserDataStore((state) => state.reminders);
  const groups = useMemo(() => groupReminders(reminders, now), [reminders, now]);
  const items = useMemo(() => flattenGroups(groups), [groups]);

  const closeConfirmation = useCallback(
    () => navigation.setParams({ confirmedReminderId: undefined }),
    [navigation],
  );
  const confirmedReminder = useConfirmedReminder(
    route.params?.confirmedReminderId,
    closeConfirmation,
  );

  const nextFireInstant = groups.active[0]?.fireInstant;
  const countdown =
    nextFireInstant && formatCountdown(Math.ceil((nextFireInstant - now) / MS_PER_MINUTE));
  const header = (
    <ScreenHeader
      title={t('common.tabs.reminders')}
      subtitle={countdown ? t('reminders.next', { countdown }) : undefined}
      hasThemeSwitch
    />
  );

  return (
    <ScreenContainer>
      {!isLargeText && header}
      <Animated.FlatList
        data={items}
        keyExtractor={getItemKey}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionLabel>{t(`reminders.groups.${item}`)}</SectionLabel>
          ) : (
            <ReminderListItem {...item} />
          )
        }
        ItemSeparatorComponent={ItemGap}
        ListHeaderComponent={
          <>
            {isLargeText && <View style={styles.scrollingHeader}>{header}</View>}
            <DeliveryBanners activeCount={groups.active.length} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon={Bell}
            title={t('reminders.empty.title')}
            message={t('reminders.empty.message')}
            action={{
              label: t('common.newReminder'),
              onPress: () => navigation.navigate('ReminderEditor'),
            }}
          />
        }
        itemLayoutAnimation={isReduceMotionEnabled ? undefined : REFLOW_TRANSITION}
        initialNumToRender={7}
        maxToRenderPerBatch={4}
        windowSize={5}
        contentContainerStyle={styles.content}
      />
      <ConfirmationSheet reminder={confirmedReminder} onClose={closeConfirmation} />
    </ScreenContainer>
  );
}

function flattenGroups(groups: ReminderGroups): ListItem[] {
  return GROUP_ORDER.flatMap((status) =>
    groups[status].length > 0 ? [status, ...groups[status]] : [],
  );
}

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? `group:${item}` : item.reminder.id;
}

function ItemGap(): ReactElement {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: TAB_BAR_OVERHANG + SPACING.gutter,
  },
  scrollingHeader: { marginHorizontal: -SPACING.gutter },
  gap: { height: SPACING.gap },
});
