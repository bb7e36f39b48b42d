import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { HerdEntry } from '@/models/herd';

import { AnimalRow } from './AnimalRow';
import { SearchableList } from './SearchableList';
import { Page } from '../ui/Page';
import { TapShield } from '../ui/TapShield';

interface Props {
  title: string;
  entries: readonly HerdEntry[];
  emptyText: string;
  onPick(animalId: string): void;
  onClose(): void;
}

/** A searchable list over the whole screen, shown while it is rendered. */
export function AnimalPicker({ title, entries, emptyText, onPick, onClose }: Props): ReactElement {
  function pick(animalId: string): void {
    onClose();
    onPick(animalId);
  }
  return (
    <Modal aria-label={title} onRequestClose={onClose} statusBarTranslucent navigationBarTranslucent>
      <Page title={title} onBack={onClose}>
        <SearchableList
          entries={entries}
          emptyText={emptyText}
          renderEntry={({ animal }) => <AnimalRow animal={animal} onPress={pick} />}
        />
      </Page>
      {/* A native modal is a window of its own, above the app's shield. */}
      <TapShield />
    </Modal>
  );
}
