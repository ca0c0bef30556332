import { Flag } from '@Components/Flag';
import { ListRow } from '@Components/ListRow';
import { SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { useFormatter } from '@Hooks/useStores';
import { useWidgetCities } from '@Hooks/useWidgetCities';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

export function WidgetCitiesRow({ onPress }: { onPress(): void }): ReactElement {
  const { t, language } = useFormatter();
  const { isLargeText } = useTheme();
  const cities = useWidgetCities();
  const title = t('widgetCities.title');

  const flags = (
    <View style={[styles.flags, isLargeText && styles.fullWidth]}>
      {cities.map(({ id, countryCode }) => (
        <Flag key={id} countryCode={countryCode} size={14} />
      ))}
    </View>
  );

  return (
    <ListRow
      icon={LayoutGrid}
      title={title}
      aria-label={[title, ...cities.map(({ names }) => names[language])].join(', ')}
      trailing={cities.length > 0 ? flags : undefined}
      trailingIcon={ChevronRight}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny },
  fullWidth: { flex: 1 },
});
