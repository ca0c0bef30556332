import type { ReminderContent } from '@Domain/reminder';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The zone of a reminder and the city that names it. */
export type ZoneSelection = Pick<ReminderContent, 'cityId' | 'timeZone'>;

export type TabParamList = {
  Clocks: undefined;
  /** `confirmedReminderId` opens the confirmation sheet for a new reminder. */
  Reminders: { confirmedReminderId?: string } | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  /** With 'reminderZone', a selection returns to ReminderEditor as `selectedZone`. */
  CitySearch: { purpose: 'addCity' | 'reminderZone' };
  ReminderEditor:
    | {
        /** The reminder to edit; absent for a new reminder. */
        reminderId?: string;
        /** Prefills a new one-time reminder that fires at `instant`. */
        draft?: ZoneSelection & { instant: number };
        selectedZone?: ZoneSelection;
      }
    | undefined;
  WidgetCities: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
