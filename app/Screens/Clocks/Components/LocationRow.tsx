import { AppText } from '@Components/AppText';
import { PressableSurface } from '@Components/PressableSurface';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@Constants/theme';
import { useRuntime } from '@Contexts/RuntimeContext';
import { createThemedStyles } from '@Hooks/createThemedStyles';
import { useFormatter, useLocationStore } from '@Hooks/useStores';
import { useToast } from '@Hooks/useToast';
import Navigation from 'lucide-react-native/icons/navigation';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useDisplayedInstant } from '../hooks/useDisplayedInstant';
import { SkyRow } from './SkyRow';

interface LocationRowProps {
  onOpen(): void;
}

/** The pinned row, with an offer to use the location until the user has decided. */
export function LocationRow({ onOpen }: LocationRowProps): ReactElement {
  const styles = useStyles();
  const canRequestPermission = useLocationStore((state) => state.permission === 'unknown');
  return (
    <View style={canRequestPermission && styles.card}>
      <LocationClock onOpen={onOpen} />
      {canRequestPermission && <LocationOffer />}
    </View>
  );
}

function LocationClock({ onOpen }: LocationRowProps): ReactElement {
  const { t } = useFormatter();
  const location = useLocationStore((state) => state.location);
  const isDenied = useLocationStore((state) => state.permission === 'denied');
  const instant = useDisplayedInstant(true);
  const statusProps = useMemo(
    () => ({
      accessibilityHint: t('clocks.row.hint'),
      status: isDenied
        ? { icon: NavigationOff, label: t('clocks.location.off') }
        : { icon: Navigation, label: t('common.currentLocation') },
    }),
    [t, isDenied],
  );

  return (
    <SkyRow
      testID="clock-row-location"
      location={location}
      instant={instant}
      hasScenery
      onPress={onOpen}
      {...statusProps}
    />
  );
}

function LocationOffer(): ReactElement {
  const styles = useStyles();
  const { t } = useFormatter();
  const { locationCoordinator } = useRuntime();
  const { attemptOpen } = useToast();
  return (
    <PressableSurface
      aria-label={t('clocks.location.use')}
      onPress={() => attemptOpen(locationCoordinator.requestPermission)}
      style={styles.offer}
    >
      <AppText variant="secondary" color="secondaryText">
        {t('clocks.location.fromTimeZone')}
      </AppText>
      <AppText variant="label" weight="semibold" color="accentText">
        {t('clocks.location.use')}
      </AppText>
    </PressableSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADIUS.card, backgroundColor: colors.surface },
  offer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.gap,
  },
}));
