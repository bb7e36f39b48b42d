import { animalFacts, factsIn, type AnimalFact } from '@/i18n/animalFacts';
import { measureLabel } from '@/i18n/labels';
import type { Locale } from '@/i18n/locale';
import { describeEntry } from '@/i18n/matingNotes';
import { stateOfMale, type AnimalInput } from '@/models/animalRules';
import { animalLabel } from '@/models/earTag';
import { FIBER_MEASURES, type FleeceUnit, type ParentRole } from '@/models/enums';
import { COLUMN_OF_FIELD } from '@/models/importColumns';
import { PARENT_FIELD } from '@/models/parentRules';
import type { Animal, CalendarDay, ReproState } from '@/models/types';
import { shownMeasure } from '@/models/units';

import { readsDifferently } from './animals/applyRows';
import type { ImportRow } from './importRow';
import type { ImportPlan } from './plan';
import { excerpt } from './report';

type Field = keyof AnimalInput;

const ANIMAL_FIELDS = Object.keys(COLUMN_OF_FIELD) as Field[];
/** How a new animal's row shows each field. A currency is part of its amount. */
const LAYOUT: Record<Field, 'title' | 'bare' | 'labelled' | 'withAmount'> = {
  earTag: 'title',
  name: 'title',
  sex: 'bare',
  breed: 'bare',
  birthDate: 'bare',
  fiberColor: 'bare',
  isAncestorOnly: 'labelled',
  status: 'bare',
  flock: 'labelled',
  arrivalDate: 'labelled',
  leftDate: 'labelled',
  buyer: 'labelled',
  salePrice: 'labelled',
  saleCurrency: 'withAmount',
  cause: 'labelled',
  category: 'bare',
  reproStatus: 'bare',
  bredDate: 'labelled',
  birthWeightKg: 'labelled',
  valueAmount: 'bare',
  valueCurrency: 'withAmount',
  sireId: 'labelled',
  damId: 'labelled',
  formerTags: 'labelled',
  notes: 'bare',
};

/** Gives the lines that say what a row does: each field as the app understood it, or as it was and will be. */
export function rowDescriber(
  plan: ImportPlan,
  locale: Locale,
  unit: FleeceUnit,
  today: CalendarDay,
): (row: ImportRow) => string[] {
  const { t, format } = locale;
  const planned = new Map(
    [...plan.ancestors, ...plan.rows.flatMap((row) => row.animal ?? [])].map((animal) => [animal.id, animal]),
  );
  const ancestors = new Set(plan.ancestors);
  const change = (label: string, before: string | null, after: string | null) =>
    `${label}: ${excerpt(before || '–')} → ${excerpt(after || '–')}`;

  function factsOf(
    animal: Animal,
    repro: ReproState = stateOfMale(animal),
    named: Partial<Record<ParentRole, string>> = {},
  ): Record<Field, AnimalFact> {
    const facts = animalFacts(animal, locale, today, repro);
    const parent = (role: ParentRole) => {
      const found = planned.get(animal[PARENT_FIELD[role]]!) ?? plan.herd.get(animal[PARENT_FIELD[role]]);
      const isNew = found && ancestors.has(found) ? ` (${t.csv.newAncestor})` : '';
      return { label: t.field[role], value: named[role] ?? (found ? animalLabel(found) + isNew : null) };
    };
    return {
      ...facts,
      sireId: parent('sire'),
      damId: parent('dam'),
      valueCurrency: { label: t.settings.currency, value: animal.valueCurrency },
      saleCurrency: { label: t.field.saleCurrency, value: animal.saleCurrency },
    };
  }

  function describeFiber({ before, after }: NonNullable<ImportRow['fiber']>): string[] {
    const lines = FIBER_MEASURES.filter((measure) => after[measure] !== (before?.[measure] ?? null)).map(
      (measure) => {
        const [old, next] = [before, after].map((record) =>
          format.number(record ? shownMeasure(record, measure, unit) : null),
        );
        return old
          ? change(measureLabel(measure, unit, t), old, next)
          : `${measureLabel(measure, unit, t)}: ${next}`;
      },
    );
    const day = format.day(after.shearDate);
    return [[before ? t.csv.completes(day) : day, ...lines].join(' · ')];
  }

  return ({ stored, fiber, breeding, isSireByMatings, damChanges = [], unticked, ...row }) => {
    const animal = row.animal ?? unticked?.animal;
    if (fiber) return describeFiber(fiber);
    if (!animal) return [];
    const after = factsOf(animal, breeding?.after, unticked?.parents);
    const further = [
      ...(isSireByMatings ? [t.csv.sireByMatings] : []),
      ...damChanges.map(({ dam, before, after: then }) =>
        change(`${t.field.dam} ${animalLabel(dam)}`, t.reproStatus[before], t.reproStatus[then]),
      ),
    ];
    if (stored) {
      const before = factsOf(stored, breeding?.before);
      const differs = (field: Field) =>
        readsDifferently(field, stored, animal, today) || before[field].value !== after[field].value;
      return [
        ...ANIMAL_FIELDS.filter((field) => differs(field) && (before[field].value ?? after[field].value)).map(
          (field) => change(after[field].label, before[field].value, after[field].value),
        ),
        ...further,
        ...(breeding ? describeEntry(breeding.edits, breeding.before, plan.herd, locale) : []),
      ];
    }
    if (after.reproStatus.value === t.reproStatus.NotApplicable) after.reproStatus.value = null;
    return [
      factsIn(LAYOUT, 'bare', 'labelled')
        .filter((field) => after[field].value)
        .map(
          (field) =>
            (LAYOUT[field] === 'labelled' ? `${after[field].label}: ` : '') + excerpt(after[field].value!),
        )
        .join(' · '),
      ...further,
    ];
  };
}
