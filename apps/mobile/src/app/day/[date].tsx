export { DaySheetScreen as default } from '@/features/day-sheet/day-sheet-screen';
