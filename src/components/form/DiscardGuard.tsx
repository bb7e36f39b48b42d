import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

export function DiscardDialog({ onKeep, onDiscard }: { onKeep(): void; onDiscard(): void }): ReactElement {
  const { form } = useLocale().t;
  return (
    <Dialog
      title={form.discardTitle}
      dismissLabel={form.keepEditing}
      onDismiss={onKeep}
      actions={<Button variant="destructive" label={form.discard} onPress={onDiscard} />}
    >
      <AppText>{form.discardText}</AppText>
    </Dialog>
  );
}

/** Asks before any way of leaving the screen drops what was typed. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setHeldExit(data.action));
  return (
    heldExit && (
      <DiscardDialog onKeep={() => setHeldExit(null)} onDiscard={() => navigation.dispatch(heldExit)} />
    )
  );
}
