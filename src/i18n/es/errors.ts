import type * as english from '../en/errors';
import { counted } from '../phrases';

export const errors: typeof english.errors = {
  opening: 'Abriendo los registros…',
  title: 'No se pueden abrir los registros',
  reason: {
    damaged:
      'Puede que la memoria del teléfono esté llena o que la base de datos esté dañada. No se cambió nada. Libere espacio y reintente.',
    newer:
      'Se guardaron con una versión más nueva de la aplicación. No se cambió nada. Actualice la aplicación.',
    inUse: 'Están abiertos en otra pestaña del navegador. Ciérrela y reintente.',
  },
  damagedRecords: (count) =>
    `Hay ${counted('registro dañado que no se puede', 'registros dañados que no se pueden')(count)} mostrar. No se borró nada y el resto del rebaño está bien.`,
  damagedSettings:
    'No se pueden leer sus ajustes y se usan los de fábrica. Al guardar los Ajustes se reemplazan.',
  crashTitle: 'Algo salió mal',
  crashText: 'Sus registros guardados están a salvo.',
  backToHerd: 'Volver al rebaño',
};
