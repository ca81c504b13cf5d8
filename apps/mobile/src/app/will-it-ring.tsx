export { WillItRingScreen as default } from '@/features/settings/will-it-ring-screen';
