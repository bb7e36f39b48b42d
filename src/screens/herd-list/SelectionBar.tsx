import { useState, type ReactElement } from 'react';

import { ActionChooser } from '@/components/group/ActionChooser';
import { Button, ButtonRow } from '@/components/ui/Button';
import { usePrintedList } from '@/hooks/herd-list/usePrintedList';
import type { Selection } from '@/hooks/herd-list/useSelection';
import { useLocale } from '@/hooks/useLocale';
import { currentDay } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import { actionsFor } from '@/models/group/suitability';
import { isMember, type HerdEntry } from '@/models/herd';
import type { Animal } from '@/models/types';

interface Props {
  selection: Selection;
  shown: readonly HerdEntry[];
}

/** The foot of the list while she is selecting. */
export function SelectionBar({ selection: { animals, ticked, tick, stop }, shown }: Props): ReactElement {
  const { group } = useLocale().t;
  const print = usePrintedList();
  const [chosen, setChosen] = useState<readonly Animal[] | null>(null);
  const members = shown.filter(isMember).map(({ animal }) => animal.id);
  const hasAll = members.length > 0 && members.every((id) => ticked!.has(id));

  /** So that a wrong date does not cost her the ticks. */
  function tickAgain(): void {
    stop();
    tick(
      chosen!.map(({ id }) => id),
      true,
    );
  }

  function printChosen(): void {
    setChosen(null);
    print(chosen!);
  }
  return (
    <ButtonRow>
      <Button label={hasAll ? group.selectNone : group.selectAll} onPress={() => tick(members, !hasAll)} />
      <Button
        variant="primary"
        label={group.chooseAction}
        onPress={() => setChosen(animals)}
        disabled={animals.length === 0}
      />
      {chosen && (
        <ActionChooser
          title={chosen.length === 1 ? animalLabel(chosen[0]) : group.animals(chosen.length)}
          animals={chosen}
          actions={actionsFor(chosen, currentDay())}
          onPrint={printChosen}
          onClose={() => setChosen(null)}
          onSaved={stop}
          onUndone={tickAgain}
        />
      )}
    </ButtonRow>
  );
}
