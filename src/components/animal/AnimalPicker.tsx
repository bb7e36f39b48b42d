import { useRef, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ModalPage } from '@/components/ui/ModalPage';
import type { HerdEntry } from '@/models/herd';

import { AnimalRow } from './AnimalRow';
import { SearchableList } from './SearchableList';
import type { IconName } from '../ui/Icon';

interface Props {
  title: string;
  entries: readonly HerdEntry[];
  emptyText: string;
  onPick(animalId: string): void;
  onClose(): void;
  /** For an animal that is not listed. It gets what was searched for. */
  addition?: { label: string; icon?: IconName; onPress(query: string): void };
}

/** A searchable list over the whole screen, shown while it is rendered. */
export function AnimalPicker({ title, entries, emptyText, onPick, onClose, addition }: Props): ReactElement {
  const query = useRef('');

  function pick(animalId: string): void {
    onClose();
    onPick(animalId);
  }
  return (
    <ModalPage
      title={title}
      onClose={onClose}
      footer={
        addition && (
          <Button
            icon={addition.icon}
            label={addition.label}
            onPress={() => addition.onPress(query.current.trim())}
          />
        )
      }
    >
      <SearchableList
        entries={entries}
        emptyText={emptyText}
        onQuery={(text) => (query.current = text)}
        renderEntry={({ animal }) => <AnimalRow animal={animal} onPress={pick} />}
      />
    </ModalPage>
  );
}
