import { counted } from '@/i18n/phrases';

export const shearing = {
  title: 'Shearing',
  saveAndNext: 'Save and next',
  more: 'Micron and staple length',
  alreadyShorn: (weight: string) => `Already shorn: ${weight}`,
  replace: 'Replace',
  saved: (weight: string, tag: string) => `Saved ${tag}, ${weight}`,
  backAt: (weight: string, tag: string) => `${tag} is back at ${weight}.`,
  removed: (weight: string, tag: string) => `Removed ${weight} from ${tag}.`,
  putBack: 'Put back',
  fleeces: counted('fleece', 'fleeces'),
  totals: (total: string, mean: string) => `Total ${total} · mean ${mean}`,
  toShear: (count: number) => `Still to shear: ${count}`,
  noneLeft: 'No animal is left to shear.',
};
