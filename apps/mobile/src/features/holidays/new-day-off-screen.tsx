import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'jotai';
import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/common/not-found-screen';
import { useServices } from '@/common/use-services';
import type { AppStore } from '@/store/app-store';
import { advisoriesAtom } from '@/store/stored-data';
import { todayAtom } from '@/store/time';

import { DayOffEditor } from './editor/day-off-editor';
import { createAdvisoryForm, createDefaultForm, type DayOffForm } from './editor/day-off-form';

function createForm(store: AppStore, advisoryId: string | undefined): DayOffForm | null {
  const today = store.get(todayAtom);
  if (advisoryId === undefined) return createDefaultForm(today);
  const advisory = store.get(advisoriesAtom).find(({ id }) => id === advisoryId);
  return advisory === undefined ? null : createAdvisoryForm(advisory, today);
}

/** The optional `advisoryId` parameter names the undated advisory that supplies the name. */
export function NewDayOffScreen(): ReactElement {
  const store = useStore();
  const { advisoryId } = useLocalSearchParams<{ advisoryId?: string }>();
  const [dayOffId] = useState(useServices().generateUuid);
  const [initialForm] = useState(() => createForm(store, advisoryId));
  if (initialForm === null) return <NotFoundScreen />;
  return <DayOffEditor dayOffId={dayOffId} initialForm={initialForm} isNew />;
}
