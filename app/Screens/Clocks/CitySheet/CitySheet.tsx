import { Button } from '@Components/Button';
import { Sheet } from '@Components/Sheet';
import { SPACING } from '@Constants/theme';
import { useServices } from '@Contexts/RuntimeContext';
import type { ClockLocation } from '@Domain/city';
import { getCityClock } from '@Domain/clock';
import { getSharedTimes } from '@Domain/sharedTimes';
import { useButtonPairStyles } from '@Hooks/useButtonPairStyles';
import { useCityStore, useDeviceStore, useFormatter, useLocationStore } from '@Hooks/useStores';
import { useToast } from '@Hooks/useToast';
import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSharedTimes } from './citySheetText';
import { CitySky } from './CitySky';
import { GoToTimeButton } from './GoToTimeButton';
import { ZoneDetails } from './ZoneDetails';

interface CitySheetProps {
  /** Null closes the sheet. */
  location: ClockLocation | null;
  /** The instant that the rows display. */
  instant: number;
  /** Also called before every action that leaves the sheet. */
  onClose(): void;
  onGoToInstant(instant: number): void;
  /** Absent for the pinned row. */
  onRemove?: () => void;
}

export function CitySheet({ location, ...props }: CitySheetProps): ReactElement {
  const navigation = useNavigation();
  const { language } = useFormatter();

  function openEditor({ id, timeZone }: ClockLocation): void {
    props.onClose();
    navigation.navigate('ReminderEditor', {
      draft: { cityId: id, timeZone, instant: props.instant },
    });
  }

  return (
    <Sheet isVisible={location !== null} onClose={props.onClose} label={location?.names[language]}>
      {location && (
        <CitySheetContent {...props} location={location} onRemind={() => openEditor(location)} />
      )}
    </Sheet>
  );
}

interface CitySheetContentProps extends CitySheetProps {
  location: ClockLocation;
  onRemind(): void;
}

function CitySheetContent(props: CitySheetContentProps): ReactElement {
  const { location, instant, onClose, onGoToInstant, onRemind, onRemove } = props;
  const formatter = useFormatter();
  const { t } = formatter;
  const pairStyles = useButtonPairStyles();
  const { fileSharer } = useServices();
  const { attemptOpen } = useToast();
  const userTimeZone = useDeviceStore((state) => state.timeZone);
  const userLocation = useLocationStore((state) => state.location);
  const savedCities = useCityStore((state) => state.visibleCities);
  const clock = getCityClock({ instant, timeZone: location.timeZone, userTimeZone });

  function shareTimes(): void {
    const text = formatSharedTimes(formatter, getSharedTimes(instant, userLocation, savedCities));
    void attemptOpen(() => fileSharer.shareText(text));
  }

  function goToInstant(pickedInstant: number): void {
    onClose();
    onGoToInstant(pickedInstant);
  }

  function removeCity(): void {
    onClose();
    onRemove?.();
  }

  return (
    <>
      <CitySky location={location} instant={instant} clock={clock} />
      <ZoneDetails
        timeZone={location.timeZone}
        instant={instant}
        offsetDifferenceMinutes={clock.offsetDifferenceMinutes}
      />
      <Button label={t('citySheet.remind')} onPress={onRemind} style={styles.firstAction} />
      <View style={pairStyles.container}>
        <GoToTimeButton
          location={location}
          instant={instant}
          onGoToInstant={goToInstant}
          style={pairStyles.button}
        />
        <Button
          variant="secondary"
          icon={Share}
          label={t('citySheet.share')}
          onPress={shareTimes}
          style={pairStyles.button}
        />
      </View>
      {onRemove && <Button variant="danger" label={t('citySheet.remove')} onPress={removeCity} />}
    </>
  );
}

const styles = StyleSheet.create({
  firstAction: { marginTop: SPACING.gap },
});
