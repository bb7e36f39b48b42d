import type * as english from '../en/pedigree';

export const pedigree: typeof english.pedigree = {
  title: 'Genealogía',
  generation: ['Padres', 'Abuelos', 'Bisabuelos', 'Tatarabuelos'],
  grandparent: {
    sire: { sire: 'Abuelo paterno', dam: 'Abuela paterna' },
    dam: { sire: 'Abuelo materno', dam: 'Abuela materna' },
  },
  add: (relation) => `Agregar: ${relation}`,
  parentOf: (role, child) => `${role} de ${child}`,
  earlier: 'Dos generaciones más',
  known: (known, places) => `${known} de ${places} ancestros conocidos`,
  repeated: 'Repetido',
  repeatedKey: 'Los ancestros marcados aparecen más de una vez.',
};
