import type * as english from '../en/upkeep';
import { counted } from '../phrases';

export const settings: typeof english.settings = {
  title: 'Ajustes',
  farmName: 'Nombre del fundo',
  farmNameHint: 'Aparece arriba en la ficha PDF.',
  currency: 'Moneda',
  currencyHint: 'Los valores ya registrados conservan su moneda.',
  colors: 'Colores de fibra',
  colorsHint: 'Quitar un color no cambia ningún animal.',
  newColor: 'Nuevo color',
  addColor: 'Agregar color',
  removeColor: (color) => `Quitar ${color}`,
  saved: 'Ajustes guardados.',
  yourData: 'Sus datos',
  onlyCopy:
    'Este teléfono tiene la única copia de sus registros. Si pierde el teléfono o desinstala la aplicación, los registros se pierden.',
};

export const demo: typeof english.demo = {
  title: 'Datos de ejemplo',
  load: 'Cargar datos de ejemplo',
  loadText:
    'Agrega un rebaño de muestra para probar la aplicación. Sus aretes empiezan con DEMO- y puede quitarlo en Ajustes.',
  loaded: 'Datos de ejemplo cargados.',
  remove: 'Quitar datos de ejemplo',
  removeTitle: '¿Quitar los datos de ejemplo?',
  removeText: (count) =>
    `Esto quita ${counted('animal', 'animales')(count)} de ejemplo con sus registros de fibra y de condición. Sus propios animales se quedan.`,
  losesLinks: (count) =>
    `${counted('animal suyo perderá', 'animales suyos perderán')(count)} el enlace con un padre o una madre de ejemplo.`,
  confirm: 'Quitar',
  removed: 'Se quitaron los datos de ejemplo.',
};

export const erase: typeof english.erase = {
  title: 'Borrar todos los datos',
  willGo: 'Se borrará de este teléfono:',
  animals: counted('animal', 'animales'),
  fiberRecords: counted('registro de fibra', 'registros de fibra'),
  conditionEntries: counted('registro de condición', 'registros de condición'),
  everyRecord: 'Todos los animales y sus registros de fibra y de condición',
  theRest: 'Sus ajustes y los archivos PDF y CSV que guarda la aplicación',
  final: 'No se puede deshacer.',
  outOfReach: 'La aplicación no puede borrar los archivos que ya compartió ni sus propias hojas de cálculo.',
  typeWord: (word) => `Escriba ${word} para confirmar`,
  confirm: 'Borrar todo',
  working: 'Borrando todos los datos…',
  done: 'Se borraron todos los datos',
  doneText: 'La aplicación quedó como recién instalada.',
  failedTitle: 'El borrado no ha terminado',
  left: (places) =>
    `Aún quedan en este teléfono: ${places}. Reintente, o reinicie el teléfono y abra la aplicación.`,
  unconfirmed:
    'Los datos se borraron, pero la aplicación no pudo anotarlo. Reintente antes de volver a usarla.',
  place: { records: 'los registros del rebaño', settings: 'los ajustes', files: 'archivos PDF o CSV' },
};

export const trouble: typeof english.trouble = {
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
