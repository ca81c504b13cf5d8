import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';

import { useServices } from '@/common/use-services';
import { createAlarmDraft } from '@/domain/alarm-draft';
import { settingsAtom } from '@/store/stored-data';

import { AlarmEditor } from './alarm-editor';

export function NewAlarmScreen(): ReactElement {
  const { generateUuid } = useServices();
  const { defaultHolidayMode } = useAtomValue(settingsAtom);
  const [alarmId] = useState(generateUuid);
  const [initialDraft] = useState(() => createAlarmDraft(defaultHolidayMode));
  return <AlarmEditor alarmId={alarmId} initialDraft={initialDraft} isNew />;
}
