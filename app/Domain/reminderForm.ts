import * as z from 'zod/mini';

import { MS_PER_MINUTE } from './duration';
import {
  getEventWallTime,
  getNextOccurrences,
  getOnceFireInstant,
  getReminderStatus,
} from './occurrences';
import { type Reminder, type ReminderContent, reminderContentSchema } from './reminder';
import { formatIsoDate } from './wallTime';

export const MINUTES_BEFORE_PRESETS = [5, 10, 15, 30, 60] as const;
export const DEFAULT_MINUTES_BEFORE = 15;

/** The fields that can be invalid, in display order. Each has one rule and one error message. */
export const VALIDATED_FIELDS = ['title', 'minutesBefore', 'customDays', 'onceDate'] as const;

export type ValidatedField = (typeof VALIDATED_FIELDS)[number];

/** Pasted text can consist of soft hyphens, zero-width characters and direction marks. */
const VISIBLE_CHARACTER_PATTERN = /[^\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;

const contentShape = reminderContentSchema.shape;

const valuesSchema = z.extend(reminderContentSchema, {
  title: z.pipe(z.string().check(z.trim(), z.regex(VISIBLE_CHARACTER_PATTERN)), contentShape.title),
  notes: z.pipe(z.string().check(z.trim()), contentShape.notes),
  minutesBefore: z.string(),
});

/** `minutesBefore` is the typed text. `onceDate` is null until the user picks a date. */
export type ReminderFormValues = z.input<typeof valuesSchema>;

interface ReminderFormClock {
  /** The instant at which the form opened; see `buildReminderContent`. */
  openedAt: number;
  getNow(): number;
}

/** Returns a schema that validates the visible fields and converts the values to their stored form. */
export function createReminderFormSchema({
  openedAt,
  getNow,
}: ReminderFormClock): z.ZodMiniType<ReminderContent, ReminderFormValues> {
  const timingCheck = z.superRefine<ReminderFormValues>((values, context) => {
    for (const field of getInvalidTimingFields(values, openedAt, getNow())) {
      context.addIssue({ code: 'custom', path: [field], input: values[field] });
    }
  });
  return z.pipe(
    valuesSchema.check(timingCheck),
    z.transform((values) => buildReminderContent(values, openedAt)),
  );
}

/** Returns the fields of the selected mode and repeat that violate their rule at `now`. */
export function getInvalidTimingFields(
  values: ReminderFormValues,
  openedAt: number,
  now: number,
): ValidatedField[] {
  const invalidFields: ValidatedField[] = [];
  if (values.mode === 'beforeEvent' && parseMinutesBefore(values.minutesBefore) === null) {
    invalidFields.push('minutesBefore');
  }
  if (values.repeat === 'custom' && values.customDays.length === 0) {
    invalidFields.push('customDays');
  }
  // The fire instant is undefined while `minutesBefore` is invalid.
  if (values.repeat === 'once' && invalidFields.length === 0) {
    const fireInstant = getOnceFireInstant(buildReminderContent(values, openedAt));
    if (fireInstant === null || fireInstant < now + MS_PER_MINUTE) invalidFields.push('onceDate');
  }
  return invalidFields;
}

/** Returns null unless `text` is a whole number within the limits of `minutesBefore`. */
export function parseMinutesBefore(text: string): number | null {
  if (!/^\s*\d+\s*$/.test(text)) return null;
  return contentShape.minutesBefore.safeParse(Number(text)).data ?? null;
}

/**
 * Converts `values` without validating them. A one-time reminder without a picked date takes the
 * first date on which it fires after `openedAt`, so the date does not move while the form is open.
 */
export function buildReminderContent(
  values: ReminderFormValues,
  openedAt: number,
): ReminderContent {
  const minutesBefore = parseMinutesBefore(values.minutesBefore) ?? DEFAULT_MINUTES_BEFORE;
  const content = { ...values, minutesBefore };
  if (content.repeat !== 'once' || content.onceDate !== null) return content;

  const [fireInstant] = getNextOccurrences({ ...content, repeat: 'daily' }, openedAt, 1);
  const { epochDay } = getEventWallTime(content, fireInstant!);
  return { ...content, onceDate: formatIsoDate(epochDay) };
}

/** A paused reminder stays paused. A past one is reactivated, since a valid edit is in the future. */
export function getStateAfterEdit(reminder: Reminder | undefined, now: number): Reminder['state'] {
  return reminder && getReminderStatus(reminder, now) === 'paused' ? 'paused' : 'active';
}
