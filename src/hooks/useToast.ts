import { createContext, useContext } from 'react';

export interface ToastAction {
  label: string;
  onPress(): void;
}

export type ShowToast = (message: string, action?: ToastAction) => void;

export const ToastContext = createContext<ShowToast>(() => {});

/** Shows a passing message. It outlives the navigation that its own action causes, and goes at the next. */
export function useToast(): ShowToast {
  return useContext(ToastContext);
}
