import type { CityClock } from '@Domain/clock';
import { useFormatter } from '@Hooks/useStores';
import { formatOffsetPhrase } from '@Locales/formatter';
import { useMemo } from 'react';

/** Returns a row as one sentence: "Tokyo, Japan, 09:00, +1 day, Day, 14 h ahead of you". */
export function useRowLabel(name: string, caption: string, clock: CityClock): string {
  const formatter = useFormatter();
  const { offsetDifferenceMinutes } = clock;

  const offsetPhrase = useMemo(
    () =>
      offsetDifferenceMinutes === 0 ? '' : formatOffsetPhrase(formatter, offsetDifferenceMinutes),
    [formatter, offsetDifferenceMinutes],
  );

  return [
    name,
    caption,
    formatter.formatTime(clock.minuteOfDay),
    formatter.formatDayDifference(clock.dayDifference),
    formatter.formatPhase(clock.phase),
    offsetPhrase,
  ]
    .filter((part) => part !== '')
    .join(', ');
}
