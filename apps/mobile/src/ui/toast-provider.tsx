import { createContext, use, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Toast, type ToastContent } from './toast';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

type ShowToast = (content: ToastContent) => void;

const ShowToastContext = createContext<ShowToast | null>(null);

/** Shows one toast at a time above `children`. A new toast replaces the current one. */
export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!content) return;
    const timeoutId = setTimeout(() => setContent(null), content.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [content]);

  return (
    <ShowToastContext value={setContent}>
      {children}
      {content && (
        <ToastLayer>
          <Toast {...content} onDismiss={() => setContent(null)} />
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
