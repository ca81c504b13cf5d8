import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Toast, type ToastContent } from './toast';
import { getToastTimeoutMs } from './toast-timeout';

/** Null removes the current toast. */
type ShowToast = (content: ToastContent | null) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time above `children`. A new toast replaces the current one. */
export function ToastProvider({
  bottomOffset = 0,
  children,
}: PropsWithChildren<{ bottomOffset?: number }>): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) return;
    // The timer of a replaced toast leaves its successor alone.
    const hideToast = (): void => setContent((current) => (current === content ? null : current));
    void getToastTimeoutMs(content.action !== undefined).then((timeoutMs) => setTimeout(hideToast, timeoutMs));
  }, [content]);

  return (
    <ShowToastContext value={setContent}>
      {children}
      {content && (
        <ToastLayer>
          <Toast {...content} bottomOffset={bottomOffset} onDismiss={() => setContent(null)} />
        </ToastLayer>
      )}
    </ShowToastContext>
  );
}

/** iOS presents modal routes above the React root view, so a toast needs a window-level overlay there. */
function ToastLayer({ children }: PropsWithChildren): ReactElement {
  if (Platform.OS !== 'ios') return <>{children}</>;
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{children}</FullWindowOverlay>;
}

/** Returns a stable function that shows a toast. */
export function useToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}
