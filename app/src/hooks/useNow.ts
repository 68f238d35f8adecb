import { type Day, dayOf, MINUTE } from '@agri/core/rules/dates';
import { useEffect, useMemo, useState } from 'react';
import { serverClockOffset } from '@/api/cache';
import { useStore } from '@/context/store';

/** The time on the server's clock, renewed every `tick` milliseconds. */
export function useNow(tick = MINUTE / 2): Date {
  const offset = useStore(serverClockOffset);
  const [phoneTime, setPhoneTime] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setPhoneTime(Date.now()), tick);
    return () => clearInterval(timer);
  }, [tick]);
  return useMemo(() => new Date(phoneTime + offset), [phoneTime, offset]);
}

export function useToday(): Day {
  return dayOf(useNow());
}
