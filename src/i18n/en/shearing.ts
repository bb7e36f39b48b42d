import { counted } from '@/i18n/phrases';

export const shearing = {
  title: 'Shearing',
  saveAndNext: 'Save and next',
  more: 'Micron and staple length',
  alreadyShorn: (weight: string) => `Already shorn: ${weight}`,
  replace: 'Replace',
  saveAnyway: 'Save anyway',
  shornOn: (weight: string, day: string) => `It already gave ${weight} on ${day}. Check the ear tag.`,
  replaceWeight: (weight: string) =>
    `It has a fleece of ${weight} on this date. Replace that with what you typed?`,
  replaceOther: 'Its record of this date has other figures. Replace them with what you typed?',
  removed: (weight: string, tag: string) => `Removed ${weight} from ${tag}.`,
  restStays: 'Its other measures of this date stay.',
  putBack: 'Put back',
  fleeces: counted('fleece', 'fleeces'),
  totals: (total: string, mean: string) => `Total ${total} · mean ${mean}`,
  toShear: (count: number) => `Still to shear: ${count}`,
  noneLeft: 'No animal is left to shear.',
};
