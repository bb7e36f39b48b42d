import { useMemo, useState, type ReactElement } from 'react';

import { FlockChip } from '@/components/animal/FlockChip';
import { PendingPage } from '@/components/form/PendingPage';
import { GroupDialog } from '@/components/group/GroupDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { useBreedingBook, type PlannedBook } from '@/hooks/breeding/useBreedingBook';
import { useSavedPlan } from '@/hooks/mating-plan/useMatingPlan';
import { useLocale } from '@/hooks/useLocale';
import type { Animal } from '@/models/types';
import { planOfFlock } from '@/selectors/savedPlan';

import { PlanPage } from './mating-plan/PlanPage';
import { PlanResult } from './mating-plan/PlanResult';
import type { ScreenProps } from './screenProps';

function SavedPlan({ book, navigation }: ScreenProps<'SavedPlan'> & { book: PlannedBook }): ReactElement {
  const { t } = useLocale();
  const saved = useSavedPlan(book, navigation.goBack);
  const [isClearing, setClearing] = useState(false);
  const [flock, setFlock] = useState<string | null>(null);
  const [pen, setPen] = useState<{ sire: Animal; dams: Animal[] } | null>(null);
  const { plan: whole, hasUnsavedChanges } = saved;
  const plan = useMemo(() => whole && planOfFlock(whole, flock), [whole, flock]);
  const damIds = plan?.unplaced.map(({ dam }) => dam.id) ?? [];

  function clear(): void {
    setClearing(false);
    saved.clear();
  }
  const footer = hasUnsavedChanges && (
    <Button
      variant="primary"
      label={t.plan.save}
      onPress={() => saved.save({ isEdit: true })}
      disabled={saved.isBusy}
    />
  );
  return (
    <PlanPage edits={saved} footer={footer}>
      {plan && (
        <PlanResult
          plan={plan}
          edits={saved}
          book={book}
          relinked={saved.relinked}
          notes={
            <ChipRow>
              <FlockChip flock={flock} onChange={setFlock} />
            </ChipRow>
          }
          onStartPen={hasUnsavedChanges ? undefined : (sire, dams) => setPen({ sire, dams })}
        >
          {!hasUnsavedChanges && (
            <>
              <Button label={t.plan.makeNew} onPress={() => navigation.navigate('NewPlan')} />
              {damIds.length > 0 && (
                <Button
                  label={t.plan.theseAgain(damIds.length)}
                  onPress={() => navigation.navigate('NewPlan', { damIds })}
                />
              )}
              <Button variant="danger" label={t.plan.clear} onPress={() => setClearing(true)} />
            </>
          )}
        </PlanResult>
      )}
      {pen && (
        <GroupDialog
          action="mate"
          animals={pen.dams}
          sireIds={[pen.sire.id]}
          onClose={() => setPen(null)}
          onSaved={() => setPen(null)}
        />
      )}
      {isClearing && whole && (
        <Dialog
          title={t.plan.clear}
          onDismiss={() => setClearing(false)}
          actions={<Button variant="destructive" label={t.plan.clear} onPress={clear} />}
        >
          <AppText>{t.plan.clearText(whole.pairs.length)}</AppText>
        </Dialog>
      )}
    </PlanPage>
  );
}

export function SavedPlanScreen(props: ScreenProps<'SavedPlan'>): ReactElement {
  const { t } = useLocale();
  const book = useBreedingBook();
  if (book === 'loading' || 'cause' in book) return <PendingPage title={t.plan.title} state={book} />;
  return <SavedPlan {...props} book={book} />;
}
