import type * as english from '../en/herd';
import { firstNames } from '../phrases';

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
  dayUnknown: 'No sé el día',
  birthYear: 'Año de nacimiento',
  birthMonth: 'Mes, si lo sabe',
  ancestorHint: 'Para un animal que solo figura en papeles. Cuenta en la genealogía, pero no en su rebaño.',
  addAncestor: 'Agregar un ancestro',
  endsPregnancy: 'Con esto termina su preñez registrada.',
  todaysScore: 'Condición corporal de hoy',
  lastScore: (score) => `La última es ${score}.`,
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
  parents: 'Padres',
  offspring: 'Crías',
  noOffspring: 'No tiene crías registradas.',
  showAll: (count) => `Ver las ${count}`,
  reproduction: 'Reproducción',
  facts: 'Datos',
  deleteTitle: (animal) => `¿Eliminar ${animal}?`,
  deleteText: 'También se eliminan sus registros. No se puede deshacer.',
  deleted: (animal) => `Se eliminó ${animal}.`,
  blockedTitle: 'No se puede eliminar este animal',
  blocked: {
    offspring: (offspring) => `Figura en la genealogía de sus crías: ${firstNames(offspring)}.`,
    damagedOffspring: () => 'Tiene una cría cuyo registro está dañado.',
    matings: () => 'Tiene empadres registrados, y esas crías lo necesitarán como padre.',
  },
  instead: 'Puede cambiar su estado a Muerto o Vendido.',
  markAs: (status) => `Marcar como ${status}`,
  marked: (animal, status) => `${animal} quedó como ${status}.`,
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
  futureDate: 'Fecha futura',
  replacesScore: (score) => `Esa fecha tiene un puntaje de ${score}, y este lo reemplazará.`,
  completesRecord: 'Esa fecha ya tiene un registro. Lo que anote se le agrega.',
  recorded: (figure) => `Registrado: ${figure}`,
};

export const sheet: typeof english.sheet = {
  title: 'Ficha del animal',
  issued: (day) => `Emitida el ${day}`,
  source: 'Según los registros del criador. Consanguinidad por el método de Wright.',
};
