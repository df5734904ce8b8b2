import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastView, type Toast } from '../components/ToastView';
import { useRequiredContext } from './contexts';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

type ShowToast = (toast: Toast | undefined) => void;

const ToastContext = createContext<ShowToast | undefined>(undefined);

/** Returns the function that shows a toast in place of the current one. Undefined hides it. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(undefined),
      toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastView toast={toast} onDismiss={() => setToast(undefined)} />}
    </ToastContext>
  );
}
