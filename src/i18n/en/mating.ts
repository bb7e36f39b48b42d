import { counted, listed } from '@/i18n/phrases';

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
    toMate: 'Every adult female that is not mated shows here.',
    toCheck: 'A dam shows here from her mating until you enter the result.',
    due: 'Pregnant dams show here, the next birth first.',
  },
  record: 'Record mating',
  edit: 'Edit mating',
  recorded: (dam: string) => `Mating recorded for ${dam}.`,
  registerCria: 'Register cria',
  criaRegistered: (cria: string) => `${cria} is registered.`,
  plannedSire: 'Planned sire',
  mated: (day: string | null, mate: string | null) =>
    (day ?? mate) ? `Mated${day ? ` ${day}` : ''}${mate ? ` with ${mate}` : ''}` : 'Mating with no date',
  either: (sires: readonly string[]) => listed(sires, 'or'),
  together: (first: string, last: string, mate: string | null) =>
    `With ${mate ?? 'unknown sires'} from ${first} to ${last}`,
  due: (day: string, daysLeft: number | null) =>
    `Due ${day}${daysLeft === null ? '' : `, ${fromToday(daysLeft)}`}`,
  readyFrom: { toMate: (day: string) => `Mate from ${day}`, toCheck: (day: string) => `Check from ${day}` },
  longOverdue: (count: number) => `Long overdue: ${count}`,
  gave: (cria: string) => `Gave the cria ${cria}`,
  gaveStillborn: 'Gave a stillborn cria',
  bornUnregistered: 'Born, no cria registered',
  more: 'More',
  notBreeding: 'Only the females of breeding age on the farm are in this list.',
  staysLonger: 'He stays with her for several days',
  unknownSire: "I don't know the sire",
  setsResult: (mating: string, result: string, replaced: string | null) =>
    `${mating}: its result will be "${result}"${replaced ? `, in place of "${replaced}"` : ''}.`,
  setByHand: 'Status noted that day',
  addsNote: {
    mating: 'A mating with an unknown sire will be recorded.',
    born: 'A birth with no cria registered will be recorded.',
    empty: 'She will be recorded as no longer nursing.',
  },
  takesNoteBack: 'The status that you set before will be taken back.',
  showsAs: (status: string) => `By her records she will show as ${status}.`,
  howItWent: 'How it went',
  outcome: { alive: 'Alive', died: 'Died', stillborn: 'Stillborn' },
  noTagYet: 'No tag yet',
  deathDate: 'Date of death',
  stillbirthRecorded: (dam: string) => `Stillbirth recorded for ${dam}.`,
  foundEmpty: 'recorded as empty or lost',
  otherColor: 'One is white and the other colored. Colored fiber spoils a white clip.',
  dueIfPregnant: (day: string) => `If pregnant, due ${day}`,
  dueUnknown: 'Due date unknown',
  whatHappened: 'She is long past due. What happened?',
  otherBreed: 'The sire is of the other breed.',
  daysBefore: (counts: string) => `${counts} days before`,
  fromMating: (when: string) => `From the dam's mating, ${when}.`,
  sire: 'Sire',
  askedOnSave: 'You will be asked when you save.',
  chooseSire: 'Choose sire',
  criaOf: (dam: string) => `Cria of ${dam}`,
};

export const plan = {
  title: 'Mating plan',
  fileName: 'mating-plan',
  intro: 'Finds each dam the least related sire.',
  mixColors: 'Mix colors',
  mixColorsHint: 'Otherwise white goes only with white.',
  joined: {
    white: (breed: string) => `No white ${breed} sire is chosen, so the white dams go with colored sires.`,
    colored: (breed: string) =>
      `No colored ${breed} sire is chosen, so the colored dams go with white sires.`,
  },
  withoutDemo: 'Demo animals are left out.',
  matedLeftOut: (count: number) => `Left out as already mated this season: ${count}.`,
  changeChoices: 'Change dams or sires',
  makeNew: 'New plan',
  leaveUnplaced: 'No sire for her',
  dams,
  sires: counted('sire', 'sires'),
  onlyBreed: 'Only one breed',
  onlyFlock: 'Only one flock',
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
  mean: 'Mean with the plan',
  byChance: 'Mean with no plan',
  tapHint: 'Tap a dam to change her sire.',
  unproven: (count: number) => `${counted('pair has', 'pairs have')(count)} a parent unknown.`,
  continued: 'continued',
  notPlaced: 'Not placed',
  sireLoad: (sire: string, count: number, limit?: number) =>
    `${sire} · ${dams(count)}${limit === undefined ? '' : `, limit ${limit}`}`,
  unplaced: {
    noSire: (breed: string) => `No ${breed} sire is chosen. Add one.`,
    tooClose: (breed: string) => `Every sire is close kin. Add an unrelated ${breed} sire.`,
    tooCloseInColor: (breed: string) =>
      `Every sire of her color is close kin. Add an unrelated ${breed} sire, or mix colors.`,
    full: (sire: string) => `The sires that suit her are full. Raise the limit of ${sire}.`,
    sireGone: () => 'Her planned sire can no longer be used. Tap to choose another.',
    notYet: () => 'Tap to choose her sire.',
  },
  fixed: 'Fixed',
  release: 'Let the plan choose',
  again: 'Plan the rest again',
  penList: 'Pen list',
  save: 'Save plan',
  saved: 'Plan saved.',
  clear: 'Clear plan',
  clearText: (count: number) => `${dams(count)} will have no planned sire. Recorded matings stay.`,
  sireGone: 'Her planned sire can no longer be used.',
  relinked: 'A parent link has changed since this was planned.',
  theseAgain: (count: number) => `Find a sire for ${dams(count)}`,
};
