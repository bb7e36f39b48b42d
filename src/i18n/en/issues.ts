import type { IssueDetails, SireDoubt } from '@/models/issues';

import { firstNames, type Wording } from '../phrases';

const SIRE_DOUBTS: Record<SireDoubt, string> = {
  severalSires: 'More than one mating fits this birth date. A pregnancy lasts about 342 days.',
  noMatingFits: 'No mating fits this birth well. A pregnancy lasts about 342 days: check the date.',
  onlyYear: "With only a year of birth, the dam's matings can't tell.",
  otherSire: "The dam's matings do not point to the sire that it has now.",
  matingFits: 'This mating fits the birth of that cria, which has no sire yet.',
};

export const issues: Wording<IssueDetails> = {
  required: () => 'This is required.',
  tooLong: ({ max }) => `Use at most ${max} characters.`,
  tagCharacters: () => 'Use only letters, digits and "-", with no spaces.',
  tagOnlyHyphens: () => 'Use at least one letter or digit.',
  tagUsed: () => 'Ear tag already used',
  nameUsed: ({ animal }) =>
    `${animal} is already in the book. If this is another animal, give it an ear tag.`,
  tagUnknown: () => 'No animal in the herd has this ear tag.',
  tagAmbiguous: () => 'No tag is exactly this. Type it whole, or tap the animal.',
  notADate: () => 'There is no such date. Check the day, month and year.',
  futureDate: () => 'The date must not be in the future.',
  beforeBirth: ({ birthDate }, { day }) => `The date must not be before the birth (${day(birthDate)}).`,
  beforeArrival: ({ arrivalDate }, { day }) =>
    `The date must not be before its arrival (${day(arrivalDate)}).`,
  dateTaken: () => 'This animal already has a record for that date. Open that one to change it.',
  bornAfterRecords: ({ earliest }, { day }) =>
    `The birth must not be after this animal's record of ${day(earliest)}.`,
  onlyForSex: ({ sex }) => `This is only for ${sex === 'M' ? 'males' : 'females'}. Change it or the sex.`,
  badAmount: () => 'Use a number from 0 to 999999999, with up to 2 decimals and no thousands marks.',
  badScore: () => 'Choose a score from 1 to 5.',
  outOfRange: ({ min, max, decimals }, { number }) =>
    `Use a number from ${number(min)} to ${number(max)}, with up to ${decimals} decimals.`,
  noMeasure: () => 'Fill in at least one measure.',
  replacesWeight: ({ weight, unit }, show) =>
    `It has a fleece of ${show.weight(weight, unit)} on this date. Replace that with what you typed?`,
  replacesMeasures: () => 'Its record of this date has other figures. Replace them with what you typed?',
  shornNearby: ({ weight, unit, date }, show) =>
    `It already gave ${show.weight(weight, unit)} on ${show.day(date)}. Check the ear tag and the date.`,
  afterLeaving: ({ date }, { day }) =>
    `This animal ${date ? `left the farm on ${day(date)}` : 'has left the farm'}. Check the ear tag and the date.`,
  leftBeforeRecords: ({ latest }, { day }) =>
    `This animal has a record of ${day(latest)}, after the day that it left. Check the animal and the date.`,
  weightOfNothing: () => 'The fleece weighs 0. Check the weight.',
  newDay: ({ today, chosen }, { day }) =>
    `A new day has begun, and the date still says ${day(chosen)}. Change it to today, ${day(today)}?`,
  bornAfterDeath: ({ child, parent, date }, { day }) =>
    `${parent} died on ${day(date)}, too early to be a parent of ${child}. Check the animals and the dates.`,
  ancestorTooYoung: ({ ancestor, descendant }) =>
    `${ancestor} was born too late to be an ancestor of ${descendant}. Check the animals and the dates.`,
  matingRepeated: () => 'A mating with this sire on this date is already recorded.',
  afterResult: ({ resultDate }, { day }) => `The mating must not be after its result (${day(resultDate)}).`,
  againstBirth: ({ resultDate }, { day }) =>
    `The mating must be about 342 days before its birth (${day(resultDate)}).`,
  badLastDay: () => 'The last day must be on or after the bred date, and within a year of it.',
  tooYoungToMate: () => "She can't have been mated under 10 months of age. Check the animal and the dates.",
  matedTooYoung: ({ date }, { day }) =>
    `She would have been under 10 months old at her mating of ${day(date)}.`,
  sireInDoubt: ({ doubt }) => SIRE_DOUBTS[doubt],
  pregnantSinceBirth: ({ date }, { day }) =>
    `The dam was noted as Pregnant on ${day(date)}, after this birth. Is she pregnant again?`,
  earlyStillbirth: ({ date }, { day }) =>
    `She was mated on ${day(date)}, too recently for a birth. Did she lose the cria of that mating?`,
  stillbirthTooClose: ({ date }, { day }) =>
    `This dam also had a stillbirth (${day(date)}). Check the dam and the dates.`,
  bornAfterNextMating: ({ date }, { day }) =>
    `The dam was mated on ${day(date)}, too shortly before this birth, since a pregnancy lasts about 342 days. Check the date.`,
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
