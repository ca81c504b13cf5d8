import { useAtomValue, useStore } from 'jotai';
import { useRef, useState } from 'react';

import {
  missingPermissionsAtom,
  PERMISSION_REQUEST_FAILURE_MESSAGE,
  type PermissionDetails,
} from '@/common/permission-details';
import { useCommandRunner } from '@/common/use-command-runner';
import { useForegroundListener } from '@/common/use-foreground-listener';
import type { PermissionName } from '@/domain/scheduler-state';
import { rearmAlarms } from '@/store/rearm';
import { requestPermission } from '@/store/scheduler-commands';

type PermissionRequests = {
  /** The permission of the latest request, while it is still missing. */
  refusedPermission: PermissionDetails | undefined;
  /** Requests `names` in order, and stops at the first one that the user does not grant. */
  requestPermissions: (names: PermissionName[]) => Promise<void>;
};

export function usePermissionRequests(): PermissionRequests {
  const store = useStore();
  const runCommand = useCommandRunner();
  const missingPermissions = useAtomValue(missingPermissionsAtom);
  const [refusedName, setRefusedName] = useState<PermissionName | null>(null);
  // A request that opens the system settings resolves at once; its outcome is known only on the next foreground.
  const pausedRequestRef = useRef<{ name: PermissionName; laterNames: PermissionName[] } | null>(null);

  function isMissing(name: PermissionName): boolean {
    return store.get(missingPermissionsAtom).some((permission) => permission.name === name);
  }

  async function requestPermissions(names: PermissionName[]): Promise<void> {
    const [name, ...laterNames] = names.filter(isMissing);
    if (name === undefined) return;
    const result = await runCommand(() => requestPermission(store, name), PERMISSION_REQUEST_FAILURE_MESSAGE);
    if (result === null) return;
    if (!isMissing(name)) return requestPermissions(laterNames);
    pausedRequestRef.current = { name, laterNames };
    setRefusedName(name);
  }

  async function resumeRequests(): Promise<void> {
    const pausedRequest = pausedRequestRef.current;
    if (pausedRequest === null) return;
    pausedRequestRef.current = null;
    await rearmAlarms(store);
    if (!isMissing(pausedRequest.name)) await requestPermissions(pausedRequest.laterNames);
  }

  useForegroundListener(() => void resumeRequests());

  return { refusedPermission: missingPermissions.find(({ name }) => name === refusedName), requestPermissions };
}
