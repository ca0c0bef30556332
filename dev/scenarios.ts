import { MINUTES_PER_HOUR } from '@Domain/duration';
import type { ReminderContent } from '@Domain/reminder';
import { formatIsoTime } from '@Domain/wallTime';
import type { Runtime } from '@Services/runtime';

const LONDON = { cityId: 2643743, timeZone: 'Europe/London' };
const BENGALURU = { cityId: 1277333, timeZone: 'Asia/Kolkata' };
const SYDNEY = { cityId: 2147714, timeZone: 'Australia/Sydney' };
const TOKYO = { cityId: 1850147, timeZone: 'Asia/Tokyo' };
const SAO_PAULO = { cityId: 3448439, timeZone: 'America/Sao_Paulo' };

/** The largest city of each of 50 zones. */
const FULL_CITY_IDS = [
  1796236, 745044, 2314302, 2332459, 1566083, 1172451, 1275339, 3448439, 3530597, 524901, 1185241,
  1835848, 1850147, 360630, 993800, 2643743, 1642911, 1581130, 1668341, 3936456, 3688689, 1819729,
  98182, 112931, 2293538, 1880252, 2147714, 2158177, 160263, 3871336, 105343, 1298824, 1138958,
  184745, 2460596, 344979, 5368361, 292223, 2553604, 2950159, 3117735, 1871859, 1692192, 703448,
  3646738, 3435910, 6167865, 2174003, 3652462, 2240449,
];
const FULL_REMINDER_COUNT = 60;

const BASE_REMINDER: ReminderContent = {
  ...TOKYO,
  title: 'Standup',
  notes: '',
  mode: 'exact',
  time: '09:00',
  moment: 'morning',
  eventTime: '08:00',
  minutesBefore: 15,
  repeat: 'weekdays',
  customDays: [],
  onceDate: null,
  sound: 'chime',
  timeSensitive: false,
};

/** Fills an empty user database with sample data; a reload keeps later edits. */
export async function seedScenario(runtime: Runtime, scenario: 'demo' | 'full'): Promise<void> {
  await runtime.stores.userData.getState().loadRecords();
  const { loadStatus, records } = runtime.stores.userData.getState();
  if (loadStatus !== 'ready' || records.size > 0) return;
  await (scenario === 'demo' ? seedDemoScenario(runtime) : seedFullScenario(runtime));
}

async function seedDemoScenario({ actions }: Runtime): Promise<void> {
  for (const { cityId } of [LONDON, BENGALURU, SYDNEY, TOKYO, SAO_PAULO]) {
    await actions.addCity(cityId);
  }
  await actions.saveReminder('standup', { ...BASE_REMINDER, timeSensitive: true }, 'active');
  await actions.saveReminder(
    'family-call',
    {
      ...BASE_REMINDER,
      ...BENGALURU,
      title: 'Call Mum',
      mode: 'moment',
      moment: 'evening',
      repeat: 'weekends',
    },
    'active',
  );
  await actions.saveReminder(
    'design-review',
    {
      ...BASE_REMINDER,
      ...SYDNEY,
      title: 'Design review',
      notes: 'Bring the new sketches.',
      time: '07:30',
      repeat: 'custom',
      customDays: [2, 4],
    },
    'active',
  );
  await actions.saveReminder(
    'market-open',
    { ...BASE_REMINDER, ...LONDON, title: 'Market opens', mode: 'beforeEvent' },
    'paused',
  );
}

async function seedFullScenario({ actions, cityRepository }: Runtime): Promise<void> {
  for (const cityId of FULL_CITY_IDS) await actions.addCity(cityId);

  const cities = await cityRepository.getCitiesByIds(FULL_CITY_IDS);
  for (let index = 0; index < FULL_REMINDER_COUNT; index += 1) {
    const { id: cityId, timeZone, names } = cities[index % cities.length]!;
    const title = `Check-in ${index + 1} with ${names.en}`;
    const time = formatIsoTime(6 * MINUTES_PER_HOUR + index * 15);
    await actions.saveReminder(
      `check-in-${index}`,
      { ...BASE_REMINDER, cityId, timeZone, title, time },
      'active',
    );
  }
}
