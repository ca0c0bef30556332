import type { Reminder } from '@Domain/reminder';
import { buildSchedulePlan } from '@Domain/schedulePlan';
import { buildReminderNotification } from '@Services/schedule/reminderNotification';

import { buildFormatter, buildReminder, TOKYO } from '../../support/builders';

const NOW = Date.parse('2027-03-13T12:00Z');

function buildNotifications(overrides: Partial<Reminder>, formatter = buildFormatter()) {
  return buildSchedulePlan([buildReminder({ cityId: TOKYO.id, ...overrides })], NOW).map(
    (occurrence) => buildReminderNotification(occurrence, new Map([[TOKYO.id, TOKYO]]), formatter),
  );
}

describe('buildReminderNotification', () => {
  it("shows the title, the time in the reminder's city and the notes", () => {
    const [notification] = buildNotifications({ notes: 'Bring the roadmap' });

    expect(notification).toMatchObject({
      title: 'Standup',
      body: '09:00 in Tokyo\nBring the roadmap',
    });
  });

  it.each([
    ['en', '09:00 in Tokyo\nOpen Noonward to keep this reminder going.'],
    ['ru', '09:00, Токио\nОткройте Noonward, чтобы напоминание приходило и дальше.'],
    ['es', '09:00 en Tokio\nAbre Noonward para seguir recibiendo este aviso.'],
    ['fr', '09:00, Tokyo\nOuvrez Noonward pour continuer à recevoir ce rappel.'],
  ] as const)('asks to open the app in the last notification, in %s', (language, expected) => {
    expect(buildNotifications({}, buildFormatter(language)).at(-1)?.body).toBe(expected);
  });

  it('shows the event time in before-event mode', () => {
    const [notification] = buildNotifications({ mode: 'beforeEvent', eventTime: '00:10' });

    expect(notification?.body).toBe('Starts at 00:10 in Tokyo');
  });

  it('shows the actual time of an occurrence in a daylight-saving gap', () => {
    const [notification] = buildNotifications({
      cityId: null,
      timeZone: 'America/New_York',
      time: '02:30',
    });

    expect(notification?.body).toBe('03:00 in New York');
  });

  it('keeps translation syntax in the notes as text', () => {
    const [notification] = buildNotifications({ notes: '{{city}} $t(format.am)' });

    expect(notification?.body).toBe('09:00 in Tokyo\n{{city}} $t(format.am)');
  });

  it('uses the default sound for an unknown sound id', () => {
    expect(buildNotifications({ sound: 'gong' })[0]?.sound).toBe('default');
  });

  it('names the channel after its importance and sound', () => {
    const [notification] = buildNotifications(
      { sound: 'harp', timeSensitive: true },
      buildFormatter('es'),
    );

    expect(notification?.channelName).toBe('Avisos urgentes (Arpa)');
  });
});
