export { NewAlarmScreen as default } from '@/features/alarm-editor/new-alarm-screen';
