import { counted, listed } from '@/i18n/phrases';

import { errors } from './errors';
import type { Messages } from '../en';

const changes = counted('cambio', 'cambios');
const UNCHANGED = 'No se cambió nada.';

export const backup: Messages['backup'] = {
  title: 'Copia de seguridad',
  fileName: 'copia',
  keepTitle: 'Guarde una copia',
  never: 'Aún no ha hecho ninguna copia.',
  last: (moment) => `Última copia: ${moment}`,
  changesSince: (count) =>
    count === 0 ? 'Sin cambios desde entonces.' : `${changes(count)} desde entonces.`,
  save: 'Guardar copia',
  saveFirst: 'Guardar una copia antes',
  toFolder: 'Guardar en una carpeta',
  making: 'Preparando la copia…',
  wasItSent: '¿Se envió la copia?',
  countsOnceSent: (name) => `${name} solo vale si ya está fuera de este teléfono.`,
  itWasSent: 'Sí, se envió',
  sent: 'Copia guardada.',
  notSent: 'No se contó como copia. Intente otra vez cuando pueda enviarla.',
  savedToFolder: (name) =>
    `Se guardó y comprobó ${name}. Si la carpeta no está en una tarjeta, cópielo también fuera del teléfono.`,
  advice: 'Guárdela fuera de este teléfono.\nQuien la tenga puede leerla.',
  mayBeCleared: 'El navegador podría borrar sus registros.',
  damaged: (count) => `Lleva ${counted('registro dañado', 'registros dañados')(count)}, sin modificar.`,
  unreadable: (count) =>
    `No incluye algunos registros de ${counted('animal', 'animales')(count)}, que no se pudieron leer.`,
  reminder: (count) => `Hay ${changes(count)} sin copia de seguridad.`,
  later: 'Después',
  bringBackTitle: 'Recupere una copia',
  bringBack: 'Sirve para un teléfono nuevo.',
  from: {
    file: {
      start: 'Restaurar copia',
      title: '¿Restaurar esta copia?',
      holds: 'En la copia',
      confirm: 'Restaurar',
    },
    copy: {
      start: 'Deshacer restauración',
      title: 'Deshacer restauración',
      holds: 'En la reserva',
      confirm: 'Deshacer',
    },
  },
  checking: 'Revisando la copia…',
  onPhone: 'En este teléfono',
  lacking: {
    animals: counted('animal con sus registros', 'animales con sus registros'),
    edited: (count) => `los cambios de ${counted('animal', 'animales')(count)}`,
    records: counted('registro', 'registros'),
  },
  lacks: {
    file: (parts) => `Con esta copia perdería ${listed(parts, 'y')}.`,
    copy: (parts) => `Con la reserva perdería ${listed(parts, 'y')}.`,
    onlyInCopy: (parts) => `Solo la reserva tiene ${listed(parts, 'y')}.`,
  },
  copyGoes: 'Al restaurar, esa reserva se reemplaza para siempre.',
  replaces: (canBeUndone) =>
    `Se reemplazan todos los registros y ajustes de este teléfono.${canBeUndone ? ' Puede deshacerlo en Copia de seguridad.' : ''}`,
  replacesDamaged: 'La copia reemplaza a los registros que no se pueden abrir.',
  restoring: 'Restaurando…',
  restored: 'Copia restaurada',
  undone: 'Los registros quedaron como estaban',
  copyTitle: 'Copia de reserva',
  aboutCopy: (moment) =>
    `Este teléfono guarda los últimos registros que se reemplazaron, de esta fecha: ${moment}`,
  deleteCopy: 'Borrar la reserva',
  deleteCopyText: 'Ya no podrá deshacer la restauración. Sus registros actuales quedan como están.',
  copyDeleted: 'Se borró la copia de reserva',
  refusal: {
    cut: () => `Esta copia está incompleta: se cortó en el camino. Envíela o cópiela otra vez. ${UNCHANGED}`,
    altered: () => `Esta copia se modificó o se dañó después de crearla. Use otra. ${UNCHANGED}`,
    foreign: () =>
      `Este archivo no es una copia de esta aplicación. Elija el archivo .zip que creó Guardar copia. ${UNCHANGED}`,
    spreadsheet: () =>
      'Es una hoja de cálculo, no una copia de seguridad. Tráigala con Importar Excel o CSV.',
    newer: () => `Esta copia es de una versión más nueva de la aplicación. Actualícela primero. ${UNCHANGED}`,
    tooLarge: (megabytes) =>
      `El archivo es muy grande para ser una copia, que pesa hasta ${megabytes} MB. ${UNCHANGED}`,
    tooManyRecords: () => `Esta copia es demasiado grande. ${errors.cause.bookFull()} ${UNCHANGED}`,
    unsound: () => `Los registros de esta copia no concuerdan entre sí. Use otra. ${UNCHANGED}`,
  },
};

export const workbook: Messages['workbook'] = {
  title: 'Su rebaño en Excel',
  about: 'No sirve como copia de seguridad.',
  export: 'Exportar a Excel',
  making: 'Preparando el libro…',
  leftOut: 'Los registros dañados no están en el libro.',
  fileName: 'rebaño',
  animals: 'Animales',
  fiber: 'Fibra',
  condition: 'Condición',
  matings: 'Empadres',
  treatments: 'Tratamientos',
  lastChanged: 'Último cambio',
  asExported: 'Como se exportó',
  demo: 'De ejemplo',
  fate: 'Cómo quedó',
  sixGenerations: 'Consanguinidad, 6 generaciones',
  allGenerations: 'Consanguinidad, todas las generaciones',
};
