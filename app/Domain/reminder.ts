import * as z from 'zod/mini';

import { isKnownTimeZone } from './timeZone';

export const TIME_MODES = ['exact', 'moment', 'beforeEvent'] as const;
export const MOMENTS = ['morning', 'workStart', 'noon', 'workEnd', 'evening'] as const;
export const REPEAT_RULES = ['once', 'daily', 'weekdays', 'weekends', 'custom'] as const;

export type Moment = (typeof MOMENTS)[number];

export const MOMENT_TIMES: Record<Moment, string> = {
  morning: '08:00',
  workStart: '09:00',
  noon: '12:00',
  workEnd: '17:00',
  evening: '19:00',
};

export const MAX_TITLE_LENGTH = 80;
export const MAX_NOTES_LENGTH = 500;
export const MIN_MINUTES_BEFORE = 1;
export const MAX_MINUTES_BEFORE = 1440;

const isoTimeSchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));

/** The fields that the user edits. The fields of an unselected mode or repeat keep their values. */
export const reminderContentSchema = z.object({
  title: z.string().check(z.minLength(1), z.maxLength(MAX_TITLE_LENGTH)),
  notes: z.string().check(z.maxLength(MAX_NOTES_LENGTH)),
  timeZone: z.string().check(z.refine(isKnownTimeZone)),
  cityId: z.nullable(z.int()),
  mode: z.enum(TIME_MODES),
  time: isoTimeSchema,
  moment: z.enum(MOMENTS),
  eventTime: isoTimeSchema,
  minutesBefore: z.int().check(z.gte(MIN_MINUTES_BEFORE), z.lte(MAX_MINUTES_BEFORE)),
  repeat: z.enum(REPEAT_RULES),
  /** ISO weekdays: 1 is Monday, 7 is Sunday. */
  customDays: z.array(z.int().check(z.gte(1), z.lte(7))),
  onceDate: z.nullable(z.iso.date()),
  sound: z.string(),
  timeSensitive: z.boolean(),
});

export type ReminderContent = z.infer<typeof reminderContentSchema>;

export const reminderSchema = z.extend(reminderContentSchema, {
  id: z.string().check(z.minLength(1)),
  /** The state 'expired' is derived by getReminderStatus and never stored. */
  state: z.enum(['active', 'paused']),
  updatedAt: z.iso.datetime({ precision: 3 }),
  deleted: z.boolean(),
});

export type Reminder = z.infer<typeof reminderSchema>;

/** The fields that determine when a reminder fires. */
export type ReminderTiming = Omit<
  ReminderContent,
  'title' | 'notes' | 'cityId' | 'sound' | 'timeSensitive'
>;
