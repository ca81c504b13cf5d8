import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';

import { permissionDetailsAtom, PERMISSION_REQUEST_FAILURE_MESSAGE } from '@/common/permission-details';
import { StatusRow } from '@/common/status-row';
import { useCommandRunner } from '@/common/use-command-runner';
import { isPermissionMissing, type PermissionName } from '@/domain/scheduler-state';
import { requestPermission } from '@/store/scheduler-commands';
import { RowGroup } from '@/ui/row-group';
import { SectionHeading } from '@/ui/section-heading';

export function PermissionsSection(): ReactElement | null {
  const permissions = useAtomValue(permissionDetailsAtom);
  const runCommand = useCommandRunner();
  if (permissions.length === 0) return null;

  function fixPermission(name: PermissionName): void {
    void runCommand((store) => requestPermission(store, name), PERMISSION_REQUEST_FAILURE_MESSAGE);
  }

  return (
    <>
      <SectionHeading title="Permissions" />
      <RowGroup>
        {permissions.map(({ name, icon, title, reason, status }) => (
          <StatusRow
            key={name}
            icon={icon}
            title={title}
            subtitle={isPermissionMissing(status) ? reason : undefined}
            okLabel="Allowed"
            action={isPermissionMissing(status) ? { label: 'Fix', onPress: () => fixPermission(name) } : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
