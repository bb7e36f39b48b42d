import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useLocale } from '@/hooks/useLocale';

/** Asks before any way of leaving the screen drops what was typed. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { form } = useLocale().t;
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setHeldExit(data.action));
  return (
    heldExit && (
      <Dialog
        title={form.discardTitle}
        dismissLabel={form.keepEditing}
        onDismiss={() => setHeldExit(null)}
        actions={
          <Button variant="destructive" label={form.discard} onPress={() => navigation.dispatch(heldExit)} />
        }
      >
        <AppText>{form.discardText}</AppText>
      </Dialog>
    )
  );
}
