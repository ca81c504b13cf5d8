import type { ReactElement } from 'react';

import { useTimeFormatter } from '@/common/use-time-formatter';
import type { LocalTime } from '@/domain/local-time';
import { Text } from '@/ui/text';

import type { CardStatus } from './alarm-card-model';

/** A longer line would wrap, so its explanation starts a line of its own. */
const SINGLE_LINE_LENGTH = 32;

export function describeCardStatus(status: CardStatus, formatTime: (time: LocalTime) => string): string {
  switch (status.kind) {
    case 'off':
      return 'Off';
    case 'noRing':
      return 'Won’t ring';
    case 'noPermission':
      return 'Won’t ring until you allow alarms';
    case 'notArmed':
      return 'Might not ring';
    case 'snoozed':
      return `Snoozed until ${formatTime(status.time)}`;
    case 'upcoming':
      return `Next: ${status.when}${status.explanation === null ? '' : ` — ${status.explanation}`}`;
  }
}

export function CardStatusLine({ status }: { status: CardStatus }): ReactElement | null {
  const formatTime = useTimeFormatter();
  if (status.kind === 'off') return null;
  if (status.kind === 'upcoming') {
    const isLong = describeCardStatus(status, formatTime).length > SINGLE_LINE_LENGTH;
    return (
      <Text variant="secondary" color="textSecondary">
        Next: {status.when}
        {status.explanation !== null && (isLong ? ' —\n' : ' — ')}
        <Text color="dayOff">{status.explanation}</Text>
      </Text>
    );
  }
  return (
    <Text variant="secondary" weight="semibold" color={status.kind === 'snoozed' ? 'accentText' : 'error'}>
      {describeCardStatus(status, formatTime)}
    </Text>
  );
}
