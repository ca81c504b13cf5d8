import './system-bars.css';

import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';

import { getTimeParts } from '@/domain/format';
import { getTimePart } from '@/domain/local-time';

import { usePolledValue } from '../use-polled-value';
import type { DeviceControls } from './device-controls';

/** Draws the status bar and the home indicator inside the safe-area insets, above the app and its modals. */
export function SystemBars({ controls }: { controls: DeviceControls }): ReactElement | null {
  const status = usePolledValue(controls.getStatus);
  if (status === null) return null;

  const NetworkIcon = status.isOffline ? Plane : Wifi;
  return createPortal(
    <div className="system-bars" aria-hidden>
      {/* Generated content keeps the time out of text queries for the app. */}
      <div className="status-bar" data-time={getTimeParts(getTimePart(status.now), status.uses24HourFormat).digits}>
        <NetworkIcon size={17} color="currentColor" />
        <BatteryFull size={22} color="currentColor" />
      </div>
      <div className="home-indicator" />
    </div>,
    document.body,
  );
}
