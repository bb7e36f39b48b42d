import { checkBirthDate } from './birthDates';
import { categoryToStore } from './category';
import { checkPastDay } from './dates';
import { checkEarTag } from './earTag';
import type { Breed, Category, Currency, ReproStatus, Sex, Status } from './enums';
import { checkLength, checkRange, type FieldIssues, type Issue, type Range } from './issues';
import { checkMatingAge } from './parentRules';
import { checkAgainstSex, suitsSex } from './sexRules';
import type { Animal, AnimalFields, CalendarDay, ReproState } from './types';

export const MAX_NAME_LENGTH = 100;
export const MAX_COLOR_LENGTH = 60;
export const AMOUNT_DECIMALS = 2;
export const BIRTH_WEIGHT_RANGE: Range = { min: 2, max: 15, decimals: 2 };
const MAX_NOTES_LENGTH = 10_000;
const MAX_AMOUNT = 999_999_999.99;

/** An animal as the form or a spreadsheet row gives it, before the rules have passed it. */
export interface AnimalInput extends Omit<AnimalFields, 'breed' | 'sex' | 'maleStatus'> {
  breed: Breed | null;
  sex: Sex | null;
  /** Both are null unless chosen in this edit. */
  category: Category | null;
  reproStatus: ReproStatus | null;
  bredDate: CalendarDay | null;
}

export type AnimalIssues = FieldIssues<keyof AnimalInput>;
export type AnimalIdentity = Omit<Animal, keyof AnimalFields>;

/** A new animal's defaults. */
export function blankAnimal(valueCurrency: Currency): AnimalInput {
  return {
    earTag: '',
    name: null,
    breed: null,
    sex: null,
    fiberColor: '',
    birthDate: null,
    birthWeightKg: null,
    status: 'Active',
    leftDate: null,
    category: null,
    sireId: null,
    damId: null,
    reproStatus: null,
    bredDate: null,
    valueAmount: null,
    valueCurrency,
    notes: null,
    isAncestorOnly: false,
  };
}

/** The edit that changes nothing. */
export function unchangedInput(animal: Animal): AnimalInput {
  // Not a spread, for the same reason as in `completeAnimal`.
  return {
    earTag: animal.earTag,
    name: animal.name,
    breed: animal.breed,
    sex: animal.sex,
    fiberColor: animal.fiberColor,
    birthDate: animal.birthDate,
    birthWeightKg: animal.birthWeightKg,
    status: animal.status,
    leftDate: animal.leftDate,
    category: null,
    sireId: animal.sireId,
    damId: animal.damId,
    reproStatus: null,
    bredDate: null,
    valueAmount: animal.valueAmount,
    valueCurrency: animal.valueCurrency,
    notes: animal.notes,
    isAncestorOnly: animal.isAncestorOnly,
  };
}

/** Alive and on the farm. */
export function isOnFarm({ status, isAncestorOnly }: AnimalFields): boolean {
  return status === 'Active' && !isAncestorOnly;
}

export function endsReproduction(status: Status): boolean {
  return status === 'Dead' || status === 'Sold';
}

export function takesBredDate(reproStatus: ReproStatus | null): boolean {
  return reproStatus === 'Bred' || reproStatus === 'Pregnant';
}

function checkAmount(amount: number | null): Issue | undefined {
  return amount === null || (amount >= 0 && amount <= MAX_AMOUNT) ? undefined : { code: 'badAmount' };
}

export function stateOfMale({ status, maleStatus }: AnimalFields): ReproState {
  return {
    reproStatus: maleStatus && !endsReproduction(status) ? maleStatus : 'NotApplicable',
    bredDate: null,
  };
}

/** The rules that need no other animal. */
export function checkOwnFields(input: AnimalInput, today: CalendarDay): AnimalIssues {
  const { birthDate, sex, reproStatus } = input;
  return {
    earTag: checkEarTag(input.earTag),
    name: checkLength(input.name, MAX_NAME_LENGTH),
    breed: input.breed ? undefined : { code: 'required' },
    sex: sex ? undefined : { code: 'required' },
    fiberColor: checkLength(input.fiberColor, MAX_COLOR_LENGTH),
    birthDate: checkBirthDate(birthDate, today),
    birthWeightKg: checkRange(input.birthWeightKg, BIRTH_WEIGHT_RANGE),
    leftDate: input.status === 'Active' ? undefined : checkPastDay(input.leftDate, today, birthDate),
    category: checkAgainstSex(input.category, sex),
    reproStatus: endsReproduction(input.status) ? undefined : checkAgainstSex(reproStatus, sex),
    bredDate: takesBredDate(reproStatus) ? checkPastDay(input.bredDate, today, birthDate) : undefined,
    valueAmount: checkAmount(input.valueAmount),
    notes: checkLength(input.notes, MAX_NOTES_LENGTH),
  };
}

/** Refuses a status that would enter a mating for a female who is too young for one. */
export function checkStatusAge(
  animal: Animal,
  { reproStatus, bredDate }: ReproState,
  today: CalendarDay,
): AnimalIssues {
  if (takesBredDate(reproStatus) && bredDate !== null) return { bredDate: checkMatingAge(animal, bredDate) };
  return takesBredDate(reproStatus) || reproStatus === 'Lactating'
    ? { reproStatus: checkMatingAge(animal, today) }
    : {};
}

/** The record to store, with what follows from the other fields. The input must have passed `checkOwnFields`. */
export function completeAnimal(
  input: AnimalInput,
  identity: AnimalIdentity,
  stored: Animal | undefined,
  today: CalendarDay,
): Animal {
  const stated = input.reproStatus ?? stored?.maleStatus ?? 'NotApplicable';
  // Field by field: an interpreter takes several times as long over a spread.
  const animal: Animal = {
    id: identity.id,
    earTag: input.earTag,
    name: input.name,
    breed: input.breed!,
    sex: input.sex!,
    fiberColor: input.fiberColor,
    birthDate: input.birthDate,
    birthWeightKg: input.birthWeightKg,
    status: input.status,
    leftDate: input.status === 'Active' ? null : input.leftDate,
    category: null,
    sireId: input.sireId,
    damId: input.damId,
    maleStatus: input.sex === 'M' && stated !== 'NotApplicable' && suitsSex(stated, 'M') ? stated : null,
    valueAmount: input.valueAmount,
    valueCurrency: input.valueCurrency,
    notes: input.notes,
    isAncestorOnly: input.isAncestorOnly,
    isDemo: identity.isDemo,
    createdAt: identity.createdAt,
    updatedAt: identity.updatedAt,
  };
  animal.category = categoryToStore(input.category, animal, stored, today);
  return animal;
}
