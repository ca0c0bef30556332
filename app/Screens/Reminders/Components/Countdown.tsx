import { AppText } from '@Components/AppText';
import { SPACING } from '@Constants/theme';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@Constants/typography';
import { useServices } from '@Contexts/RuntimeContext';
import { useTheme } from '@Contexts/ThemeContext';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@Domain/duration';
import { padTwoDigits } from '@Domain/wallTime';
import { useDeviceStore, useFormatter } from '@Hooks/useStores';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedRollingNumber } from 'react-native-animated-rolling-numbers';

const COUNTDOWN_UNITS = [
  { name: 'days', durationMs: MS_PER_DAY, modulus: Infinity },
  { name: 'hours', durationMs: MS_PER_HOUR, modulus: 24 },
  { name: 'minutes', durationMs: MS_PER_MINUTE, modulus: 60 },
  { name: 'seconds', durationMs: MS_PER_SECOND, modulus: 60 },
] as const;

/** The three most significant units of the time until `targetInstant`. */
export function Countdown({ targetInstant }: { targetInstant: number }): ReactElement {
  const { t, formatCountdown } = useFormatter();
  const remainingMs = Math.max(0, targetInstant - useNowBySecond());
  const units = remainingMs >= MS_PER_DAY ? COUNTDOWN_UNITS.slice(0, 3) : COUNTDOWN_UNITS.slice(1);

  return (
    <View
      accessible
      role="timer"
      aria-label={formatCountdown(Math.ceil(remainingMs / MS_PER_MINUTE))}
      style={styles.countdown}
    >
      {units.map(({ name, durationMs, modulus }) => {
        const count = Math.floor(remainingMs / durationMs) % modulus;
        return (
          <View key={name} aria-hidden style={styles.unit}>
            <CountdownDigits value={count} />
            <AppText variant="marker" weight="regular" color="secondaryText">
              {t(`reminders.confirmation.${name}`, { count })}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

function CountdownDigits({ value }: { value: number }): ReactElement {
  const { colors, isLargeText, isReduceMotionEnabled } = useTheme();
  // The rolling digits cannot limit their scale, so large text uses AppText.
  if (isLargeText || isReduceMotionEnabled) {
    return (
      <AppText variant="time" style={styles.tabular}>
        {padTwoDigits(value)}
      </AppText>
    );
  }
  return (
    <AnimatedRollingNumber
      value={value}
      formattedText={padTwoDigits(value)}
      textStyle={[styles.rollingDigit, styles.tabular, { color: colors.text }]}
    />
  );
}

function useNowBySecond(): number {
  const { deviceEnvironment } = useServices();
  const isForeground = useDeviceStore((state) => state.isForeground);
  const [now, setNow] = useState(() => deviceEnvironment.getNow());

  useEffect(() => {
    if (!isForeground) return;
    const delayMs = MS_PER_SECOND - (now % MS_PER_SECOND);
    const timer = setTimeout(() => setNow(deviceEnvironment.getNow()), delayMs);
    return () => clearTimeout(timer);
  }, [deviceEnvironment, isForeground, now]);

  return now;
}

const styles = StyleSheet.create({
  countdown: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.gutter,
    marginBottom: SPACING.gap,
  },
  unit: { minWidth: 60, alignItems: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
  rollingDigit: { fontFamily: FONT_FAMILIES.medium, fontSize: TEXT_VARIANTS.time.fontSize },
});
