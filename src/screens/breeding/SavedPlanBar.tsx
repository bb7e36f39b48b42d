import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import type { BreedingList } from '@/hooks/useBreedingList';
import { useLocale } from '@/hooks/useLocale';
import { usePenList } from '@/hooks/usePenList';

/** Heads To mate with what can be done to the saved plan as a whole. */
export function SavedPlanBar({
  list: { savedPlan, counts, clearPlan },
  onPlanAgain,
}: {
  list: BreedingList;
  onPlanAgain(): void;
}): ReactElement {
  const { t } = useLocale();
  const printPenList = usePenList();
  const [isClearing, setClearing] = useState(false);
  const stale = savedPlan?.stale.size ?? 0;

  function clear(): void {
    setClearing(false);
    clearPlan();
  }
  return (
    <>
      {stale > 0 && <Notice tone="caution" text={t.plan.staleCount(stale)} />}
      {stale > 0 && (
        <Button variant="primary" label={t.plan.theseAgain(counts.toMate)} onPress={onPlanAgain} />
      )}
      <ButtonRow>
        <Button
          label={t.plan.penList}
          onPress={() => printPenList(savedPlan!.pairs)}
          disabled={!savedPlan?.pairs.length}
        />
        <Button label={t.plan.clear} onPress={() => setClearing(true)} />
      </ButtonRow>
      {isClearing && (
        <Dialog
          title={t.plan.clear}
          onDismiss={() => setClearing(false)}
          actions={<Button variant="destructive" label={t.plan.clear} onPress={clear} />}
        >
          <AppText>{t.plan.clearText(counts.toMate)}</AppText>
        </Dialog>
      )}
    </>
  );
}
