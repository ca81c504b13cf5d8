export { NewDayOffScreen as default } from '@/features/holidays/new-day-off-screen';
