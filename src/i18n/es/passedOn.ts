import type { Messages } from '@/i18n/en';
import { counted, listed } from '@/i18n/phrases';

export const passedOn: Messages['passedOn'] = {
  title: 'Lo que transmite',
  workingOut: 'Calculando lo que transmite…',
  micron: {
    less: (amount) => `${amount} más finas`,
    more: (amount) => `${amount} más gruesas`,
    same: () => 'igual de finas',
  },
  fleeceWeightKg: {
    less: (amount) => `con ${amount} menos de vellón`,
    more: (amount) => `con ${amount} más de vellón`,
    same: () => 'con igual vellón',
  },
  crias: (parts) => `Crías ${listed(parts, 'y')}`,
  thanHerd: (crias) => `${crias} que las del rebaño`,
  from: (parts) => `Según ${listed(parts, 'y')}`,
  own: {
    micron: counted('análisis propio', 'análisis propios'),
    fleeceWeightKg: counted('vellón propio', 'vellones propios'),
  },
  offspring: counted('cría', 'crías'),
  parent: { sire: 'su padre', dam: 'su madre' },
  onlyHere: 'Solo compara animales de este rebaño.',
  notForDemo: 'Lo que transmite solo se calcula para sus animales.',
  noFigure: 'Aún no se sabe qué transmite',
  needs: {
    micron: (count) => `Anote la finura de ${count} animales para saber cuáles dan crías más finas.`,
    fleeceWeightKg: (count) => `Pese el vellón de ${count} animales para saber cuáles dan más fibra.`,
  },
  expectedCria: 'Cría esperada',
  expectedCrop: 'Crías esperadas',
  withLimits: 'Estimado',
  ofPairs: (known, all) => `Vale para ${known} de ${all} parejas; del resto no se sabe.`,
  lacking: (animals) => `Aún no se sabe qué transmite ${listed(animals, 'ni')}.`,
};
