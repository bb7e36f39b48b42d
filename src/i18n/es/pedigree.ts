import type * as english from '../en/pedigree';

export const pedigree: typeof english.pedigree = {
  title: 'Genealogía',
  generation: ['Padres', 'Abuelos', 'Bisabuelos'],
  repeated: 'Repetido',
  repeatedKey: 'Los ancestros marcados aparecen más de una vez.',
};
