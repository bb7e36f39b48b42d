import type { ReactElement } from 'react';

import { SearchableList } from '@/components/animal/SearchableList';
import { CheckboxField } from '@/components/form/CheckboxField';
import { Button, ButtonRow } from '@/components/ui/Button';
import { ModalPage } from '@/components/ui/ModalPage';
import { useLocale } from '@/hooks/useLocale';
import { describeCarrying } from '@/i18n/matingNotes';
import { animalLabel } from '@/models/earTag';
import type { HerdEntry } from '@/models/herd';
import type { Animal } from '@/models/types';
import { historyOf, reproStateOf, type BreedingBook } from '@/selectors/damHistories';

interface Props {
  title: string;
  entries: readonly HerdEntry[];
  chosen: readonly Animal[];
  book: BreedingBook;
  /** What an animal passes on. */
  describe(animal: Animal): string | undefined;
  onTick(animalIds: readonly string[], isTicked: boolean): void;
  onClose(): void;
}

export function Checklist({ title, entries, chosen, book, describe, onTick, onClose }: Props): ReactElement {
  const locale = useLocale();
  const { t, color } = locale;
  const ticked = new Set(chosen);
  const tickAll = (found: readonly HerdEntry[], isTicked: boolean) =>
    onTick(
      found.map(({ animal }) => animal.id),
      isTicked,
    );

  function standingOf(animal: Animal): string | false {
    const { reproStatus } = reproStateOf(animal, book);
    const carrying = animal.sex === 'F' && describeCarrying(historyOf(animal, book), locale);
    return carrying || (reproStatus !== 'NotApplicable' && t.reproStatus[reproStatus]);
  }
  return (
    <ModalPage
      title={title}
      onClose={onClose}
      footer={<Button variant="primary" label={t.action.done} onPress={onClose} />}
    >
      <SearchableList
        entries={entries}
        emptyText={t.list.noMatch}
        header={(found) => (
          <ButtonRow>
            <Button label={t.plan.all} onPress={() => tickAll(found, true)} />
            <Button label={t.plan.none} onPress={() => tickAll(found, false)} />
          </ButtonRow>
        )}
        renderEntry={({ animal }) => (
          <CheckboxField
            label={animalLabel(animal)}
            hint={[animal.breed, color(animal.fiberColor), standingOf(animal), describe(animal)]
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
