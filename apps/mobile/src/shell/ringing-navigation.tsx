import { usePathname, useRouter } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { atom, useAtomValue } from 'jotai';
import { useEffect } from 'react';

import { servicesAtom } from '@/store/app-store';
import { soundingRingsAtom } from '@/store/scheduler-atoms';

/** iOS draws its own ringing screen. */
const showsRingingRouteAtom = atom(
  (get) => get(servicesAtom).alarmScheduler.platform === 'android' && get(soundingRingsAtom).length > 0,
);

/** Pushes the ringing route, which keeps an open editor and its draft underneath. Ends the splash screen. */
export function RingingNavigation(): null {
  const router = useRouter();
  const showsRingingRoute = useAtomValue(showsRingingRouteAtom);
  const isRingingRouteOpen = usePathname() === '/ringing';
  useEffect(() => {
    if (showsRingingRoute && !isRingingRouteOpen) router.navigate('/ringing');
    else hideSplashScreen();
  }, [showsRingingRoute, isRingingRouteOpen, router]);
  return null;
}
