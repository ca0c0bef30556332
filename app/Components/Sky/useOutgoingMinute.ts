import { SKY_CROSSFADE_DURATION_MS } from '@Constants/skyPalette';
import { getDayPhase } from '@Domain/dayPhase';
import { useEffect, useState } from 'react';

/** For one crossfade after a phase change, returns the last minute of the old phase; else null. */
export function useOutgoingMinute(minuteOfDay: number, isEnabled: boolean): number | null {
  const [lastMinute, setLastMinute] = useState(minuteOfDay);
  const [outgoingMinute, setOutgoingMinute] = useState<number | null>(null);

  if (minuteOfDay !== lastMinute) {
    setLastMinute(minuteOfDay);
    if (getDayPhase(minuteOfDay) !== getDayPhase(lastMinute)) {
      setOutgoingMinute(isEnabled ? lastMinute : null);
    }
  }

  useEffect(() => {
    if (outgoingMinute === null) return;
    const timer = setTimeout(() => setOutgoingMinute(null), SKY_CROSSFADE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [outgoingMinute]);

  return outgoingMinute;
}
