import { usePathname } from 'expo-router';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { FLOATING_ACTION_BUTTON_CLEARANCE } from '@/ui/floating-action-button';
import { ToastProvider, useToast } from '@/ui/toast-provider';
import { sizes, spacing } from '@/ui/tokens';

const TAB_PATHS = ['/', '/holidays', '/settings'];

/** A toast outlives the editor that showed it, but must not cover a screen that opens after it. */
function ToastDismissal(): null {
  const pathname = usePathname();
  const showToast = useToast();
  useEffect(() => {
    if (!TAB_PATHS.includes(pathname)) showToast(null);
  }, [pathname, showToast]);
  return null;
}

/** Places toasts above the current route's bottom controls: the tab bar, the add button or an editor's footer. */
export function RouteToastProvider({ children }: PropsWithChildren): ReactElement {
  const pathname = usePathname();
  const hasOnlyTabBar = pathname !== '/' && TAB_PATHS.includes(pathname);
  return (
    <ToastProvider bottomOffset={sizes.tabBar + (hasOnlyTabBar ? spacing.md : FLOATING_ACTION_BUTTON_CLEARANCE)}>
      <ToastDismissal />
      {children}
    </ToastProvider>
  );
}
