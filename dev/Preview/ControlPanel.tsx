import { MS_PER_DAY, MS_PER_HOUR } from '@Domain/duration';
import { LANGUAGES } from '@Domain/language';
import { PERMISSION_STATUSES } from '@Services/PermissionStatus';
import { type ReactElement, useEffect, useReducer } from 'react';

import { SYNC_MODES } from '../FakeSyncStore';
import type { Preview } from '../preview';

const REFRESH_INTERVAL_MS = 500;
const TIME_ZONES = Intl.supportedValuesOf('timeZone');
const TIME_STEPS = [
  { label: '−1 day', durationMs: -MS_PER_DAY },
  { label: '+1 h', durationMs: MS_PER_HOUR },
  { label: '+1 day', durationMs: MS_PER_DAY },
  { label: '+1 week', durationMs: 7 * MS_PER_DAY },
];

/** Controls the simulated device. The stand-ins emit no change events, so the panel polls them. */
export function ControlPanel({ preview: { services } }: { preview: Preview }): ReactElement {
  const { deviceEnvironment: device, geolocator, scheduler, calendarWriter, syncStore } = services;
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);
  const settings = device.getSettings();
  const notifications = scheduler.listNotifications();

  useEffect(() => {
    const timer = setInterval(refreshPanel, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  /** Renders a select whose change is applied while the app is in the background. */
  function renderSelect<Value extends string>(
    label: string,
    values: readonly Value[],
    selectedValue: Value,
    applyValue: (value: Value) => void,
  ): ReactElement {
    function handleChange(value: Value): void {
      device.updateSettings({ isForeground: false });
      applyValue(value);
      device.updateSettings({ isForeground: true });
      refreshPanel();
    }
    return (
      <label>
        {label}
        <select
          value={selectedValue}
          onChange={(event) => handleChange(event.target.value as Value)}
        >
          {[...new Set([...values, selectedValue])].map((value) => (
            <option key={value}>{value}</option>
          ))}
        </select>
      </label>
    );
  }

  return (
    <aside className="panel" aria-label="Simulated device">
      <h2>Time travel</h2>
      <p>{new Date(device.getNow()).toUTCString()}</p>
      {TIME_STEPS.map(({ label, durationMs }) => (
        <button key={label} onClick={() => device.setNow(device.getNow() + durationMs)}>
          {label}
        </button>
      ))}

      <h2>Device</h2>
      {renderSelect('Time zone', TIME_ZONES, settings.timeZone ?? '', (timeZone) =>
        device.updateSettings({ timeZone }),
      )}
      {renderSelect<string>('Language', LANGUAGES, settings.languageCodes[0] ?? 'en', (language) =>
        device.updateSettings({ languageCodes: [language] }),
      )}
      {renderSelect('Hour cycle', ['12', '24'], settings.uses24HourClock ? '24' : '12', (cycle) =>
        device.updateSettings({ uses24HourClock: cycle === '24' }),
      )}
      {renderSelect('Appearance', ['light', 'dark'], settings.colorScheme, (colorScheme) =>
        device.updateSettings({ colorScheme }),
      )}
      {renderSelect('iCloud', SYNC_MODES, syncStore.mode, (mode) => syncStore.setMode(mode))}

      <h2>Permissions</h2>
      {renderSelect('Location', PERMISSION_STATUSES, geolocator.permission, (permission) =>
        Object.assign(geolocator, { permission }),
      )}
      {renderSelect(
        'Notifications',
        PERMISSION_STATUSES,
        scheduler.access.permission,
        (permission) => Object.assign(scheduler, { access: { ...scheduler.access, permission } }),
      )}
      {renderSelect('Calendar', PERMISSION_STATUSES, calendarWriter.permission, (permission) =>
        Object.assign(calendarWriter, { permission }),
      )}

      <h2>Pending notifications ({notifications.length})</h2>
      {notifications[0] && (
        <button onClick={() => device.setNow(notifications[0]!.fireInstant)}>
          Jump to the next
        </button>
      )}
      <ol>
        {notifications.map(({ id, fireInstant, title }) => (
          <li key={id}>
            {new Date(fireInstant).toUTCString().replace(':00 GMT', 'Z')} · {title}
          </li>
        ))}
      </ol>
    </aside>
  );
}
