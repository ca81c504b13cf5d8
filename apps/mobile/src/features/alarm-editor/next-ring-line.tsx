import { atom, useAtomValue } from 'jotai';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useTimeFormatter } from '@/common/use-time-formatter';
import type { AlarmDraft } from '@/domain/alarm';
import { applyDraft, createAlarm } from '@/domain/alarm-changes';
import { getAlarmStatus } from '@/domain/alarm-status';
import { buildAlarmPlan } from '@/domain/build-alarm-plan';
import { getTimePart, type LocalDateTime } from '@/domain/local-time';
import { describeNextRing, type NextRingText } from '@/domain/next-ring-text';
import { workCalendarAtom } from '@/store/schedule';
import { isAlarmPermissionMissingAtom, schedulerStateAtom } from '@/store/scheduler-atoms';
import { alarmsAtom } from '@/store/stored-data';
import { instantAtom, todayAtom, uses24HourFormatAtom } from '@/store/time';
import { Text } from '@/ui/text';

/** The footer does not scroll, so larger text would leave the form no room on a small phone. */
const MAX_FONT_SCALE = 1.4;

type DraftOutcome = { nextRingText: NextRingText | null; snoozedUntil: LocalDateTime | null };

/** Predicts the result of saving a draft, with the functions that the save and the alarm list use. */
const outcomeGetterAtom = atom((get) => {
  const alarms = get(alarmsAtom);
  const calendar = get(workCalendarAtom);
  const schedulerState = get(schedulerStateAtom);
  const now = get(instantAtom);
  const today = get(todayAtom);
  const uses24HourFormat = get(uses24HourFormatAtom);

  return (alarmId: string, draft: AlarmDraft): DraftOutcome => {
    const storedAlarm = alarms.find(({ id }) => id === alarmId);
    const alarm = storedAlarm
      ? applyDraft(storedAlarm, draft, now.dateTime)
      : createAlarm(alarmId, draft, now.dateTime, now.epochMs);
    const status = getAlarmStatus(alarm, buildAlarmPlan(alarm, calendar, today), schedulerState, now);
    const keepsSnooze = alarm.scheduleRevision === storedAlarm?.scheduleRevision;
    return {
      nextRingText: describeNextRing(status, calendar, now.dateTime, uses24HourFormat),
      snoozedUntil: keepsSnooze ? (status.activeRing?.snoozedUntil ?? null) : null,
    };
  };
});

function OutcomeText({ nextRingText, snoozedUntil }: DraftOutcome): ReactElement {
  const formatTime = useTimeFormatter();
  const isPermissionMissing = useAtomValue(isAlarmPermissionMissingAtom);
  if (snoozedUntil !== null) {
    return <Text color="accentText" weight="semibold">{`Snoozed until ${formatTime(getTimePart(snoozedUntil))}`}</Text>;
  }
  if (nextRingText === null || isPermissionMissing) {
    return (
      <Text color="error" weight="semibold">
        {isPermissionMissing ? 'Won’t ring until you allow alarms' : 'Won’t ring'}
      </Text>
    );
  }

  const { when, explanation } = nextRingText;
  return (
    <>
      {'Next: '}
      <Text color={explanation === null ? 'text' : 'dayOff'} weight="semibold">
        {when}
      </Text>
      {explanation !== null && <Text color="dayOff">{` — ${explanation}`}</Text>}
    </>
  );
}

export function NextRingLine({ alarmId, draft }: { alarmId: string; draft: AlarmDraft }): ReactElement {
  const getOutcome = useAtomValue(outcomeGetterAtom);
  const outcome = useMemo(() => getOutcome(alarmId, draft), [getOutcome, alarmId, draft]);
  return (
    // React Native supports `aria-live` on a View, and ignores it on a Text.
    <View aria-live="polite" collapsable={false}>
      <Text variant="secondary" color="textSecondary" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        <OutcomeText {...outcome} />
      </Text>
    </View>
  );
}
