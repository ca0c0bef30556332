import type { ReminderNotification } from '@Services/Scheduler';

import { buildNotification, loadNotifee, PLATFORMS } from '../support/loadNotifee';

// Values of notifee's enums, as its native module sends and receives them.
const AUTHORIZATION = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };
const IMPORTANCE = { default: 3, high: 4 };
const ALARM_TYPE = { inexactWhileIdle: 1, exactWhileIdle: 3 };
const TRIGGER_NOTIFICATION_TYPE = 2;

const MARKUP_TEXT = { title: 'R&D <b>sync</b>', body: '09:00 in Tokyo\n1 < 2 &amp;' };

function buildSettings(authorizationStatus: number, alarm = 1) {
  return { authorizationStatus, android: { alarm } };
}

async function scheduleNotification(
  { scheduler, nativeModule }: ReturnType<typeof loadNotifee>,
  overrides: Partial<ReminderNotification> = {},
) {
  await scheduler.scheduleOccurrences([buildNotification(overrides)]);
  const [payload, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { payload, trigger };
}

describe.each(PLATFORMS)('the scheduler on %s', (platform) => {
  it('creates a non-repeating trigger at the fire instant', async () => {
    const { trigger } = await scheduleNotification(loadNotifee(platform));

    expect(trigger).toMatchObject({
      timestamp: buildNotification().fireInstant,
      repeatFrequency: -1,
    });
  });

  it('still schedules a notification whose instant passed during the rebuild', async () => {
    const fireInstant = Date.now() - 1;

    const { trigger } = await scheduleNotification(loadNotifee(platform), { fireInstant });

    expect(trigger.timestamp).toBeGreaterThan(fireInstant);
  });

  it('lists the notifications that it scheduled and no others', async () => {
    const notifee = loadNotifee(platform);
    const { payload, trigger } = await scheduleNotification(notifee);
    notifee.nativeModule.getTriggerNotifications.mockResolvedValue([
      { notification: payload, trigger },
      {},
    ]);

    const { id, reminderId, fireInstant } = buildNotification();
    expect(await notifee.scheduler.getPendingNotifications()).toEqual([
      { id, reminderId, fireInstant },
    ]);
  });

  it('schedules the other notifications and rejects when one is invalid', async () => {
    const { scheduler, nativeModule } = loadNotifee(platform);

    const result = scheduler.scheduleOccurrences([
      buildNotification({ id: '' }),
      buildNotification(),
    ]);

    await expect(result).rejects.toThrow('invalid notification ID');
    expect(nativeModule.createTriggerNotification).toHaveBeenCalledTimes(1);
  });

  it("reports 'denied' after a refused prompt", async () => {
    const { scheduler, nativeModule } = loadNotifee(platform);
    nativeModule.requestPermission.mockResolvedValue(buildSettings(AUTHORIZATION.denied));

    expect((await scheduler.requestPermission()).permission).toBe('denied');
  });
});

describe('the scheduler on iOS', () => {
  it.each([
    ['notDetermined', 'unknown'],
    ['denied', 'denied'],
    ['authorized', 'granted'],
    ['provisional', 'granted'],
  ] as const)('maps the status %s to %s', async (status, permission) => {
    const { scheduler, nativeModule } = loadNotifee('ios');
    nativeModule.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AUTHORIZATION[status],
    });

    expect(await scheduler.getAccess()).toEqual({ permission, hasExactAlarmAccess: true });
  });

  it.each([
    [{ sound: 'default' }, { sound: 'default' }],
    [{ sound: 'harp' }, { sound: 'harp.wav' }],
    [{ timeSensitive: true }, { interruptionLevel: 'timeSensitive' }],
    [{ timeSensitive: false }, { interruptionLevel: 'active' }],
  ])('maps %j to %j', async (overrides, expected) => {
    const { payload } = await scheduleNotification(loadNotifee('ios'), overrides);

    expect(payload.ios).toMatchObject(expected);
  });

  it('presents a banner with sound in the foreground', async () => {
    const { payload } = await scheduleNotification(loadNotifee('ios'));

    expect(payload.ios.foregroundPresentationOptions).toMatchObject({ banner: true, sound: true });
  });

  it('does not escape the text', async () => {
    const { payload } = await scheduleNotification(loadNotifee('ios'), MARKUP_TEXT);

    expect(payload).toMatchObject(MARKUP_TEXT);
  });

  it('cancels only the pending notifications with the given ids', async () => {
    const { scheduler, nativeModule } = loadNotifee('ios');

    await scheduler.cancelNotifications(['first']);

    expect(nativeModule.cancelTriggerNotificationsWithIds).toHaveBeenCalledWith(['first']);
  });
});

