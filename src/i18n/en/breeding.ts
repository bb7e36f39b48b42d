export const breeding = {
  inbreeding: 'Inbreeding coefficient',
  workingOut: 'Working out the inbreeding…',
  sixGenerations: 'Counting up to 6 generations',
  allGenerations: (percent: string) => `${percent} over all recorded generations`,
  complete: (count: number) =>
    ['Sire and dam are known.', 'Parents and grandparents are known.'][count - 1] ??
    `${count} whole generations are known.`,
  unknownParent: {
    sire: 'No sire known: it may be higher.',
    dam: 'No dam known: it may be higher.',
    both: 'No parents known: it may be higher.',
  },
  unknownGrandparents: 'Grandparents missing: it may be higher.',
  matingCheck: 'Mating check',
  chooseSire: (dam: string) => `A sire for ${dam}. The % is their cria's inbreeding.`,
  offspringInbreeding: 'Inbreeding of the offspring',
  group: {
    fit: 'Fit to breed',
    otherColor: 'Fit, but white with colored',
    otherBreed: 'Fit, but of the other breed',
    tooClose: 'Too closely related',
    unfit: 'Not fit to breed',
  },
  tooYoung: 'Too young',
  allGenerationsShort: (percent: string) => `${percent} over all generations`,
  damNotice: {
    tooYoung: 'She is too young to breed.',
    pregnant: 'She is recorded as pregnant.',
    ancestorOnly: 'She is known only on paper, and is not in the herd.',
    left: (status: string) => `She is no longer active: ${status}.`,
  },
  parentUnknown: 'Parent unknown',
  riskMark: { warning: 'Too close', caution: 'Caution' },
  risk: {
    warning: (level: string) =>
      `Warning: the offspring's inbreeding is ${level} or more. Choose a less related sire.`,
    caution: (level: string) => `Caution: over all recorded generations, the inbreeding is ${level} or more.`,
  },
  commonAncestors: 'Common ancestors',
  noCommonAncestors: 'None is recorded within 6 generations.',
  anotherSire: 'Choose another sire',
  unfitSire: 'The sire is not fit to breed:',
  sharesKey: 'What each one adds to the figure.',
};
