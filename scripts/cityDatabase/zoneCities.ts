import { buildZoneLocation } from '@Domain/city';
import { getCompactText } from '@Domain/search/searchText';
import moment from 'moment-timezone';

import type { SourceCity } from './sourceData';

/** Zones whose id matches no city name and whose largest city is not the expected one. */
const ZONE_CITY_NAMES: Record<string, string> = {
  'Africa/Asmera': 'Asmara',
  'America/Coral_Harbour': 'Atikokan',
  'America/Grand_Turk': 'Cockburn Town',
  'America/St_Lucia': 'Castries',
  'America/St_Thomas': 'Charlotte Amalie',
  'America/Virgin': 'Charlotte Amalie',
  'Antarctica/South_Pole': 'McMurdo Station',
  'Asia/Bahrain': 'Manama',
  'Asia/Chungking': 'Chongqing',
  'Asia/Hovd': 'Khovd',
  'Asia/Kuwait': 'Kuwait City',
  'Atlantic/Jan_Mayen': 'Longyearbyen',
  'Europe/Malta': 'Valletta',
  'Europe/Zaporozhye': 'Zaporizhzhia',
  Iceland: 'Reykjavik',
  'Pacific/Fiji': 'Suva',
  'Pacific/Guam': 'Hagatna',
  'Pacific/Ponape': 'Palikir',
  'Pacific/Tahiti': 'Papeete',
  'Pacific/Truk': 'Weno',
  'Pacific/Yap': 'Weno',
};

/** Returns the city that represents each zone id, aliases included. `cities` is largest first. */
export function selectZoneCities(cities: SourceCity[]): [timeZone: string, city: SourceCity][] {
  const rulesByZone = new Map(moment.tz.names().map((name) => [name, serializeZoneRules(name)]));
  const citiesByZone = new Map<string, SourceCity[]>();
  for (const city of cities) {
    if (!citiesByZone.has(city.timeZone)) citiesByZone.set(city.timeZone, []);
    citiesByZone.get(city.timeZone)!.push(city);
  }

  function selectZoneCity(timeZone: string): SourceCity | undefined {
    const zoneCities = citiesByZone.get(timeZone);
    if (zoneCities) return findCityByZoneName(timeZone, zoneCities) ?? zoneCities[0];

    const equivalentZones = [...citiesByZone.keys()].filter(
      (name) => rulesByZone.get(name) === rulesByZone.get(timeZone),
    );
    const equivalentCities = equivalentZones.flatMap((name) => citiesByZone.get(name)!);
    const canonicalZone = equivalentZones[0];
    if (!canonicalZone) return undefined;
    return findCityByZoneName(timeZone, equivalentCities) ?? selectZoneCity(canonicalZone);
  }

  return [...rulesByZone.keys()].flatMap((timeZone) => {
    const city = selectZoneCity(timeZone);
    return city ? [[timeZone, city]] : [];
  });
}

function findCityByZoneName(timeZone: string, cities: SourceCity[]): SourceCity | undefined {
  const zoneName = getCompactText(
    ZONE_CITY_NAMES[timeZone] ?? buildZoneLocation(timeZone).names.en,
  );
  return cities.find((city) => city.searchNames.some((name) => getCompactText(name) === zoneName));
}

/** moment-timezone does not expose the target of an alias, but both have the same transitions. */
function serializeZoneRules(timeZone: string): string {
  const { untils, offsets } = moment.tz.zone(timeZone)!;
  return JSON.stringify([untils, offsets]);
}
