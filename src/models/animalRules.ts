import { checkBirthDate } from './birthDates';
import { categoryToStore } from './category';
import { checkPastDay, isCalendarDay } from './dates';
import { checkEarTag } from './earTag';
import type { Breed, Category, Currency, ReproStatus, Sex, Status } from './enums';
import { withoutTag } from './formerTags';
import { checkLength, checkRange, type FieldIssues, type Issue, type Range } from './issues';
import { checkMatingAge } from './parentRules';
import { checkAgainstSex, suitsSex } from './sexRules';
import type { Animal, AnimalFields, CalendarDay, ReproState } from './types';

export const MAX_NAME_LENGTH = 100;
/** For a color or a flock. */
export const MAX_LABEL_LENGTH = 60;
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
    formerTags: null,
    name: null,
    breed: null,
    sex: null,
    fiberColor: '',
    birthDate: null,
    birthWeightKg: null,
    flock: null,
    arrivalDate: null,
    status: 'Active',
    leftDate: null,
    buyer: null,
    salePrice: null,
    saleCurrency: null,
    cause: null,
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
    formerTags: animal.formerTags,
    name: animal.name,
    breed: animal.breed,
    sex: animal.sex,
    fiberColor: animal.fiberColor,
    birthDate: animal.birthDate,
    birthWeightKg: animal.birthWeightKg,
    flock: animal.flock,
    arrivalDate: animal.arrivalDate,
    status: animal.status,
    leftDate: animal.leftDate,
    buyer: animal.buyer,
    salePrice: animal.salePrice,
    saleCurrency: animal.saleCurrency,
    cause: animal.cause,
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

/** The statuses that each of these fields goes with. A culled animal is often sold for meat. */
export const LEAVING_FIELDS: Record<'leftDate' | 'buyer' | 'salePrice' | 'cause', readonly Status[]> = {
  leftDate: ['Sold', 'Dead', 'Culled'],
  buyer: ['Sold', 'Culled'],
  salePrice: ['Sold', 'Culled'],
  cause: ['Dead', 'Culled'],
};

function ifApplies<Field extends keyof typeof LEAVING_FIELDS>(
  input: AnimalInput,
  field: Field,
): AnimalInput[Field] | null {
  return input[field] !== null && LEAVING_FIELDS[field].includes(input.status) ? input[field] : null;
}

export function endsReproduction(status: Status): boolean {
  return status === 'Dead' || status === 'Sold';
}

export function takesBredDate(reproStatus: ReproStatus | null): boolean {
  return reproStatus === 'Bred' || reproStatus === 'Pregnant';
}

export function checkAmount(amount: number | null): Issue | undefined {
  return amount === null || (amount >= 0 && amount <= MAX_AMOUNT) ? undefined : { code: 'badAmount' };
}

function checkLeftDate(
  { birthDate, arrivalDate }: Pick<AnimalFields, 'birthDate' | 'arrivalDate'>,
  day: CalendarDay | null,
  today: CalendarDay,
): Issue | undefined {
  const isEarly = day !== null && arrivalDate !== null && day < arrivalDate && isCalendarDay(arrivalDate);
  return (
    checkPastDay(day, today, birthDate) ?? (isEarly ? { code: 'beforeArrival', arrivalDate } : undefined)
  );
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
  const hasLeft = input.status !== 'Active';
  return {
    earTag: checkEarTag(input.earTag),
    name: checkLength(input.name, MAX_NAME_LENGTH),
    breed: input.breed ? undefined : { code: 'required' },
    sex: sex ? undefined : { code: 'required' },
    fiberColor: checkLength(input.fiberColor, MAX_LABEL_LENGTH),
    birthDate: checkBirthDate(birthDate, today),
    birthWeightKg: checkRange(input.birthWeightKg, BIRTH_WEIGHT_RANGE),
    flock: checkLength(input.flock, MAX_LABEL_LENGTH),
    arrivalDate: checkPastDay(input.arrivalDate, today, birthDate),
    leftDate: hasLeft ? checkLeftDate(input, input.leftDate, today) : undefined,
    buyer: hasLeft ? checkLength(ifApplies(input, 'buyer'), MAX_NAME_LENGTH) : undefined,
    salePrice: hasLeft ? checkAmount(ifApplies(input, 'salePrice')) : undefined,
    cause: hasLeft ? checkLength(ifApplies(input, 'cause'), MAX_NAME_LENGTH) : undefined,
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
  const hasLeft = input.status !== 'Active';
  const salePrice = hasLeft ? ifApplies(input, 'salePrice') : null;
  // Field by field: an interpreter takes several times as long over a spread.
  const animal: Animal = {
    id: identity.id,
    earTag: input.earTag,
    formerTags: input.formerTags && withoutTag(input.formerTags, input.earTag),
    name: input.name,
    breed: input.breed!,
    sex: input.sex!,
    fiberColor: input.fiberColor,
    birthDate: input.birthDate,
    birthWeightKg: input.birthWeightKg,
    flock: input.flock,
    arrivalDate: input.arrivalDate,
    status: input.status,
    leftDate: hasLeft ? input.leftDate : null,
    buyer: hasLeft ? ifApplies(input, 'buyer') : null,
    salePrice,
    saleCurrency: salePrice === null ? null : input.saleCurrency,
    cause: hasLeft ? ifApplies(input, 'cause') : null,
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
