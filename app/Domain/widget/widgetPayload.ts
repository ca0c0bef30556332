import type { Formatter } from '@Locales/formatter';

import { type City, getFlagEmoji } from '../city';
import { MS_PER_SECOND } from '../duration';
import { getOffsetTransitions, getUtcOffsetMinutes } from '../timeZone';
import { resolveWidgetCityIds } from '../widgetSelection';
import {
  buildWidgetScenery,
  buildWidgetSkies,
  type WidgetScenery,
  type WidgetSky,
} from './widgetSky';

interface WidgetZone {
  identifier: string;
  /** The UTC offset before the first of `transitions`. */
  initialOffsetMinutes: number;
  transitions: { epochSeconds: number; offsetMinutes: number }[];
}

interface WidgetCity {
  name: string;
  flag: string;
  zone: WidgetZone;
  scenery: WidgetScenery;
}

/** Decoded by targets/widget/WidgetPayload.swift; a test compares the fields of both. */
export interface WidgetPayload {
  smallCities: WidgetCity[];
  mediumCities: WidgetCity[];
  /** The widget uses it only while the phone's zone has the same identifier. */
  userZone: WidgetZone;
  uses24HourClock: boolean;
  amLabel: string;
  pmLabel: string;
  dayMarkers: { dayDifference: number; label: string }[];
  noCitiesMessage: string;
  skies: WidgetSky[];
}

export interface WidgetPayloadInput {
  /** In display order. */
  savedCities: City[];
  selectedCityIds: number[];
  userTimeZone: string;
  formatter: Formatter;
  /** The UTC year from whose start the payload lists offset transitions. */
  startYear: number;
}

const TRANSITION_YEAR_COUNT = 10;
const DAY_DIFFERENCES = [-2, -1, 1, 2];
const GLOBE_EMOJI = '🌐';

/** In points, on a large iPhone. The widget scales its scenery to the actual width. */
const SMALL_WIDGET_WIDTH = 170;
const MEDIUM_WIDGET_WIDTH = 364;

export function buildWidgetPayload(input: WidgetPayloadInput): WidgetPayload {
  const { savedCities, selectedCityIds, userTimeZone, formatter, startYear } = input;
  const savedCityIds = savedCities.map(({ id }) => id);
  const cities = resolveWidgetCityIds(selectedCityIds, savedCityIds).flatMap((cityId) =>
    savedCities.filter(({ id }) => id === cityId),
  );

  function buildCity(city: City, width: number): WidgetCity {
    return {
      name: city.names[formatter.language],
      flag: city.countryCode === null ? GLOBE_EMOJI : getFlagEmoji(city.countryCode),
      zone: buildZone(city.timeZone, startYear),
      scenery: buildWidgetScenery(city, Math.round(width)),
    };
  }

  return {
    smallCities: cities.slice(0, 1).map((city) => buildCity(city, SMALL_WIDGET_WIDTH)),
    mediumCities: cities.map((city) => buildCity(city, MEDIUM_WIDGET_WIDTH / cities.length)),
    userZone: buildZone(userTimeZone, startYear),
    uses24HourClock: formatter.uses24HourClock,
    amLabel: formatter.t('format.am'),
    pmLabel: formatter.t('format.pm'),
    dayMarkers: DAY_DIFFERENCES.map((dayDifference) => ({
      dayDifference,
      label: formatter.formatDayDifference(dayDifference),
    })),
    noCitiesMessage: formatter.t('widgets.noCities'),
    skies: buildWidgetSkies(formatter.formatPhase),
  };
}

function buildZone(timeZone: string, startYear: number): WidgetZone {
  const start = Date.UTC(startYear, 0);
  const end = Date.UTC(startYear + TRANSITION_YEAR_COUNT, 0);
  return {
    identifier: timeZone,
    initialOffsetMinutes: getUtcOffsetMinutes(timeZone, start),
    transitions: getOffsetTransitions(timeZone, start, end).map(({ instant, offsetMinutes }) => ({
      epochSeconds: instant / MS_PER_SECOND,
      offsetMinutes,
    })),
  };
}
