import { completeAnimal, takesBredDate, type AnimalInput } from '@/models/animalRules';
import { isBirthDate } from '@/models/birthDates';
import { historyAfter, type DamHistory, type MatingEdits } from '@/models/breeding/damHistory';
import { isServing, sireState } from '@/models/breeding/sireState';
import { enterStatus } from '@/models/breeding/statusEntry';
import { checkPastDay, currentDay, isCalendarDay } from '@/models/dates';
import type { ReproStatus } from '@/models/enums';
import type { Animal, ReproState } from '@/models/types';

import { useDamHistory } from '../breeding/useDamHistory';
import { useRecords } from '../useRecords';

/** The animal that the form would save, as far as that can be told. A half-typed date counts as none. */
export function animalSoFar(id: string, input: AnimalInput, stored: Animal | undefined): Animal | undefined {
  if (!input.sex) return undefined;
  const birthDate = input.birthDate !== null && isBirthDate(input.birthDate) ? input.birthDate : null;
  const leftDate = input.leftDate !== null && isCalendarDay(input.leftDate) ? input.leftDate : null;
  const identity = stored ?? { id, isDemo: false, createdAt: '', updatedAt: '' };
  return completeAnimal({ ...input, birthDate, leftDate }, identity, stored, currentDay());
}

export interface StatusEntry {
  /** By the records as they are. */
  recorded: ReproState;
  /** Then it can't be set to Not applicable. */
  isDerived: boolean;
  history: DamHistory | undefined;
  /** For a female whose status has been set in this edit. */
  effect?: { edits: MatingEdits; shown: ReproStatus };
}

export function useStatusEntry(
  animal: Animal | undefined,
  { reproStatus, bredDate }: AnimalInput,
): StatusEntry {
  const { history } = useDamHistory(animal);
  const { records: served = [] } = useRecords('matings', animal?.sex === 'M' ? animal.id : null);
  const recorded =
    history ??
    (animal
      ? sireState(animal, served, currentDay())
      : { reproStatus: 'NotApplicable' as const, bredDate: null });
  const isDerived =
    history !== undefined || (animal !== undefined && isServing(animal, served, currentDay()));
  const hasBadDate = takesBredDate(reproStatus) && checkPastDay(bredDate, currentDay());
  if (!history || !reproStatus || hasBadDate) return { recorded, isDerived, history };
  const edits = enterStatus(history, { reproStatus, bredDate }, 'new');
  return { recorded, isDerived, history, effect: { edits, shown: historyAfter(history, edits).reproStatus } };
}
