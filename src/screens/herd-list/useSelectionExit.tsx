import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useAndroidBack } from '@/components/ui/useAndroidBack';
import type { Selection } from '@/hooks/herd-list/useSelection';
import { useLocale } from '@/hooks/useLocale';

/** Back ends the selecting and not the app, and asks first where ticks would be lost. */
export function useSelectionExit({ ticked, stop }: Selection): { leave(): void; question: ReactNode } {
  const { group } = useLocale().t;
  const [isAsking, setAsking] = useState(false);
  const count = ticked?.size ?? 0;
  const leave = () => (count > 1 ? setAsking(true) : stop());
  useAndroidBack(ticked !== null, leave);

  function confirm(): void {
    setAsking(false);
    stop();
  }
  const question = isAsking && (
    <Dialog
      title={group.leaveTitle}
      dismissLabel={group.keepSelecting}
      onDismiss={() => setAsking(false)}
      actions={<Button variant="destructive" label={group.leave} onPress={confirm} />}
    >
      <AppText>{group.leaveText(count)}</AppText>
    </Dialog>
  );
  return { leave, question };
}
