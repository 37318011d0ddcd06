import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { dayOf, type Day } from '../../core/upkeep/days';
import { useDevice } from '../../state/home';

/** The local day. It follows midnight, and a return to an app that slept through it. */
export function useToday(): Day {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const refresh = (): void => setNow(clock.now());
    const midnight = new Date(now).setHours(24, 0, 0, 0);
    const cancel = clock.after(midnight - clock.now().getTime(), refresh);
    const app = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => {
      cancel();
      app.remove();
    };
  }, [clock, now]);
  return dayOf(now);
}
