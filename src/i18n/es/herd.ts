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

export const sheet: typeof english.sheet = {
  title: 'Ficha del animal',
  issued: (day) => `Emitida el ${day}`,
  footer: 'Según los registros del criador. Consanguinidad por el método de Wright.',
};
