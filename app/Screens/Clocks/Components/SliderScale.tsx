import { AppText } from '@Components/AppText';
import { MAX_OFFSET_MINUTES } from '@Domain/timeShift';
import { useFormatter } from '@Hooks/useStores';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface SliderScaleProps {
  width: number;
  centerLabel: string;
}

/** The labels under both ends and the centre of the slider. */
export const SliderScale = memo(function SliderScale({
  width,
  centerLabel,
}: SliderScaleProps): ReactElement {
  const { formatOffset } = useFormatter();
  const textProps = { variant: 'marker', weight: 'regular', color: 'secondaryText' } as const;
  // The longest word of an end label is about half of it.
  const endProps = { ...textProps, availableWidth: width / 8 };
  return (
    <View aria-hidden style={styles.scale}>
      <AppText {...endProps} style={styles.start}>
        {formatOffset(-MAX_OFFSET_MINUTES)}
      </AppText>
      <AppText {...textProps} availableWidth={width / 4}>
        {centerLabel}
      </AppText>
      <AppText {...endProps} style={styles.end}>
        {formatOffset(MAX_OFFSET_MINUTES)}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({
  // The labels lie in the lower part of the slider's touch target.
  scale: { flexDirection: 'row', alignItems: 'center', marginTop: -8, pointerEvents: 'none' },
  start: { flex: 1 },
  end: { flex: 1, textAlign: 'right' },
});
