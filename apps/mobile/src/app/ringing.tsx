export { RingingScreen as default } from '@/features/ringing/ringing-screen';
