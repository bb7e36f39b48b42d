import { counted, firstNames } from '../phrases';

export const settings = {
  title: 'Settings',
  farmName: 'Farm name',
  farmNameHint: 'Printed at the top of the PDF sheet.',
  contactLine: 'Contact line',
  contactLineHint: 'A phone number or a place, printed under the farm name.',
  fleeceUnit: 'Fleece weight in',
  fleeceUnitHint: 'Weights already entered are converted.',
  currency: 'Currency',
  currencyHint: 'Values already entered keep their currency.',
  colors: 'Fiber colors',
  colorsHint: 'Removing a color changes no animal.',
  newColor: 'New color',
  addColor: 'Add color',
  removeColor: (color: string) => `Remove ${color}`,
  saved: 'Settings saved.',
  yourData: 'Your data',
  onlyCopy: 'Your records are only on this phone. Keep a backup.',
};

export const demo = {
  title: 'Demo data',
  load: 'Load demo data',
  loadText:
    'Adds a sample herd to try the app with. Its ear tags start with DEMO-, and you can remove it in Settings.',
  loaded: 'Demo data loaded.',
  remove: 'Remove demo data',
  removeTitle: 'Remove demo data?',
  removeText: (count: number) =>
    `This removes ${counted('demo animal', 'demo animals')(count)} with their records, matings and plans. Your own animals stay.`,
  edited: (tags: readonly string[]) =>
    `You lose your changes to ${firstNames(tags)}. To keep an animal, give it a tag of your own.`,
  ownRecords: (count: number) =>
    `You lose ${counted('record', 'records')(count)} that you entered for demo animals.`,
  inventedRecords: (count: number) =>
    `The demo animals that you made your own lose ${counted('invented record', 'invented records')(count)}.`,
  cutsLinks: (count: number) =>
    `This cuts ${counted('link', 'links')(count)} between your animals and demo animals:`,
  link: {
    sire: (animal: string, demo: string) => `${animal} loses its sire, ${demo}`,
    dam: (animal: string, demo: string) => `${animal} loses its dam, ${demo}`,
    offspring: (animal: string, demo: string) => `${animal} loses its offspring ${demo}`,
    mating: (animal: string, demo: string) => `The mating of ${animal} with ${demo}`,
    plan: (animal: string, demo: string) => `The planned mating of ${animal} with ${demo}`,
  },
  confirm: 'Remove',
  removed: 'Demo data removed.',
};
