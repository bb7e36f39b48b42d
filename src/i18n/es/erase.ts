import type * as english from '../en/erase';

export const erase: typeof english.erase = {
  title: 'Borrar todos los datos',
  willGo: 'Se borrará de este teléfono:',
  everyRecord: 'Todos los animales y sus registros',
  theRest: 'Sus ajustes y todos los archivos y copias que guarda la aplicación',
  final: 'No se puede deshacer.',
  outOfReach:
    'La aplicación no puede borrar las copias guardadas en otro lugar, los archivos que compartió ni sus propias hojas de cálculo.',
  typeWord: (word) => `Escriba ${word} para confirmar`,
  useCapitals: (word) => `Escríbalo en mayúsculas: ${word}`,
  confirm: 'Borrar todo',
  working: 'Borrando todos los datos…',
  done: 'Se borraron todos los datos',
  doneText: 'La aplicación quedó como recién instalada.',
  failedTitle: 'El borrado no ha terminado',
  left: (places) =>
    `Aún quedan en este teléfono: ${places}. Reintente, o reinicie el teléfono y abra la aplicación.`,
  unconfirmed:
    'Los datos se borraron, pero la aplicación no pudo anotarlo. Reintente antes de volver a usarla.',
  place: {
    records: 'los registros del rebaño',
    settings: 'los ajustes',
    setAside: 'una base de datos dañada',
    safetyCopies: 'la copia para deshacer',
    files: 'archivos exportados',
  },
};
