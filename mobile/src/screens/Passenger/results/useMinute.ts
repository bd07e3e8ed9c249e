import { MINUTE_MS } from '@sekka/contract';
import { useEffect, useState } from 'react';

/** The time, renewed each minute, so that a list left open learns which trips have gone. */
export function useMinute(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
