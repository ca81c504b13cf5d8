export { HolidaysScreen as default } from '@/features/holidays/holidays-screen';
