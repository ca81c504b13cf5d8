import { useAtomValue, useStore } from 'jotai';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';

import { StatusRow } from '@/common/status-row';
import { useCommandRunner } from '@/common/use-command-runner';
import { useServices } from '@/common/use-services';
import type { DiagnosticName } from '@/domain/scheduler-state';
import { Banner } from '@/ui/banner';
import { RowGroup } from '@/ui/row-group';
import { SectionHeading } from '@/ui/section-heading';

import { diagnosticsAtom, refreshDiagnostics } from './readiness-state';

const SECTION_TITLE = 'Phone settings';

const DIAGNOSTICS = [
  { name: 'alarmVolume', icon: Volume2, title: 'Alarm volume', problem: 'Turned all the way down' },
  {
    name: 'doNotDisturb',
    icon: CircleMinus,
    title: 'Do Not Disturb',
    problem: 'Set to silence alarms',
  },
  {
    name: 'batteryRestriction',
    icon: BatteryMedium,
    title: 'Battery use',
    problem: 'Restricted in the background',
  },
] as const;

export function DiagnosticsSection(): ReactElement | null {
  const store = useStore();
  const { alarmScheduler } = useServices();
  const runCommand = useCommandRunner();
  const diagnostics = useAtomValue(diagnosticsAtom);

  function fixDiagnostic(name: DiagnosticName): void {
    void runCommand(() => alarmScheduler.openSystemSettings(name), 'Couldn’t open your phone’s settings');
  }

  if (diagnostics === 'loading') return null;
  if (diagnostics === 'failed') {
    return (
      <>
        <SectionHeading title={SECTION_TITLE} />
        <Banner
          tone="warning"
          message="Couldn’t check your phone’s settings"
          action={{ label: 'Try again', onPress: () => void refreshDiagnostics(store) }}
        />
      </>
    );
  }

  const supportedDiagnostics = DIAGNOSTICS.filter(({ name }) => diagnostics[name] !== 'unsupported');
  if (supportedDiagnostics.length === 0) return null;
  return (
    <>
      <SectionHeading title={SECTION_TITLE} />
      <RowGroup>
        {supportedDiagnostics.map(({ name, icon, title, problem }) => (
          <StatusRow
            key={name}
            icon={icon}
            title={title}
            subtitle={diagnostics[name] === 'problem' ? problem : undefined}
            okLabel="OK"
            action={diagnostics[name] === 'problem' ? { label: 'Fix', onPress: () => fixDiagnostic(name) } : undefined}
          />
        ))}
      </RowGroup>
    </>
  );
}
