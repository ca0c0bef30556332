import { parseIsoDate } from '@Domain/wallTime';
import {
  formatOffsetDifference,
  formatTransition,
  formatZoneLabel,
} from '@Screens/Clocks/CitySheet/citySheetText';

import { buildFormatter } from '../support/builders';

const NOW = Date.parse('2027-01-11T19:20Z');
const TRANSITION = { epochDay: parseIsoDate('2027-03-28'), shiftMinutes: 60, isDistant: false };

function normalizeSpaces(text: string) {
  return text.replace(/\s/g, ' ');
}

describe('formatTransition', () => {
  it.each([
    ['en', TRANSITION, 'Clocks go forward 1 h on 28 March'],
    ['en', { ...TRANSITION, shiftMinutes: -30 }, 'Clocks go back 30 min on 28 March'],
    ['en', { ...TRANSITION, isDistant: true }, 'Clocks go forward 1 h on 28 Mar 2027'],
    ['en', null, 'No clock changes planned'],
    ['ru', TRANSITION, '28 марта часы переведут на 1 ч вперёд'],
    ['es', TRANSITION, 'Los relojes se adelantan 1 h el 28 de marzo'],
    ['fr', TRANSITION, 'Les horloges avancent de 1 h le 28 mars'],
  ])('in %s formats %j as "%s"', (language, transition, expected) => {
    expect(normalizeSpaces(formatTransition(buildFormatter(language), transition))).toBe(expected);
  });
});

describe('formatZoneLabel', () => {
  it.each([
    ['Asia/Kolkata', 'IST · UTC+5:30'],
    ['America/St_Johns', 'NST · UTC−3:30'],
    ['Asia/Dubai', 'UTC+4'],
    ['UTC', 'UTC+0'],
  ])('formats %s as "%s"', (timeZone, expected) => {
    expect(formatZoneLabel(buildFormatter(), timeZone, NOW)).toBe(expected);
  });
});

describe('formatOffsetDifference', () => {
  it.each([
    [630, '10 h 30 min ahead of you'],
    [-180, '3 h behind you'],
    [0, 'Same time as you'],
  ])('formats %d minutes as "%s"', (minuteCount, expected) => {
    expect(normalizeSpaces(formatOffsetDifference(buildFormatter(), minuteCount))).toBe(expected);
  });
});
