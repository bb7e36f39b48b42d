import { endsReproduction } from '@/models/animalRules';
import { withBirth, withoutBirth } from '@/models/breeding/births';
import { matingsOfDam, stateOfOpen } from '@/models/breeding/matings';
import { isStatusEdit, withStatusEdit } from '@/models/breeding/statusEdits';
import { addTo } from '@/models/groups';
import type { Animal, Mating } from '@/models/types';

import { done, type BookAction } from './action';
import { damChange, joinDamChanges } from './damChange';

// Keeps matings in step with animals that were added, edited or deleted. Each runs on the herd as it is afterwards.

/** `before` is undefined for a new animal, and `after` for a deleted one. */
export interface AnimalEdit {
  before: Animal | undefined;
  after: Animal | undefined;
}

/** A status or a bred date set by hand becomes part of her matings. Back from Sold or Dead, she takes theirs again. */
export function followStatusEdits(edits: readonly AnimalEdit[]): BookAction {
  return async (context) => {
    const changed = edits.flatMap(({ before, after: dam }) => {
      if (!before || dam?.sex !== 'F' || endsReproduction(dam.status)) return [];
      const isSet = isStatusEdit(before, dam);
      return isSet || endsReproduction(before.status) ? { dam, isSet } : [];
    });
    if (changed.length === 0) return done();
    const stored = await context.read(
      'matings',
      changed.map(({ dam }) => dam.id),
    );
    const changes = changed.map(({ dam, isSet }) => {
      const own = (stored.get(dam.id) ?? []).filter(({ damId }) => damId === dam.id);
      const after = isSet ? withStatusEdit(own, dam, context.today, context.createId) : own;
      return damChange(context, dam, own, after, stateOfOpen(after) ?? dam);
    });
    return done(joinDamChanges(changes));
  };
}

const isOtherBirth = ({ before, after }: AnimalEdit) =>
  before?.damId !== after?.damId ||
  before?.sireId !== after?.sireId ||
  before?.birthDate !== after?.birthDate;

/** A cria closes its dam's mating, and one that is corrected or deleted opens it again. */
export function followBirths(edits: readonly AnimalEdit[], { isNews }: { isNews: boolean }): BookAction {
  return async (context) => {
    const { today, createId } = context;
    const byDam = new Map<Animal, AnimalEdit[]>();
    for (const edit of edits.filter(isOtherBirth)) {
      for (const dam of new Set(
        [edit.before, edit.after].map((cria) => (cria?.damId ? context.herd.get(cria.damId) : undefined)),
      ))
        if (dam) addTo(byDam, dam, edit);
    }
    if (byDam.size === 0) return done();
    const stored = await context.read(
      'matings',
      [...byDam.keys()].map(({ id }) => id),
    );

    const changes = [...byDam].map(([dam, births]) => {
      const before = matingsOfDam(dam, stored.get(dam.id) ?? [], today);
      const after = births.reduce<readonly Mating[]>((matings, { before: old, after: cria }) => {
        const reopened = old ? withoutBirth(matings, old.id) : matings;

        const recorded = old && matings.find(({ criaId }) => criaId === old.id);
        const news = isNews && (!old || old.damId !== dam.id || old.birthDate !== cria?.birthDate);
        if (cria?.damId !== dam.id) return reopened;
        return withBirth(reopened, { cria, dam, isNews: news, recorded }, today, createId);
      }, before);
      return damChange(context, dam, before, after);
    });
    return done(joinDamChanges(changes));
  };
}
