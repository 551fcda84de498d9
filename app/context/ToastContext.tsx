import {useCallback, useEffect, useState, type ReactNode} from 'react';

import {Toast} from '../components/Toast';
import {createRequiredContext} from './createRequiredContext';

const TOAST_DURATION_MS = 4000;

const [ToastContext, useToast] =
  createRequiredContext<(message: string) => void>('ToastProvider');

export {useToast};

export function ToastProvider({children}: {children: ReactNode}) {
  // An object, so that showing the same message again restarts the timeout.
  const [toast, setToast] = useState<{message: string} | null>(null);
  const showToast = useCallback((message: string) => setToast({message}), []);

  useEffect(() => {
    if (toast) {
      const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <Toast message={toast.message} />}
    </ToastContext>
  );
}
