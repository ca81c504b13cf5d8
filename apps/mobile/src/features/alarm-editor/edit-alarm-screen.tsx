import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'jotai';
import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/common/not-found-screen';
import type { AlarmDraft } from '@/domain/alarm';
import { convertToDraft } from '@/domain/alarm-draft';
import type { AppStore } from '@/store/app-store';
import { schedulerStateAtom } from '@/store/scheduler-atoms';
import { alarmsAtom } from '@/store/stored-data';
import { nowAtom } from '@/store/time';

import { AlarmEditor } from './alarm-editor';

function loadDraft(store: AppStore, alarmId: string): AlarmDraft | null {
  const alarm = store.get(alarmsAtom).find(({ id }) => id === alarmId);
  if (alarm === undefined) return null;
  const hasActiveRing = store.get(schedulerStateAtom).activeRings.some((ring) => ring.alarmId === alarmId);
  return convertToDraft(alarm, store.get(nowAtom), hasActiveRing);
}

function StoredAlarmEditor({ alarmId }: { alarmId: string }): ReactElement {
  const store = useStore();
  // Read once, so that the editor stays on screen while it closes after a delete.
  const [initialDraft] = useState(() => loadDraft(store, alarmId));
  if (initialDraft === null) return <NotFoundScreen title="Alarm not found" message="It may have been deleted." />;
  return <AlarmEditor alarmId={alarmId} initialDraft={initialDraft} isNew={false} />;
}

export function EditAlarmScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StoredAlarmEditor key={id} alarmId={id} />;
}
