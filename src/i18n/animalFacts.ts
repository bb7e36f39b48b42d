import type { AnimalInput } from '@/models/animalRules';
import { categoryOn } from '@/models/category';
import { tagsIn } from '@/models/formerTags';
import { recordOf } from '@/models/recordOf';
import type { Animal, CalendarDay, ReproState } from '@/models/types';

import type { Messages } from './en';
import { statusLabel } from './labels';
import type { Locale } from './locale';

export interface AnimalFact {
  label: string;
  /** Null where nothing is recorded, or nothing applies. */
  value: string | null;
}

export type FactName =
  Exclude<keyof AnimalInput, 'sireId' | 'damId' | 'valueCurrency' | 'saleCurrency'> | 'age';

/** An animal's fields in words, the same for a screen, a sheet and a preview. */
export function animalFacts(
  animal: Animal,
  locale: Locale,
  today: CalendarDay,
  repro: ReproState | null = null,
): Record<FactName, AnimalFact> {
  const { t, format } = locale;
  const { birthDate, birthWeightKg, arrivalDate, leftDate, salePrice, valueAmount } = animal;
  const inHerd = (value: string) => (animal.isAncestorOnly ? null : value);
  const values: Record<FactName, string | null> = {
    earTag: animal.earTag,
    formerTags: tagsIn(animal.formerTags).join(', ') || null,
    name: animal.name,
    breed: animal.breed,
    sex: t.sex[animal.sex],
    fiberColor: locale.color(animal.fiberColor) || null,
    birthDate: birthDate && format.birth(birthDate),
    birthWeightKg: birthWeightKg === null ? null : `${format.number(birthWeightKg)} kg`,
    age: locale.ageOf(animal, today),
    status: inHerd(statusLabel(animal, t)),
    flock: animal.flock,
    arrivalDate: arrivalDate && format.day(arrivalDate),
    leftDate: leftDate && format.day(leftDate),
    buyer: animal.buyer,
    salePrice:
      salePrice === null ? null : format.money(salePrice, animal.saleCurrency ?? animal.valueCurrency),
    cause: animal.cause && locale.cause(animal.cause),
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

/** The facts that a layout gives one of these places, in its order. A layout names every fact, so none is forgotten. */
export function factsIn<Name extends string, Place>(
  layout: Record<Name, Place>,
  ...places: NoInfer<Place>[]
): Name[] {
  return (Object.keys(layout) as Name[]).filter((name) => places.includes(layout[name]));
}

export function describeFormerTags({ formerTags }: Animal, t: Messages): string | null {
  return formerTags && t.list.formerly(tagsIn(formerTags).join(', '));
}
