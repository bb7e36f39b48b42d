import { createContext, useContext } from 'react';

export const ToastContext = createContext<(message: string) => void>(() => {});

/** Shows a passing message that outlives the screen that sent it. */
export function useToast(): (message: string) => void {
  return useContext(ToastContext);
}
