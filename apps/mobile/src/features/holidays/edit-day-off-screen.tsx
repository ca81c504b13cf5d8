import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'jotai';
import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/common/not-found-screen';
import { daysOffAtom } from '@/store/stored-data';

import { DayOffEditor } from './editor/day-off-editor';
import { convertToForm } from './editor/day-off-form';

function StoredDayOffEditor({ dayOffId }: { dayOffId: string }): ReactElement {
  const store = useStore();
  // Read once, so that the editor stays on screen while it closes after a delete.
  const [dayOff] = useState(() => store.get(daysOffAtom).find(({ id }) => id === dayOffId));
  if (dayOff === undefined) return <NotFoundScreen title="Day off not found" message="It may have been deleted." />;
  return <DayOffEditor dayOffId={dayOffId} initialForm={convertToForm(dayOff)} isNew={false} />;
}

export function EditDayOffScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StoredDayOffEditor key={id} dayOffId={id} />;
}
