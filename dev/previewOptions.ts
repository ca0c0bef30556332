import type { DeviceSettings } from '@Services/DeviceEnvironment';
import { PERMISSION_STATUSES } from '@Services/PermissionStatus';
import * as z from 'zod/mini';

import { SYNC_MODES } from './FakeSyncStore';

const permissionSchema = z._default(z.enum(PERMISSION_STATUSES), 'unknown');

const optionsSchema = z.object({
  now: z.optional(z.coerce.date()),
  timeZone: z.optional(z.string()),
  locale: z.optional(z.string()),
  hourCycle: z.optional(z.enum(['12', '24'])),
  colorScheme: z.optional(z.enum(['light', 'dark'])),
  fontScale: z._default(z.coerce.number().check(z.gte(0.8), z.lte(3.6)), 1),
  location: permissionSchema,
  notifications: permissionSchema,
  calendar: permissionSchema,
  sync: z._default(z.enum(SYNC_MODES), 'ok'),
  scenario: z.optional(z.enum(['demo', 'full'])),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

/** Throws an error that names the parameter if `queryString` has an invalid value. */
export function parsePreviewOptions(queryString: string): PreviewOptions {
  return optionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}

/** Returns the device settings of `options`, with the browser's settings as defaults. */
export function getInitialDeviceSettings(options: PreviewOptions): Partial<DeviceSettings> {
  const browserFormat = new Intl.DateTimeFormat(options.locale, { hour: 'numeric' });
  const { timeZone, hour12 } = browserFormat.resolvedOptions();
  const languageTags = options.locale ? [options.locale] : navigator.languages;
  const prefersDark = matchMedia('(prefers-color-scheme: dark)').matches;

  return {
    timeZone: options.timeZone ?? timeZone,
    utcOffsetMinutes: -new Date().getTimezoneOffset(),
    languageCodes: languageTags.map((languageTag) => languageTag.slice(0, 2)),
    uses24HourClock: options.hourCycle ? options.hourCycle === '24' : !hour12,
    colorScheme: options.colorScheme ?? (prefersDark ? 'dark' : 'light'),
    fontScale: options.fontScale,
    isReduceMotionEnabled: matchMedia('(prefers-reduced-motion: reduce)').matches,
  };
}
