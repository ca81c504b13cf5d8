import { router } from 'expo-router';

/** Goes back, or to the alarm list if the current screen is the only one. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
