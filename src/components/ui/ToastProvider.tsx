import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react';

import { ToastContext } from '@/hooks/useToast';

import { createToastControl, type ToastControl } from './toastControl';

const ToastControlContext = createContext<ToastControl | null>(null);

/** Holds the toast that `useToast` sends and `ToastBar` draws. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [control] = useState(createToastControl);
  return (
    <ToastControlContext value={control}>
      <ToastContext value={control.show}>{children}</ToastContext>
    </ToastControlContext>
  );
}

export function useToastControl(): ToastControl {
  const control = useContext(ToastControlContext);
  if (!control) throw new Error('No ToastProvider above this component');
  return control;
}
