import { useState, type ReactElement } from 'react';

import type { AncestorTarget } from '@/hooks/animal-form/useNewAncestor';
import type { NewAncestor } from '@/hooks/animal-form/useParentage';
import { useLocale } from '@/hooks/useLocale';
import type { HerdEntry } from '@/models/herd';

import { AncestorDialog } from './AncestorDialog';
import { AnimalPicker } from './AnimalPicker';

interface Props extends Pick<AncestorTarget, 'role' | 'breed' | 'others'> {
  entries: readonly HerdEntry[];
  onPick(parent: string | NewAncestor): void;
  onClose(): void;
}

/** A sire or a dam from the book, or one known only on paper. Shown while it is rendered. */
export function ParentPicker({ entries, onPick, onClose, ...target }: Props): ReactElement {
  const { form } = useLocale().t;
  const [searchedFor, setSearchedFor] = useState<string | null>(null);
  if (searchedFor !== null)
    return <AncestorDialog {...target} typed={searchedFor} onPick={onPick} onClose={onClose} />;
  return (
    <AnimalPicker
      title={form.chooseParent[target.role]}
      entries={entries}
      emptyText={form.noCandidates[target.role]}
      onPick={onPick}
      onClose={onClose}
      addition={{ label: form.addAncestor, icon: 'plus', onPress: setSearchedFor }}
    />
  );
}
