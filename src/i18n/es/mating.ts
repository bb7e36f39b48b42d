import { counted } from '@/i18n/phrases';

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
    toMate: 'Haga un plan de empadre y sus hembras esperarán aquí.',
    toCheck: 'Cada hembra aparece aquí a los 14 días del empadre, hasta que anote el resultado.',
    due: 'Aquí aparecen las preñadas, con el parto más próximo primero.',
  },
  record: 'Registrar empadre',
  edit: 'Editar empadre',
  recorded: (dam) => `Se registró el empadre de ${dam}.`,
  registerCria: 'Registrar parto',
  criaRegistered: (cria) => `Se registró la cría ${cria}.`,
  plannedSire: 'Padrillo asignado',
  mated: (day, mate) =>
    (day ?? mate)
      ? `Empadre${day ? ` del ${day}` : ''}${mate ? ` con ${mate}` : ''}`
      : 'Empadre sin registrar',
  due: (day, daysLeft) => `Parto: ${day}, ${fromToday(daysLeft)}`,
  dueIfPregnant: (day) => `Si está preñada, parto: ${day}`,
  dueUnknown: 'No se sabe la fecha del parto',
  whatHappened: 'Ya pasó mucho de su fecha. ¿Qué ocurrió?',
  otherBreed: 'El padrillo es de la otra raza.',
  changesCriaSire: 'También cambia el padre de la cría.',
  closedByStatus: 'Con esto se cierra su empadre actual: ya no estará en Por revisar ni en Por parir.',
  daysBefore: (counts) => `${counts} días antes`,
  fromMating: (when) => `Según el empadre de la madre, ${when} del parto.`,
  sire: 'Padrillo',
  unfitBirth: (when) => `Se empadró ${when} de este parto, y la preñez dura unos 342. Revise la fecha.`,
  unusualBirth:
    'Ningún empadre coincide con esta fecha; la preñez dura unos 342 días. Revise la fecha o elija al padre.',
  chooseSire: 'Elegir padrillo',
  criaOf: (dam) => `Cría de ${dam}`,
  severalSires:
    'Con esta fecha de nacimiento puede ser más de un padre. Elija uno; la preñez dura unos 342 días.',
};

export const plan: Messages['plan'] = {
  title: 'Plan de empadre',
  fileName: 'plan-de-empadre',
  intro:
    'Busca para cada hembra un padrillo de su raza, con la menor consanguinidad en total y sin parientes cercanos.',
  dams,
  sires: counted('padrillo', 'padrillos'),
  onlyBreed: 'Solo una raza',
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
  mean: 'Consanguinidad media',
  byChance: 'Al azar',
  resultHint:
    'Las medias abarcan todas las generaciones; al azar es sin plan. Toque una hembra para fijar su padrillo o elegir otro.',
  unproven: (count) =>
    `En ${counted('pareja', 'parejas')(count)} falta un padre o una madre, y la cifra real puede ser mayor.`,
  notPlaced: 'Sin padrillo',
  sireLoad: (sire, count, limit) => `${sire} · ${dams(count)}, máximo ${limit}`,
  unplaced: {
    noSire: (breed) => `No eligió ningún padrillo ${breed}. Agregue uno.`,
    tooClose: (breed) => `Todos los padrillos son parientes cercanos. Agregue un ${breed} que no lo sea.`,
    full: (sire) => `Los padrillos que le sirven están completos. Suba el máximo de ${sire}.`,
  },
  fixed: 'Fijada',
  release: 'Que elija el plan',
  again: 'Rehacer el resto',
  penList: 'Lista de corral',
  save: 'Guardar plan',
  saved: 'Plan guardado.',
  clear: 'Borrar plan',
  clearText: (count) => `Se quita el padrillo asignado a ${dams(count)}. Los empadres registrados se quedan.`,
  stale: {
    sireGone: 'Este padrillo ya no se puede usar.',
    relinked: 'Cambió un padre o una madre después de hacer el plan.',
  },
  staleCount: (count) => `El plan quedó desactualizado para ${dams(count)}.`,
  theseAgain: (count) => `Rehacerlo para ${dams(count)} por empadrar`,
};
