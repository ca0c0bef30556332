import { AppIcon } from '@Components/AppIcon';
import { AppText } from '@Components/AppText';
import { Flag } from '@Components/Flag';
import { PressableSurface } from '@Components/PressableSurface';
import { SkyBadge } from '@Components/Sky/SkyBadge';
import { TimeText } from '@Components/TimeText';
import { RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { City } from '@Domain/city';
import type { Language } from '@Domain/language';
import { getCompactText } from '@Domain/search/searchText';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useCurrentClock } from '@Hooks/useCurrentClock';
import { useFormatter } from '@Hooks/useStores';
import type { CitySearchResult } from '@Services/CityRepository';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HighlightedName } from './HighlightedName';

const BADGE_SIZE = 28;
/** The width that the paddings, the flag and the badge take from the time's line at large text. */
const LARGE_TIME_INSET = 190;
/** The screen width, per unit of font scale, at which a long name fits beside the time. */
const MIN_INLINE_WIDTH_24_HOUR = 310;
const MIN_INLINE_WIDTH_12_HOUR = 340;

interface CityResultRowProps extends CitySearchResult {
  query: string;
  isAdded: boolean;
  onSelect(city: City): void;
}

/** In the stacked layout, the name has its own line, above the flag and the time. */
export const CityResultRow = memo(function CityResultRow({
  city,
  abbreviation,
  query,
  isAdded,
  onSelect,
}: CityResultRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText, fontScale, iconScale, screenWidth } = useTheme();
  const { language, uses24HourClock, formatTime, formatPhase } = useFormatter();

  const { minuteOfDay, phase } = useCurrentClock(city.timeZone);
  const name = city.names[language];
  const regionAndCountry = formatRegionAndCountry(city, language);
  const statusLabel = isAdded ? t('search.alreadyAdded') : formatPhase(phase);
  const flag = <Flag countryCode={city.countryCode} />;
  const badgeSize = BADGE_SIZE * iconScale;
  const minInlineWidth = uses24HourClock ? MIN_INLINE_WIDTH_24_HOUR : MIN_INLINE_WIDTH_12_HOUR;
  const isStacked = isLargeText || screenWidth < minInlineWidth * fontScale;

  return (
    <PressableSurface
      testID={`city-result-${city.id}`}
      aria-label={[name, abbreviation, regionAndCountry, formatTime(minuteOfDay), statusLabel]
        .filter(Boolean)
        .join(', ')}
      disabled={isAdded}
      onPress={() => onSelect(city)}
      style={[styles.result, !isStacked && styles.line]}
    >
      {!isStacked && flag}
      <View style={!isStacked && styles.fill}>
        <View style={styles.nameLine}>
          <HighlightedName name={name} query={abbreviation === null ? query : ''} />
          {abbreviation !== null && (
            <View style={styles.abbreviation}>
              <AppText variant="marker" weight="semibold" color="accentText">
                {abbreviation}
              </AppText>
            </View>
          )}
        </View>
        <AppText variant="secondary" color="secondaryText">
          {regionAndCountry}
        </AppText>
      </View>
      <View style={styles.line}>
        {isStacked && flag}
        <TimeText
          variant="body"
          weight="medium"
          minuteOfDay={minuteOfDay}
          availableWidth={screenWidth - LARGE_TIME_INSET}
          style={isStacked && styles.fill}
        />
        <View style={[styles.badge, { width: badgeSize }]}>
          {isAdded ? (
            <AppIcon icon={Check} size={22} />
          ) : (
            <SkyBadge minuteOfDay={minuteOfDay} size={badgeSize} />
          )}
        </View>
      </View>
    </PressableSurface>
  );
});

/** "Ontario, Canada". Omits a region that repeats the name of the city. */
function formatRegionAndCountry(
  { names, regionName, countryNames }: City,
  language: Language,
): string {
  const hasDistinctRegion =
    regionName !== '' && getCompactText(regionName) !== getCompactText(names.en);
  return hasDistinctRegion ? `${regionName}, ${countryNames[language]}` : countryNames[language];
}

const useStyles = createThemedStyles((colors) => ({
  result: {
    minHeight: 62,
    rowGap: SPACING.tiny,
    paddingHorizontal: SPACING.cardInset,
    paddingVertical: SPACING.gap + 2,
  },
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.medium },
  fill: { flex: 1 },
  nameLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gap,
  },
  abbreviation: {
    paddingHorizontal: SPACING.gap,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSurface,
  },
  badge: { alignItems: 'center' },
}));
