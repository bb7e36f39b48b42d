import type * as english from '../en/settings';
import { counted } from '../phrases';

export const settings: typeof english.settings = {
  title: 'Ajustes',
  farmName: 'Nombre del fundo',
  farmNameHint: 'Aparece arriba en la ficha PDF.',
  contactLine: 'Datos de contacto',
  contactLineHint: 'Un teléfono o un lugar, que aparece bajo el nombre del fundo.',
  fleeceUnit: 'Peso de vellón en',
  fleeceUnitHint: 'Los pesos ya registrados se convierten.',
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
    'Sus registros están solo en este teléfono. Para no perderlos con él, guarde una copia de seguridad desde el menú.',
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
    `Esto quita ${counted('animal', 'animales')(count)} de ejemplo con sus registros, empadres y planes. Sus propios animales se quedan.`,
  losesLinks: (count) =>
    `${counted('animal suyo perderá', 'animales suyos perderán')(count)} el enlace con un padre o una madre de ejemplo.`,
  confirm: 'Quitar',
  removed: 'Se quitaron los datos de ejemplo.',
};
