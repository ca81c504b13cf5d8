import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState, type ReactElement } from 'react';

import { formatDate, formatTime } from '@/domain/format';
import { getDatePart, getTimePart, type LocalDateTime } from '@/domain/local-time';

import type { DeviceControls, DeviceStatus } from '../device/device-controls';

type ClockControlsProps = { controls: DeviceControls; status: DeviceStatus };

function formatDateTime(dateTime: LocalDateTime, uses24HourFormat: boolean): string {
  return `${formatDate(getDatePart(dateTime))}, ${formatTime(getTimePart(dateTime), uses24HourFormat)}`;
}

export function ClockControls({ controls, status }: ClockControlsProps): ReactElement {
  const { now, isRinging, nextRingTime, uses24HourFormat } = status;
  const [draftTime, setDraftTime] = useState<LocalDateTime | null>(null);
  const noRingText = isRinging ? 'Ringing now' : 'No alarm is armed';

  return (
    <section aria-label="Clock">
      <p className="current-time">{formatDateTime(now, uses24HourFormat)}</p>
      <form
        className="control-row"
        onSubmit={(event) => {
          event.preventDefault();
          controls.setTime(draftTime ?? now);
          setDraftTime(null);
        }}
      >
        <input
          type="datetime-local"
          required
          aria-label="Date and time"
          min="2000-01-01T00:00"
          max="2099-12-31T23:59"
          value={draftTime ?? now}
          onChange={(event) => setDraftTime(event.target.value)}
        />
        <button type="submit">Set time</button>
      </form>
      <button className="primary" disabled={nextRingTime === null} onClick={() => void controls.jumpToNextRing()}>
        <SkipForward size={18} color="currentColor" />
        Jump to next ring
      </button>
      <p className="next-ring">{nextRingTime === null ? noRingText : formatDateTime(nextRingTime, uses24HourFormat)}</p>
    </section>
  );
}
