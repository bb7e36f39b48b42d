import { BREEDS } from '@/models/enums';

import type { csv as english } from '../en/csv';
import { alternatives, counted, firstNames } from '../phrases';
import { terms } from './terms';

const SAVE_AS = 'En Excel, elija Guardar como, luego "CSV UTF-8", y use ese archivo.';
const ISO_DATE = 'Escríbala como año-mes-día, por ejemplo 2021-03-25.';

const accepted = {
  breed: BREEDS,
  sex: ['M (macho)', 'H (hembra)'],
  status: Object.values(terms.status),
  category: Object.values(terms.category),
  repro_status: Object.values(terms.reproStatus),
};

const requiredColumn = { ear_tag: terms.field.earTag, breed: terms.field.breed, sex: terms.field.sex };

export const csv: typeof english = {
  cell: {
    unknownWord: ({ column }) => `Use ${alternatives(accepted[column], 'o')}.`,
    ambiguousStatus: () =>
      'Esta palabra es ambigua: puede ser venta, muerte o descarte. Use Vendido, Muerto o Descarte.',
    dateOrderUnknown: () => `Ninguna fecha de la columna muestra si va primero el día o el mes. ${ISO_DATE}`,
    dateOrderMixed: ({ dayFirstRow, monthFirstRow }) =>
      `En la fila ${dayFirstRow} va primero el día y en la fila ${monthFirstRow}, el mes. ${ISO_DATE}`,
    yearOnly: () => 'Es solo un año. Escriba la fecha completa, por ejemplo 2021-03-25, o déjela vacía.',
    unreadableDate: () => `No es una fecha completa. ${ISO_DATE}`,
    unreadableAmount: ({ decimalMark }) =>
      `Use un número de 0 o más con hasta 2 decimales, por ejemplo 1200${decimalMark}50.`,
    mixedDecimalMarks: () =>
      'La columna usa punto y también coma para los decimales, así que este número es ambiguo. Use solo uno.',
    foreignCurrency: ({ currency }) =>
      `La moneda del fundo es ${currency}. Ponga el valor en ${currency} o cambie la moneda en Ajustes.`,
    tagInHerd: () => 'Ese arete ya está en uso en el rebaño. Cada animal necesita el suyo.',
    tagRepeated: ({ firstRow }) => `Ese arete ya está en la fila ${firstRow}. Cada animal necesita el suyo.`,
    tagAlsoSkipped: ({ skippedRow }) =>
      `La fila ${skippedRow}, que se omite, tiene el mismo arete. Revise que esta sea la fila correcta.`,
    extraCells: ({ cells, columns }) =>
      `La fila tiene ${cells} celdas para ${columns} columnas. Ponga entre comillas la celda que lleva el separador.`,
    parentMissing: () => 'Ningún animal del rebaño ni del archivo tiene este arete. Use uno que exista.',
    parentSkipped: ({ parentRow }) =>
      `Ese animal está en la fila ${parentRow}, que se omite. Corrija esa fila.`,
    parentInLoop: ({ tags, size }) =>
      `Estos animales serían sus propios ancestros: ${firstNames(tags, size)}. Revise sus padres.`,
    parentTagTwice: ({ parentRow }) =>
      `Este arete se repite en el archivo. Se enlaza con la fila ${parentRow}: revise que sea la correcta.`,
    parentLikeMark: () =>
      'Suele significar "sin dato", pero un animal tiene este arete y se enlaza. Revíselo.',
    parentDiffers: ({ parentRow }) =>
      `Se enlaza con el animal del rebaño que tiene este arete, pero su sexo o nacimiento no coincide con la fila ${parentRow}. Revíselo.`,
  },
  refusal: {
    tooLarge: ({ megabytes }) =>
      `El archivo pesa más de ${megabytes} MB. Guarde solo la lista de animales como CSV.`,
    tooManyRows: ({ max }) =>
      `El archivo tiene más de ${max} filas. Divídalo e importe primero los animales mayores.`,
    workbook: () => `Es un libro de Excel u otro archivo comprimido, no un CSV. ${SAVE_AS}`,
    backup: () =>
      'Este archivo es una copia de seguridad, no una hoja de cálculo. Vuelva y elija Copia de seguridad, luego Restaurar copia.',
    notUtf8: () => `El archivo no es texto UTF-8. ${SAVE_AS}`,
    notText: () => `El archivo no es un texto CSV que se pueda leer. ${SAVE_AS}`,
    empty: () => 'El archivo está vacío: no tiene filas con animales.',
    missingColumns: ({ columns }) =>
      `En la fila de títulos faltan estas columnas: ${columns.map((column) => requiredColumn[column]).join(', ')}. Use esos títulos y separe las columnas con coma, punto y coma o tabulación.`,
    repeatedColumn: ({ heading }) =>
      `Hay dos columnas llamadas "${heading}". Cambie el nombre de una o quítela.`,
    brokenQuote: ({ row }) =>
      `La fila ${row} tiene unas comillas (") que no cierran su celda, y las filas siguientes se leerían mal. Quítelas.`,
  },
  row: (row) => `Fila ${row}`,
  emptyCell: 'vacío',
  leftUnlinked: 'Queda sin enlazar.',
  level: { ok: 'Correcta', warning: 'Aviso', error: 'Con error' },
  errorListHeadings: ['Fila', 'Tipo', 'Arete', 'Columna', 'Dato', 'Mensaje'],
  templateFile: 'plantilla-alpacas',
  errorListFile: 'errores-importacion',

  title: 'Importar CSV',
  intro:
    'Traiga su rebaño desde una hoja de cálculo guardada como CSV. Debe tener las columnas Arete, Raza y Sexo. Verá cada fila antes de guardar.',
  pickFile: 'Elegir archivo',
  downloadTemplate: 'Descargar plantilla',
  noFile: 'No se eligió ningún archivo',
  unreadable: 'No se puede leer el archivo',
  readAsWindows: 'Leer como texto de Excel (Windows)',
  step: {
    reading: 'Leyendo el archivo…',
    checking: 'Revisando las filas…',
    saving: 'Guardando los animales…',
  },
  totals: (valid, skipped) => `${valid} por agregar, ${skipped} por omitir`,
  bySex: (females, males) => `${counted('hembra', 'hembras')(females)}, ${counted('macho', 'machos')(males)}`,
  withWarnings: counted('fila con aviso', 'filas con aviso'),
  ignoredColumns: (headings) => `Columnas que no se usan: ${firstNames(headings)}`,
  fixFirst: (row, role, count) =>
    `Corrija primero la fila ${row}, o ${counted('animal quedará', 'animales quedarán')(count)} sin ${role === 'sire' ? 'padre' : 'madre'}.`,
  lostLinks: (count) =>
    `${counted('padre o madre quedará', 'padres o madres quedarán')(count)} sin enlazar. Importar el archivo otra vez no lo corrige.`,
  problemsOnly: 'Solo problemas',
  importValid: 'Importar filas válidas',
  summary: (added, skipped) =>
    `${counted('agregado', 'agregados')(added)}, ${counted('omitido', 'omitidos')(skipped)}`,
  downloadErrors: 'Descargar lista de errores',
};
