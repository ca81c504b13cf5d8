export { EditDayOffScreen as default } from '@/features/holidays/edit-day-off-screen';
