import type { CityClock } from '@Domain/clock';
import { useFormatter } from '@Hooks/useStores';
import { useMemo } from 'react';

/** Returns a row as one sentence: "Tokyo, Japan, 09:00, +1 day, Day, 14 h ahead of you". */
export function useRowLabel(name: string, caption: string, clock: CityClock): string {
  const formatter = useFormatter();
  const { offsetDifferenceMinutes } = clock;

  const offsetPhrase = useMemo(() => {
    if (offsetDifferenceMinutes === 0) return '';
    const duration = formatter.formatDuration(Math.abs(offsetDifferenceMinutes));
    return formatter.t(offsetDifferenceMinutes > 0 ? 'clocks.row.ahead' : 'clocks.row.behind', {
      duration,
    });
  }, [formatter, offsetDifferenceMinutes]);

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
