import { counted, listed } from '@/i18n/phrases';

export const passedOn = {
  title: 'What it passes on',
  workingOut: 'Working out what it passes on…',
  micron: {
    less: (amount: string) => `${amount} finer`,
    more: (amount: string) => `${amount} coarser`,
    same: (): string => 'no finer',
  },
  fleeceWeightKg: {
    less: (amount: string) => `${amount} lighter`,
    more: (amount: string) => `${amount} heavier`,
    same: (): string => 'no heavier',
  },
  crias: (parts: readonly string[]) => `Crias ${listed(parts, 'and')}`,
  thanHerd: (crias: string) => `${crias} than the herd's`,
  from: (parts: readonly string[]) => `From ${listed(parts, 'and')}`,
  own: {
    micron: counted('test of its own', 'tests of its own'),
    fleeceWeightKg: counted('fleece of its own', 'fleeces of its own'),
  },
  offspring: counted('offspring', 'offspring'),
  parent: { sire: 'its sire', dam: 'its dam' },
  onlyHere: 'It compares animals within this herd only.',
  notForDemo: 'Demo animals get no figure beside your own.',
  noFigure: 'No figure yet for what it passes on',
  needs: {
    micron: (count: number) => `Record the micron of ${count} animals to see which give finer crias.`,
    fleeceWeightKg: (count: number) =>
      `Weigh the fleeces of ${count} animals to see which give heavier ones.`,
  },
  expectedCria: 'Expected cria',
  expectedCrop: 'Expected crias',
  withLimits: 'Estimate',
  ofPairs: (known: number, all: number) => `For ${known} of ${all} pairs; the rest have no figure.`,
  lacking: (animals: readonly string[]) => `No figure yet for ${listed(animals, 'and')}.`,
};
