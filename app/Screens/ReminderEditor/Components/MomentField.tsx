import { AppIcon } from '@Components/AppIcon';
import { AppText } from '@Components/AppText';
import { PressableSurface } from '@Components/PressableSurface';
import { TimeText } from '@Components/TimeText';
import { RADIUS, SPACING } from '@Constants/theme';
import { useTheme } from '@Contexts/ThemeContext';
import { type Moment, MOMENT_TIMES, MOMENTS } from '@Domain/reminder';
import { parseIsoTime } from '@Domain/wallTime';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useFormatter } from '@Hooks/useStores';
import type { LucideIcon } from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Coffee from 'lucide-react-native/icons/coffee';
import House from 'lucide-react-native/icons/house';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormField } from '../hooks/useFormField';

const MOMENT_ICONS: Record<Moment, LucideIcon> = {
  morning: Coffee,
  workStart: Briefcase,
  noon: Sun,
  workEnd: House,
  evening: Sunset,
};

export function MomentField(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { formatTime } = useFormatter();
  const { value, setValue } = useFormField('moment');

  return (
    <View role="radiogroup" aria-label={t('editor.modes.moment')} style={styles.group}>
      {MOMENTS.map((moment) => {
        const isSelected = moment === value;
        const name = t(`editor.moments.${moment}`);
        const minuteOfDay = parseIsoTime(MOMENT_TIMES[moment]);
        return (
          <PressableSurface
            key={moment}
            role="radio"
            aria-label={`${name}, ${formatTime(minuteOfDay)}`}
            aria-checked={isSelected}
            onPress={() => setValue(moment)}
            style={[styles.chip, isLargeText && styles.fullWidth, isSelected && styles.selected]}
          >
            <View style={styles.timeRow}>
              <TimeText
                minuteOfDay={minuteOfDay}
                variant="cardTitle"
                color={isSelected ? 'onAccent' : 'text'}
              />
              <AppIcon
                icon={MOMENT_ICONS[moment]}
                size={16}
                color={isSelected ? 'onAccent' : 'accentText'}
              />
            </View>
            <AppText variant="secondary" color={isSelected ? 'onAccent' : 'secondaryText'}>
              {name}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  chip: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.gap,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  fullWidth: { width: '100%' },
  selected: { backgroundColor: colors.accent },
  timeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
  },
}));
