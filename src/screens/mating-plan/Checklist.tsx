import type { ReactElement } from 'react';

import { SearchableList } from '@/components/animal/SearchableList';
import { CheckboxField } from '@/components/form/CheckboxField';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ModalPage } from '@/components/ui/ModalPage';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';
import type { HerdEntry } from '@/models/herd';
import type { Animal } from '@/models/types';

interface Props {
  title: string;
  entries: readonly HerdEntry[];
  chosen: readonly Animal[];
  onTick(animalIds: readonly string[], isTicked: boolean): void;
  onClose(): void;
}

export function Checklist({ title, entries, chosen, onTick, onClose }: Props): ReactElement {
  const { t, color } = useLocale();
  const ticked = new Set(chosen);
  const tickAll = (isTicked: boolean) =>
    onTick(
      entries.map(({ animal }) => animal.id),
      isTicked,
    );
  return (
    <ModalPage
      title={title}
      onClose={onClose}
      footer={<Button variant="primary" label={t.action.done} onPress={onClose} />}
    >
      <SearchableList
        entries={entries}
        emptyText={t.list.noMatch}
        header={
          <ButtonRow>
            <Button label={t.plan.all} onPress={() => tickAll(true)} />
            <Button label={t.plan.none} onPress={() => tickAll(false)} />
          </ButtonRow>
        }
        renderEntry={({ animal }) => (
          <CheckboxField
            label={animalLabel(animal)}
            hint={[
              animal.breed,
              color(animal.fiberColor),
              animal.reproStatus !== 'NotApplicable' && t.reproStatus[animal.reproStatus],
            ]
              .filter(Boolean)
              .join(' · ')}
            value={ticked.has(animal)}
            onChange={(isTicked) => onTick([animal.id], isTicked)}
          />
        )}
      />
    </ModalPage>
  );
}
