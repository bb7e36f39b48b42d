import type * as english from '../en/settings';
import { counted, firstNames } from '../phrases';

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
  onlyCopy: 'Sus registros solo están aquí. Guarde una copia.',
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
  edited: (tags) =>
    `Perderá sus cambios en ${firstNames(tags)}. Para conservar un animal, póngale un arete suyo.`,
  ownRecords: (count) =>
    `Perderá ${counted('registro', 'registros')(count)} que usted anotó a animales de ejemplo.`,
  inventedRecords: (count) =>
    `Los animales de ejemplo que hizo suyos perderán ${counted('registro inventado', 'registros inventados')(count)}.`,
  cutsLinks: (count) =>
    `Esto corta ${counted('enlace', 'enlaces')(count)} entre sus animales y los de ejemplo:`,
  link: {
    sire: (animal, demo) => `${animal} pierde a su padre, ${demo}`,
    dam: (animal, demo) => `${animal} pierde a su madre, ${demo}`,
    offspring: (animal, demo) => `${animal} pierde a su cría ${demo}`,
    mating: (animal, demo) => `El empadre de ${animal} con ${demo}`,
    plan: (animal, demo) => `El empadre planeado de ${animal} con ${demo}`,
  },
  confirm: 'Quitar',
  removed: 'Se quitaron los datos de ejemplo.',
};
