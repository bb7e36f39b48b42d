import {
  BREEDS,
  CURRENCIES,
  type FiberMeasure,
  type FleeceUnit,
  type Sex,
  type Status,
} from '@/models/enums';
import type { Unfitness } from '@/models/fitness';
import type { Column } from '@/models/importColumns';
import type { WordColumn } from '@/models/importIssues';
import { recordOf } from '@/models/recordOf';

import type { Messages } from './en';

const UNITS = { micron: 'µm', sdMicron: 'µm', comfortFactorPct: '%', stapleLengthMm: 'mm' };

/** A measure's name with its unit. */
export function measureLabel(measure: FiberMeasure, unit: FleeceUnit, t: Messages): string {
  return `${t.measure[measure]} (${measure === 'fleeceWeightKg' ? unit : UNITS[measure]})`;
}

export function unfitnessLabel(unfitness: Unfitness, t: Messages): string {
  const labels = {
    ...t.status,
    tooYoung: t.breeding.tooYoung,
    Wether: t.category.Wether,
    ancestorOnly: t.field.isAncestorOnly,
  };
  return labels[unfitness];
}

export function columnLabels({
  field,
  measure,
  mating,
  settings,
  workbook,
}: Messages): Record<Column, string> {
  return {
    ear_tag: field.earTag,
    name: field.name,
    breed: field.breed,
    sex: field.sex,
    fiber_color: field.fiberColor,
    birth_date: field.birthDate,
    status: field.status,
    category: field.category,
    sire_tag: field.sire,
    dam_tag: field.dam,
    genetic_dam: field.geneticDam,
    repro_status: field.reproStatus,
    value: field.valueAmount,
    birth_weight: field.birthWeightKg,
    former_tags: field.formerTags,
    flock: field.flock,
    arrival_date: field.arrivalDate,
    left_date: field.leftDate,
    sale_date: field.saleDate,
    death_date: mating.deathDate,
    buyer: field.buyer,
    sale_price: field.salePrice,
    sale_currency: field.saleCurrency,
    cause: field.cause,
    bred_date: field.bredDate,
    currency: settings.currency,
    ancestor_only: field.isAncestorOnly,
    notes: field.notes,
    last_changed: workbook.lastChanged,
    as_exported: workbook.asExported,
    demo: workbook.demo,
    shear_date: field.shearDate,
    fleece_weight: measure.fleeceWeightKg,
    micron: measure.micron,
    sd: measure.sdMicron,
    comfort_factor: measure.comfortFactorPct,
    staple_length: measure.stapleLengthMm,
  };
}

/** The values of each column of words, with the app's own word for each. */
export function wordLabels(t: Messages): Record<WordColumn, Record<string, string>> {
  return {
    breed: recordOf(BREEDS, String),
    sex: t.sex,
    status: t.status,
    category: t.category,
    repro_status: t.reproStatus,
    currency: recordOf(CURRENCIES, String),
    sale_currency: recordOf(CURRENCIES, String),
    ancestor_only: { yes: t.yes, no: t.no },
    demo: { yes: t.yes, no: t.no },
  };
}

export function statusLabel({ status, sex }: { status: Status; sex: Sex | null }, t: Messages): string {
  return (sex === 'F' && t.femaleStatus[status]) || t.status[status];
}
