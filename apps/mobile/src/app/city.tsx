export { ChangeCityScreen as default } from '@/features/onboarding/change-city-screen';
