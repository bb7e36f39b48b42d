import type { IssueDetails } from '@/models/issues';

import { firstNames, type Wording } from '../phrases';

export const issues: Wording<IssueDetails> = {
  required: () => 'This is required.',
  tooLong: ({ max }) => `Use at most ${max} characters.`,
  tagCharacters: () => 'Use only letters, digits and "-", with no spaces.',
  tagOnlyHyphens: () => 'Use at least one letter or digit.',
  tagUsed: () => 'Ear tag already used',
  tagUnknown: () => 'No animal in the herd has this ear tag.',
  tagAmbiguous: () => 'This is only part of a tag. Type it whole, or tap the animal.',
  notADate: () => 'There is no such date. Check the day, month and year.',
  futureDate: () => 'The date must not be in the future.',
  beforeBirth: ({ birthDate }, { day }) => `The date must not be before the birth (${day(birthDate)}).`,
  dateTaken: () => 'This animal already has a record for that date. Open that one to change it.',
  bornAfterRecords: ({ earliest }, { day }) =>
    `The birth must not be after this animal's record of ${day(earliest)}.`,
  onlyForSex: ({ sex }) => `This is only for ${sex === 'M' ? 'males' : 'females'}. Change it or the sex.`,
  badAmount: () => 'Use a number from 0 to 999999999, with up to 2 decimals and no thousands marks.',
  badScore: () => 'Choose a score from 1 to 5.',
  outOfRange: ({ min, max, decimals }, { number }) =>
    `Use a number from ${number(min)} to ${number(max)}, with up to ${decimals} decimals.`,
  noMeasure: () => 'Fill in at least one measure.',
  measureTaken: () => 'The record of that date has another figure here. Open that record to change it.',
  matingRepeated: () => 'A mating with this sire on this date is already recorded.',
  afterResult: ({ resultDate }, { day }) => `The mating must not be after its result (${day(resultDate)}).`,
  againstBirth: ({ resultDate }, { day }) =>
    `The mating must be about 342 days before its birth (${day(resultDate)}).`,
  birthPending: ({ date }, { day }) =>
    `Her pregnancy from ${day(date)} has no birth on record. First register the cria or the loss, on her screen.`,
  sireUndecided: () => 'Choose the sire, or Unknown.',
  bornAfterNextMating: ({ date }, { day }) =>
    `The dam was mated again on ${day(date)}, so the birth came before that. Check the date.`,
  matingOpen: ({ date }, { day }) =>
    `She stays Bred or Pregnant while her mating of ${day(date)} is open, even if she is nursing. If it failed, set her to Open.`,
  beforeLaterRecord: ({ date }, { day }) =>
    `The bred date must be after her mating or birth of ${day(date)}. To change that one, tap it on her screen.`,
  badLimit: () => "Each sire's limit must be a whole number.",
  sireAgainstMatings: () => "The dam's matings point to another sire for this birth date.",
  parentGone: () => 'This animal is no longer in the herd.',
  parentSex: ({ role, parent }) =>
    role === 'sire'
      ? `The sire must be male, and ${parent} is female.`
      : `The dam must be female, and ${parent} is male.`,
  parentTooYoung: ({ parent }) => `${parent} must be born at least 12 months before its offspring.`,
  parentLoop: () => "An animal can't be its own ancestor.",
  sexAgainstOffspring: ({ role, offspring }) =>
    `The sex can't change: this animal is the ${role} of ${firstNames(offspring)}.`,
  birthAgainstOffspring: ({ offspring }) =>
    `The birth must be at least 12 months before that of its offspring: ${firstNames(offspring)}.`,
  sexAgainstRecords: () => "The sex can't change: this animal has matings or offspring on record.",
  colorListed: ({ color }, show) => `This color is already in the list, as ${show.color(color)}.`,
  parentUnderAge: ({ parent }) => `${parent} is not yet 12 months old. Check that this is the right animal.`,
  birthsTooClose: ({ sibling }) =>
    `This dam also had ${sibling} less than 10 months apart. Check the dam and the dates.`,
};
