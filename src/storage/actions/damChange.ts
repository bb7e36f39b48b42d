import { NOTED, stateAfterMatings } from '@/models/breeding/matings';
import type { Animal, Mating } from '@/models/types';
import type { Change } from '@/storage/change';

import type { ActionContext } from './action';

/** Writes a dam's matings as they are to be, and the status and bred date that follow. `before` may hold a noted one. */
export function damChange(
  context: ActionContext,
  dam: Animal,
  before: readonly Mating[],
  after: readonly Mating[],
  state = stateAfterMatings(dam, before, after),
): Change {
  const isEdited = before.length !== after.length || after.some((mating) => !before.includes(mating));
  const save = after
    .filter((mating) => (mating.id === NOTED ? isEdited : !before.includes(mating)))
    .map((mating) => (mating.id === NOTED ? { ...mating, id: context.createId() } : mating));
  const remove = before
    .filter(({ id }) => id !== NOTED && !after.some((kept) => kept.id === id))
    .map(({ id }) => id);
  const { reproStatus, bredDate } = state;
  const isSame = reproStatus === dam.reproStatus && bredDate === dam.bredDate;
  return {
    matings: { save, remove },
    animals: { save: isSame ? [] : [{ ...dam, reproStatus, bredDate, updatedAt: context.now }] },
  };
}

/** Changes to different dams, as one. */
export function joinDamChanges(changes: readonly Change[]): Change {
  return {
    animals: { save: changes.flatMap(({ animals }) => animals?.save ?? []) },
    matings: {
      save: changes.flatMap(({ matings }) => matings?.save ?? []),
      remove: changes.flatMap(({ matings }) => matings?.remove ?? []),
    },
  };
}
