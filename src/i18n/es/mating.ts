import { counted, listed } from '@/i18n/phrases';

import type { Messages } from '../en';

const days = counted('día', 'días');
const dams = counted('hembra', 'hembras');

function fromToday(count: number): string {
  if (count === 0) return 'hoy';
  return count > 0 ? `en ${days(count)}` : `${days(-count)} de atraso`;
}

export const mating: Messages['mating'] = {
  listTitle: 'Empadre y partos',
  part: { toMate: 'Por empadrar', toCheck: 'Por revisar', due: 'Por parir' },
  nothingHere: 'No hay nada por ahora',
  emptyPart: {
    toMate: 'Aquí aparece toda hembra adulta que no está empadrada.',
    toCheck: 'Cada hembra aparece aquí desde su empadre hasta que anote el resultado.',
    due: 'Aquí aparecen las preñadas, con el parto más próximo primero.',
  },
  record: 'Registrar empadre',
  edit: 'Editar empadre',
  recorded: (dam) => `Se registró el empadre de ${dam}.`,
  registerCria: 'Registrar parto',
  criaRegistered: (cria) => `Se registró la cría ${cria}.`,
  plannedSire: 'Padrillo asignado',
  mated: (day, mate) =>
    (day ?? mate) ? `Empadre${day ? ` del ${day}` : ''}${mate ? ` con ${mate}` : ''}` : 'Empadre sin fecha',
  either: (sires) => listed(sires, 'o'),
  together: (first, last, mate) => `Con ${mate ?? 'padrillos sin registro'} del ${first} al ${last}`,
  due: (day, daysLeft) => `Parto: ${day}${daysLeft === null ? '' : `, ${fromToday(daysLeft)}`}`,
  readyFrom: { toMate: (day) => `Empadrar desde el ${day}`, toCheck: (day) => `Revisar desde el ${day}` },
  longOverdue: (count) => `Muy atrasadas: ${count}`,
  gave: (cria) => `Dio la cría ${cria}`,
  gaveStillborn: 'Dio una cría muerta',
  bornUnregistered: 'Parió, sin cría registrada',
  more: 'Más',
  notBreeding: 'En esta lista solo están las hembras del rebaño en edad de empadre.',
  staysLonger: 'Se queda varios días con ella',
  unknownSire: 'No sé qué padrillo',
  setsResult: (mating, result, replaced) =>
    `${mating}: su resultado será "${result}"${replaced ? `, en vez de "${replaced}"` : ''}.`,
  setByHand: 'Estado anotado ese día',
  addsNote: {
    mating: 'Se anotará un empadre sin padrillo conocido.',
    born: 'Se anotará un parto sin cría registrada.',
    empty: 'Se anotará que ya no da de mamar.',
  },
  takesNoteBack: 'Se quitará el estado que anotó antes.',
  showsAs: (status) => `Según sus registros, figurará como "${status}".`,
  howItWent: 'Cómo salió',
  outcome: { alive: 'Viva', died: 'Murió', stillborn: 'Nació muerta' },
  noTagYet: 'Aún sin arete',
  deathDate: 'Fecha de muerte',
  stillbirthRecorded: (dam) => `Se anotó que la cría de ${dam} nació muerta.`,
  foundEmpty: 'salió vacía o perdió la cría',
  otherColor: 'Se cruza blanco con color. La fibra de color malogra un lote blanco.',
  dueIfPregnant: (day) => `Si está preñada, parto: ${day}`,
  dueUnknown: 'No se sabe la fecha del parto',
  whatHappened: 'Ya pasó mucho de su fecha. ¿Qué ocurrió?',
  otherBreed: 'El padrillo es de la otra raza.',
  daysBefore: (counts) => `${counts} días antes`,
  fromMating: (when) => `Según el empadre, ${when}.`,
  sire: 'Padrillo',
  askedOnSave: 'Se le preguntará al guardar.',
  chooseSire: 'Elegir padrillo',
  criaOf: (dam) => `Cría de ${dam}`,
};

export const plan: Messages['plan'] = {
  title: 'Plan de empadre',
  fileName: 'plan-de-empadre',
  intro: 'Busca para cada hembra el padrillo menos pariente.',
  mixColors: 'Mezclar colores',
  mixColorsHint: 'Si no, blanco va solo con blanco.',
  joined: {
    white: (breed) => `No eligió ningún padrillo ${breed} blanco, así que las blancas van con los de color.`,
    colored: (breed) =>
      `No eligió ningún padrillo ${breed} de color, así que las de color van con los blancos.`,
  },
  withoutDemo: 'Los animales de ejemplo no entran.',
  matedLeftOut: (count) => `No entran por estar ya empadradas esta campaña: ${count}.`,
  changeChoices: 'Cambiar hembras o padrillos',
  makeNew: 'Nuevo plan',
  leaveUnplaced: 'Dejarla sin padrillo',
  dams,
  sires: counted('padrillo', 'padrillos'),
  onlyBreed: 'Solo una raza',
  onlyFlock: 'Solo una punta',
  onlyColor: 'Solo un color',
  choose: { dam: 'Elegir hembras', sire: 'Elegir padrillos' },
  all: 'Marcar todo',
  none: 'Desmarcar todo',
  noDams: 'No hay hembras adultas activas.',
  noSires: 'No hay machos adultos activos.',
  limitOf: (sire) => `Máximo de hembras para ${sire}`,
  tooLarge: (sires, pairs) =>
    `Un plan admite hasta ${sires} padrillos y ${pairs} parejas posibles. Elija menos padrillos o planifique por grupos.`,
  make: 'Hacer el plan',
  working: 'Calculando el plan…',
  placed: (placed, total) => `${placed} de ${dams(total)} con padrillo`,
  mean: 'Promedio con plan',
  byChance: 'Promedio sin plan',
  tapHint: 'Toque una hembra para cambiar su padrillo.',
  unproven: (count) => `Falta padre o madre en ${counted('pareja', 'parejas')(count)}.`,
  continued: 'continuación',
  notPlaced: 'Sin padrillo',
  sireLoad: (sire, count, limit) =>
    `${sire} · ${dams(count)}${limit === undefined ? '' : `, máximo ${limit}`}`,
  unplaced: {
    noSire: (breed) => `No eligió ningún padrillo ${breed}. Agregue uno.`,
    tooClose: (breed) => `Todos los padrillos son parientes cercanos. Agregue un ${breed} que no lo sea.`,
    tooCloseInColor: (breed) =>
      `Los padrillos de su color son parientes cercanos. Agregue un ${breed} que no lo sea, o mezcle colores.`,
    full: (sire) => `Los padrillos que le sirven están completos. Suba el máximo de ${sire}.`,
    sireGone: () => 'Su padrillo ya no se puede usar. Toque para elegir otro.',
    notYet: () => 'Toque para elegir su padrillo.',
  },
  fixed: 'Fijada',
  release: 'Que elija el plan',
  again: 'Rehacer el resto',
  penList: 'Lista de corral',
  save: 'Guardar plan',
  saved: 'Plan guardado.',
  clear: 'Borrar plan',
  clearText: (count) => `Se quita el padrillo asignado a ${dams(count)}. Los empadres registrados se quedan.`,
  sireGone: 'Su padrillo asignado ya no se puede usar.',
  relinked: 'Cambió un padre o una madre después de hacer el plan.',
  theseAgain: (count) => `Buscar padrillo para ${dams(count)}`,
};
