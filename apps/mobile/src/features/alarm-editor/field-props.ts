import type { AlarmDraft } from '@/domain/alarm';

export type FieldProps = { draft: AlarmDraft; onChange: (draft: AlarmDraft) => void };
