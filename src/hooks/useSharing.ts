import { failureOf } from '@/models/failure';

import { useLocale } from './useLocale';
import { useTask } from './useTask';
import { useToast } from './useToast';

/** Hands a file to the system, and says why if that fails. */
export function useSharing(): { isBusy: boolean; share(send: () => Promise<void>): void } {
  const toast = useToast();
  const locale = useLocale();
  const { isBusy, run } = useTask();
  return {
    isBusy,
    share: (send) => void run(send).catch((error) => toast(locale.failure(failureOf(error), 'share'))),
  };
}
