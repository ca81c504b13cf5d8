import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { areAlarmsArmedAtom, isAlarmPermissionMissingAtom } from '@/store/scheduler-atoms';
import { Banner } from '@/ui/banner';

/** For a screen that shows ring times: says so when they are not armed. The alarm list has the fix. */
export function NotArmedBanner(): ReactElement | null {
  const isPermissionMissing = useAtomValue(isAlarmPermissionMissingAtom);
  if (useAtomValue(areAlarmsArmedAtom)) return null;
  const message = isPermissionMissing
    ? 'Nothing will ring until you allow alarms in Settings'
    : 'Your alarms couldn’t be set. Retry on the Alarms tab.';
  return <Banner tone="error" message={message} />;
}
