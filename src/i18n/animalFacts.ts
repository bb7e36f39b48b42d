import type { AnimalInput } from '@/models/animalRules';
import { categoryOn } from '@/models/category';
import { recordOf } from '@/models/recordOf';
import type { Animal, CalendarDay, ReproState } from '@/models/types';

import type { Locale } from './locale';

export interface AnimalFact {
  label: string;
  /** Null where nothing is recorded, or nothing applies. */
  value: string | null;
}

export type FactName = Exclude<keyof AnimalInput, 'sireId' | 'damId' | 'valueCurrency'> | 'age';

/** An animal's fields in words, the same for a screen, a sheet and a preview. */
export function animalFacts(
  animal: Animal,
  locale: Locale,
  today: CalendarDay,
  repro: ReproState | null = null,
): Record<FactName, AnimalFact> {
  const { t, format } = locale;
  const { birthDate, birthWeightKg, leftDate, valueAmount } = animal;
  const inHerd = (value: string) => (animal.isAncestorOnly ? null : value);
  const values: Record<FactName, string | null> = {
    earTag: animal.earTag,
    name: animal.name,
    breed: animal.breed,
    sex: t.sex[animal.sex],
    fiberColor: locale.color(animal.fiberColor) || null,
    birthDate: birthDate && format.birth(birthDate),
    birthWeightKg: birthWeightKg === null ? null : `${format.number(birthWeightKg)} kg`,
    age: locale.ageOf(animal, today),
    status: inHerd(t.status[animal.status]),
    leftDate: leftDate && format.day(leftDate),
    category: inHerd(t.category[categoryOn(animal, today)]),
    reproStatus: repro && inHerd(t.reproStatus[repro.reproStatus]),
    bredDate: repro?.bredDate ? format.day(repro.bredDate) : null,
    valueAmount: valueAmount === null ? null : format.money(valueAmount, animal.valueCurrency),
    notes: animal.notes,
    isAncestorOnly: animal.isAncestorOnly ? t.yes : null,
  };
  return recordOf(Object.keys(values) as FactName[], (name) => ({
    label: t.field[name],
    value: values[name],
  }));
}
