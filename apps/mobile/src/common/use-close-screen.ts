import { router, useNavigation, useRoute } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns a stable function that removes the calling screen from the stack, and does nothing once it is removed.
 * `router.back()` would remove whichever screen is on top by then, such as the ringing screen.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const routeKey = useRoute().key;

  return useCallback(() => {
    const stack = navigation.getState();
    if (!stack?.routes.some(({ key }) => key === routeKey)) return;
    if (stack.routes[0]?.key === routeKey) router.replace('/');
    else navigation.dispatch({ type: 'GO_BACK', source: routeKey, target: stack.key });
  }, [navigation, routeKey]);
}
