import type * as english from '../en/herd';
import { counted, firstNames } from '../phrases';

export const list: typeof english.list = {
  title: 'Rebaño',
  menu: 'Menú',
  searchHint: 'Arete o nombre',
  clearText: 'Borrar texto',
  count: (shown, total) => `${shown} de ${total}`,
  emptyTitle: 'Aún no hay animales',
  emptyText: 'Registre su primera alpaca o traiga la hoja de cálculo que ya lleva.',
  addAnimal: 'Agregar animal',
  noMatch: 'Ningún animal coincide',
  clearFilters: 'Quitar filtros',
};

export const form: typeof english.form = {
  editAnimal: 'Editar animal',
  chooseParent: { sire: 'Elegir padre', dam: 'Elegir madre' },
  noCandidates: { sire: 'No hay machos para elegir.', dam: 'No hay hembras para elegir.' },
  damagedParent: 'Registro dañado',
  chooseDate: 'Elegir fecha',
  otherColor: 'Otro',
  otherColorName: 'Otro color',
  required: 'Obligatorio',
  fixFields: 'No se guardó nada. Revise los datos marcados en rojo.',
  writeFailed:
    'No se pudo guardar. Puede que la memoria del teléfono esté llena. No se cambió nada: libere espacio e intente otra vez.',
  discardTitle: '¿Descartar los cambios?',
  discardText: 'Lo que cambió aún no se ha guardado.',
  discard: 'Descartar',
  keepEditing: 'Seguir editando',
};

export const detail: typeof english.detail = {
  title: 'Animal',
  toList: 'Lista del rebaño',
  gone: 'Este animal ya no está en el rebaño.',
  exportPdf: 'Exportar PDF',
  print: 'Imprimir',
  shareFailed: 'No se pudo crear o compartir el archivo. Libere espacio e intente otra vez.',
  parents: 'Padres',
  offspring: 'Crías',
  noOffspring: 'No tiene crías registradas.',
  showAll: (count) => `Ver las ${count}`,
  reproduction: 'Reproducción',
  facts: 'Datos',
  deleteTitle: (animal) => `¿Eliminar ${animal}?`,
  deleteText: 'También se eliminan sus registros de fibra y de condición. No se puede deshacer.',
  deleted: (animal) => `Se eliminó ${animal}.`,
  blockedTitle: 'No se puede eliminar este animal',
  blockedText: (offspring) =>
    `Figura en la genealogía de sus crías: ${firstNames(offspring)}. Puede cambiar su estado a Muerto o Vendido.`,
  markAs: (status) => `Marcar como ${status}`,
};

export const history: typeof english.history = {
  condition: 'Condición corporal',
  latest: 'Última',
  scoreOn: (score, day) => `${score} de 5, el ${day}`,
  noCondition: 'Aún no hay puntajes.',
  addCondition: 'Agregar condición',
  editCondition: 'Editar condición',
  scoreHint: '1 es muy flaca, 3 es ideal, 5 es obesa.',
  fiber: 'Registros de fibra',
  noFiber: 'Aún no hay registros de fibra.',
  addFiber: 'Agregar registro de fibra',
  editFiber: 'Editar registro de fibra',
  deleteTitle: '¿Eliminar este registro?',
  deleteText: 'No se puede deshacer.',
  unreadable: 'No se pueden leer los registros de fibra y de condición de este animal. No se cambió nada.',
};

const generations = counted('generación completa', 'generaciones completas');

export const breeding: typeof english.breeding = {
  pedigree: 'Genealogía',
  generation: ['Padres', 'Abuelos', 'Bisabuelos'],
  repeated: 'Repetido',
  repeatedKey: 'Los ancestros marcados aparecen más de una vez.',
  inbreeding: 'Consanguinidad',
  sixGenerations: 'En 6 generaciones',
  allGenerations: (percent) => `${percent} en todas las generaciones registradas`,
  complete: (count) => `${generations(count)}.`,
  unknownParent: {
    sire: 'No se conoce al padre.',
    dam: 'No se conoce a la madre.',
    both: 'No se conoce al padre ni a la madre.',
  },
  unknownGrandparents: {
    sire: (count) =>
      count === 2 ? 'No se conoce a los abuelos paternos.' : 'Falta uno de los abuelos paternos.',
    dam: (count) =>
      count === 2 ? 'No se conoce a los abuelos maternos.' : 'Falta uno de los abuelos maternos.',
  },
  mayBeHigher: 'La cifra real puede ser mayor.',
  matingCheck: 'Evaluar empadre',
  chooseSire: (dam) => `Elija un padrillo para ${dam}. Cada cifra es la consanguinidad que tendría la cría.`,
  offspringInbreeding: 'Consanguinidad de la cría',
  group: {
    documented: 'Aptos para empadre',
    undocumented: 'Aptos, pero falta su padre o madre',
    unfit: 'No aptos para empadre',
  },
  tooYoung: 'Muy joven',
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

export const sheet: typeof english.sheet = {
  title: 'Ficha del animal',
  issued: (day) => `Emitida el ${day}`,
  footer: 'Según los registros del criador. Consanguinidad por el método de Wright.',
};
