import Power from 'lucide-react-native/icons/power';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import type { PermissionName } from '@/domain/scheduler-state';

import { ClockControls } from './clock-controls';
import type { DeviceControls, DeviceStatus } from '../device/device-controls';

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: 'exactAlarm', label: 'Alarms & reminders' },
  { name: 'notifications', label: 'Notifications' },
  { name: 'fullScreen', label: 'Full screen' },
];

type SwitchRowProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  return (
    <label className="switch-row">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={() => onChange(!isOn)} />
    </label>
  );
}

export function ControlPanel({ controls, status }: { controls: DeviceControls; status: DeviceStatus }): ReactElement {
  function confirmReset(): void {
    if (window.confirm('Erase the preview’s alarms, city and settings?')) controls.reset();
  }

  return (
    <>
      <ClockControls controls={controls} status={status} />
      <section>
        <h2>Permissions</h2>
        {PERMISSIONS.filter(({ name }) => status.permissions[name] !== 'unsupported').map(({ name, label }) => (
          <SwitchRow
            key={name}
            label={label}
            isOn={status.permissions[name] === 'granted'}
            onChange={(isOn) => controls.setPermission(name, isOn ? 'granted' : 'denied')}
          />
        ))}
      </section>
      <section>
        <h2>Phone</h2>
        <div className="control-row" role="group" aria-label="Platform">
          {(['android', 'ios'] as const).map((platform) => (
            <button
              key={platform}
              aria-pressed={platform === status.platform}
              onClick={() => controls.configure({ platform })}
            >
              {platform === 'ios' ? 'iPhone' : 'Android'}
            </button>
          ))}
        </div>
        <SwitchRow
          label="Offline"
          isOn={status.isOffline}
          onChange={(isOn) => controls.setFaults({ network: isOn ? 'offline' : null })}
        />
        <SwitchRow
          label="24-hour time"
          isOn={status.uses24HourFormat}
          onChange={(uses24HourFormat) => controls.configure({ uses24HourFormat })}
        />
        <div className="control-row">
          <button onClick={controls.reboot}>
            <Power size={16} color="currentColor" />
            Reboot
          </button>
          <button className="destructive" onClick={confirmReset}>
            <RotateCcw size={16} color="currentColor" />
            Reset
          </button>
        </div>
      </section>
    </>
  );
}
