import { counted } from '@/i18n/phrases';

const days = counted('day', 'days');
const dams = counted('dam', 'dams');

function fromToday(count: number): string {
  if (count === 0) return 'today';
  return count > 0 ? `in ${days(count)}` : `${days(-count)} overdue`;
}

export const mating = {
  listTitle: 'Breeding',
  part: { toMate: 'To mate', toCheck: 'To check', due: 'Due' },
  nothingHere: 'Nothing here now',
  emptyPart: {
    toMate: 'Make a mating plan, and its dams wait here.',
    toCheck: 'A dam shows here 14 days after her mating, until you enter the result.',
    due: 'Pregnant dams show here, the next birth first.',
  },
  record: 'Record mating',
  edit: 'Edit mating',
  recorded: (dam: string) => `Mating recorded for ${dam}.`,
  registerCria: 'Register cria',
  criaRegistered: (cria: string) => `${cria} is registered.`,
  plannedSire: 'Planned sire',
  mated: (day: string | null, mate: string | null) =>
    (day ?? mate) ? `Mated${day ? ` ${day}` : ''}${mate ? ` with ${mate}` : ''}` : 'Mating not recorded',
  due: (day: string, daysLeft: number) => `Due ${day}, ${fromToday(daysLeft)}`,
  dueIfPregnant: (day: string) => `If pregnant, due ${day}`,
  dueUnknown: 'Due date unknown',
  whatHappened: 'She is long past due. What happened?',
  otherBreed: 'The sire is of the other breed.',
  changesCriaSire: "This also changes the cria's sire.",
  closedByStatus: 'This closes her current mating: she will no longer be under To check or Due.',
  daysBefore: (counts: string) => `${counts} days before`,
  fromMating: (when: string) => `From the dam's mating, ${when} the birth.`,
  sire: 'Sire',
  unfitBirth: (when: string) =>
    `She was mated ${when} this birth, and a pregnancy lasts about 342. Check the date.`,
  unusualBirth:
    'No mating fits this birth date; a pregnancy lasts about 342 days. Check the date, or choose the sire.',
  chooseSire: 'Choose sire',
  criaOf: (dam: string) => `Cria of ${dam}`,
  severalSires: 'More than one sire fits this birth date. Choose one; a pregnancy lasts about 342 days.',
};

export const plan = {
  title: 'Mating plan',
  fileName: 'mating-plan',
  intro: 'Finds a sire of her own breed for each dam, with the lowest inbreeding in all and no close kin.',
  dams,
  sires: counted('sire', 'sires'),
  onlyBreed: 'Only one breed',
  onlyColor: 'Only one color',
  choose: { dam: 'Choose dams', sire: 'Choose sires' },
  all: 'All',
  none: 'None',
  noDams: 'There are no active adult females.',
  noSires: 'There are no active adult males.',
  limitOf: (sire: string) => `Most dams for ${sire}`,
  tooLarge: (sires: number, pairs: number) =>
    `One plan takes up to ${sires} sires and ${pairs.toLocaleString('en')} possible pairs. Choose fewer sires, or plan one group at a time.`,
  make: 'Make plan',
  working: 'Working out the plan…',
  placed: (placed: number, total: number) => `${placed} of ${dams(total)} placed`,
  mean: 'Mean inbreeding',
  byChance: 'By chance',
  resultHint:
    'Means are over all generations; by chance is with no plan. Tap a dam to fix her sire or to choose another.',
  unproven: (count: number) =>
    `In ${counted('pair', 'pairs')(count)} a parent is unknown, so the true figure may be higher.`,
  notPlaced: 'Not placed',
  sireLoad: (sire: string, count: number, limit: number) => `${sire} · ${dams(count)}, limit ${limit}`,
  unplaced: {
    noSire: (breed: string) => `No ${breed} sire is chosen. Add one.`,
    tooClose: (breed: string) => `Every sire is close kin. Add an unrelated ${breed} sire.`,
    full: (sire: string) => `The sires that suit her are full. Raise the limit of ${sire}.`,
  },
  fixed: 'Fixed',
  release: 'Let the plan choose',
  again: 'Plan the rest again',
  penList: 'Pen list',
  save: 'Save plan',
  saved: 'Plan saved.',
  clear: 'Clear plan',
  clearText: (count: number) => `${dams(count)} will have no planned sire. Recorded matings stay.`,
  stale: {
    sireGone: 'This sire can no longer be used.',
    relinked: 'A parent link has changed since this was planned.',
  },
  staleCount: (count: number) => `The plan is out of date for ${dams(count)}.`,
  theseAgain: (count: number) => `Plan again for ${dams(count)} not yet mated`,
};
