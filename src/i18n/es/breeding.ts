import type * as english from '../en/breeding';

export const breeding: typeof english.breeding = {
  inbreeding: 'Consanguinidad',
  workingOut: 'Calculando la consanguinidad…',
  sixGenerations: 'En 6 generaciones',
  allGenerations: (percent) => `${percent} en todas las generaciones registradas`,
  complete: (count) =>
    ['Se conocen padre y madre.', 'Se conocen padres y abuelos.'][count - 1] ??
    `Se conocen ${count} generaciones completas.`,
  unknownParent: {
    sire: 'Falta el padre: puede ser mayor.',
    dam: 'Falta la madre: puede ser mayor.',
    both: 'Faltan los padres: puede ser mayor.',
  },
  unknownGrandparents: 'Faltan abuelos: puede ser mayor.',
  matingCheck: 'Evaluar empadre',
  chooseSire: (dam) => `Padrillo para ${dam}. El % es la consanguinidad de la cría.`,
  offspringInbreeding: 'Consanguinidad de la cría',
  group: {
    fit: 'Aptos para empadre',
    otherColor: 'Aptos, pero se cruza blanco con color',
    otherBreed: 'Aptos, pero de la otra raza',
    tooClose: 'Parientes muy cercanos',
    unfit: 'No aptos para empadre',
  },
  tooYoung: 'Muy joven',
  allGenerationsShort: (percent) => `${percent} en todas las generaciones`,
  damNotice: {
    tooYoung: 'Es muy joven para el empadre.',
    pregnant: 'Figura como preñada.',
    ancestorOnly: 'Solo figura en papeles y no está en el rebaño.',
    left: (status) => `Ya no está activa: ${status}.`,
  },
  parentUnknown: 'Falta padre o madre',
  riskMark: { warning: 'Muy cercano', caution: 'Precaución' },
  risk: {
    warning: (level) =>
      `Advertencia: la cría tendría ${level} o más de consanguinidad. Elija un padrillo menos emparentado.`,
    caution: (level) =>
      `Precaución: en todas las generaciones registradas, la consanguinidad es de ${level} o más.`,
  },
  commonAncestors: 'Ancestros comunes',
  noCommonAncestors: 'No hay ninguno registrado en 6 generaciones.',
  anotherSire: 'Elegir otro padrillo',
  unfitSire: 'El macho no es apto para empadre:',
  sharesKey: 'Lo que aporta cada uno a la cifra.',
};
