import { MAX_ANIMALS, MAX_OTHER_RECORDS } from '@/models/bookLimits';

import type * as english from '../en/errors';
import { counted } from '../phrases';

export const errors: typeof english.errors = {
  opening: 'Abriendo los registros…',
  title: 'No se pueden abrir los registros',
  reason: {
    damaged: 'La base de datos está dañada. No se cambió nada.',
    missing:
      'Este equipo tenía un rebaño, pero faltan sus registros. Quizá se borraron para liberar espacio. No se escribió nada encima.',
    full: 'La memoria del teléfono está llena. No se cambió nada. Libere espacio y reintente.',
    storage:
      'No se puede usar la memoria del teléfono, y quizá esté llena. No se cambió nada. Libere espacio y reintente.',
    notLoaded:
      'No se cargó una parte de la aplicación. Sus registros no se tocaron. Revise la conexión y reintente.',
    unexpected: 'La aplicación tuvo un error. No se cambió nada.',
    newer:
      'Se guardaron con una versión más nueva de la aplicación. No se cambió nada. Actualice la aplicación.',
    inUse: 'Están abiertos en otra pestaña del navegador. Ciérrela y reintente.',
  },
  attempt: {
    save: 'No se pudo guardar. No se cambió nada.',
    restore: 'No se pudo restaurar. No se cambió nada.',
    read: 'No se pueden leer estos registros.',
    share: 'No se pudo crear o compartir el archivo.',
  },
  cancelled: 'Se canceló. No se cambió nada.',
  cause: {
    full: () => 'La memoria del teléfono está llena: libere espacio e intente otra vez.',
    storage: () =>
      'La memoria del teléfono no respondió, y quizá esté llena. Libere espacio e intente otra vez.',
    damaged: () =>
      'Una parte de la base de datos está dañada. Guarde una copia y restáurela para tener una sana.',
    gone: () => 'El animal o el registro ya no existe.',
    unexpected: () => 'La aplicación tuvo un error. Intente otra vez.',
    bookFull: () => `Caben hasta ${MAX_ANIMALS} animales y ${MAX_OTHER_RECORDS} registros más.`,
  },
  technical: () => '',
  damagedRecords: (count) =>
    `Hay ${counted('registro dañado que no se puede', 'registros dañados que no se pueden')(count)} mostrar. No se borró nada y el resto del rebaño está bien.`,
  damagedSettings:
    'No se pueden leer sus ajustes y se usan los de fábrica. Al guardar los Ajustes se reemplazan.',
  clockBehind: (today) =>
    `El teléfono dice que hoy es ${today}, antes de casi todos sus registros. Corrija su fecha, o las edades y las preñeces saldrán mal.`,
  crashTitle: 'Algo salió mal',
  crashText: 'Sus registros guardados están a salvo.',
  backToHerd: 'Volver al rebaño',
};
