export { EditAlarmScreen as default } from '@/features/alarm-editor/edit-alarm-screen';