describe('the scheduler on Android', () => {
  it.each([
    [33, 'unknown'],
    [32, 'denied'],
  ])('at API level %i maps DENIED before any prompt to %s', async (apiLevel, expected) => {
    const { scheduler, nativeModule } = loadNotifee('android', { apiLevel });
    nativeModule.getNotificationSettings.mockResolvedValue(buildSettings(AUTHORIZATION.denied));

    expect((await scheduler.getAccess()).permission).toBe(expected);
  });

  it('remembers a refused prompt after a restart', async () => {
    const firstLaunch = loadNotifee('android');
    firstLaunch.nativeModule.requestPermission.mockResolvedValue(
      buildSettings(AUTHORIZATION.denied),
    );
    await firstLaunch.scheduler.requestPermission();

    const { scheduler, nativeModule } = loadNotifee('android', { storage: firstLaunch.storage });
    nativeModule.getNotificationSettings.mockResolvedValue(buildSettings(AUTHORIZATION.denied));

    expect((await scheduler.getAccess()).permission).toBe('denied');
  });

  it.each([
    [1, 'exactWhileIdle'],
    [0, 'inexactWhileIdle'],
  ] as const)('with the alarm setting %i uses the alarm type %s', async (alarm, alarmType) => {
    const notifee = loadNotifee('android');
    notifee.nativeModule.getNotificationSettings.mockResolvedValue(
      buildSettings(AUTHORIZATION.authorized, alarm),
    );

    const { trigger } = await scheduleNotification(notifee);

    expect(trigger.alarmManager).toEqual({ type: ALARM_TYPE[alarmType] });
  });

  it('opens the exact-alarm settings', async () => {
    const { scheduler, nativeModule } = loadNotifee('android');

    await scheduler.openExactAlarmSettings();

    expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalled();
  });

  it('creates one channel per sound and importance', async () => {
    const { scheduler, nativeModule } = loadNotifee('android');

    await scheduler.scheduleOccurrences([
      buildNotification({ id: '1' }),
      buildNotification({ id: '2' }),
      buildNotification({ id: '3', sound: 'harp', channelName: 'Avisos (Arpa)' }),
      buildNotification({ id: '4', sound: 'harp', timeSensitive: true }),
    ]);

    expect(nativeModule.createChannels.mock.lastCall[0]).toMatchObject([
      { sound: 'default', importance: IMPORTANCE.default },
      { sound: 'harp', importance: IMPORTANCE.default, name: 'Avisos (Arpa)' },
      { sound: 'harp', importance: IMPORTANCE.high },
    ]);
  });

  it('posts to the created channel with the small icon and a press that opens the app', async () => {
    const notifee = loadNotifee('android');

    const { payload } = await scheduleNotification(notifee, { sound: 'chime' });

    expect(payload.android).toMatchObject({
      channelId: notifee.nativeModule.createChannels.mock.lastCall[0][0].id,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
  });

  it('escapes the text, which notifee parses as HTML', async () => {
    const { payload } = await scheduleNotification(loadNotifee('android'), MARKUP_TEXT);

    const body = '09:00 in Tokyo<br>1 &lt; 2 &amp;amp;';
    expect(payload).toMatchObject({
      title: 'R&amp;D &lt;b&gt;sync&lt;/b&gt;',
      body,
      android: { style: { text: body } },
    });
  });

  it('cancels only the pending notifications with the given ids', async () => {
    const { scheduler, nativeModule } = loadNotifee('android');

    await scheduler.cancelNotifications(['first']);

    expect(nativeModule.cancelAllNotificationsWithIds).toHaveBeenCalledWith(
      ['first'],
      TRIGGER_NOTIFICATION_TYPE,
      null,
    );
  });
});
