import { AppText } from '@Components/AppText';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import type { City } from '@Domain/city';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WidgetPreview } from './WidgetPreview';

/** The size of the medium widget on a large iPhone, in points. */
const MEDIUM_WIDGET_SIZE = { width: 364, height: 170 };

/** Both widget sizes, and how to add them to the Home Screen. */
export function WidgetGallery({ cities }: { cities: City[] }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText, screenWidth } = useTheme();
  const width = Math.min(screenWidth - 2 * SPACING.gutter, MEDIUM_WIDGET_SIZE.width);
  const scale = width / MEDIUM_WIDGET_SIZE.width;
  const height = Math.round(MEDIUM_WIDGET_SIZE.height * scale);

  return (
    <View style={[styles.gallery, { width }]}>
      <WidgetPreview family="medium" cities={cities} size={{ width, height }} scale={scale} />
      <View style={[styles.secondLine, !isLargeText && styles.row]}>
        <WidgetPreview
          family="small"
          cities={cities.slice(0, 1)}
          size={{ width: height, height }}
          scale={scale}
        />
        <View accessible style={[styles.instructions, !isLargeText && styles.column]}>
          <AppText variant="label" weight="semibold">
            {t('widgetCities.howTo.title')}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            {t('widgetCities.howTo.message')}
          </AppText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { alignSelf: 'center', gap: SPACING.medium },
  secondLine: { gap: SPACING.gutter },
  row: { flexDirection: 'row', alignItems: 'center' },
  instructions: { gap: SPACING.tiny },
  column: { flex: 1 },
});
