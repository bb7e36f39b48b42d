import { firstNames, listed } from '@/i18n/phrases';
import { BREEDS, CURRENCIES } from '@/models/enums';
import type { WordColumn } from '@/models/importIssues';

import type { Messages } from '../en';
import { csv } from './csv';
import { terms } from './terms';

const SAVE_AS =
  'En Excel, elija Guardar como, luego "Libro de Excel (.xlsx)" o "CSV UTF-8", y use ese archivo.';
const ISO_DATE = 'Escríbala como año-mes-día, por ejemplo 2021-03-25.';

const accepted: Record<WordColumn, readonly string[]> = {
  breed: BREEDS,
  sex: ['M (macho)', 'H (hembra)'],
  status: Object.values(terms.status),
  category: Object.values(terms.category),
  repro_status: Object.values(terms.reproStatus),
  currency: CURRENCIES,
  sale_currency: CURRENCIES,
  ancestor_only: [terms.yes, terms.no],
  demo: [terms.yes, terms.no],
};
const requiredColumn = { ear_tag: terms.field.earTag, breed: terms.field.breed, sex: terms.field.sex };

export const csvIssues: Messages['csvIssues'] = {
  cell: {
    unknownWord: ({ column }) => `Use ${listed(accepted[column], 'o')}.`,
    ambiguousStatus: () =>
      'Esta palabra es ambigua: puede ser venta, muerte o descarte. Indíquelo arriba, o escriba vendido, muerto o descarte.',
    dateOrderUnknown: () =>
      `La columna no muestra si va primero el día o el mes. Elija el orden arriba. ${ISO_DATE}`,
    againstDateOrder: ({ order }) =>
      `Las fechas de esta columna se leen como ${csv.dateOrder[order].toLowerCase()}, y esta no se puede. ${ISO_DATE}`,
    bredDateNotKept: () => 'Esta fecha no se guarda, porque el animal no figura como Empadrada ni Preñada.',
    onlyIfLeft: ({ statuses }) =>
      `Este dato no se guarda, porque el animal no figura como ${listed(
        statuses.map((status) => terms.status[status]),
        'ni',
      )}.`,
    statusNotKept: ({ shown }) => `Por sus empadres y crías figura como ${terms.reproStatus[shown]}.`,
    sireUndecided: () => 'Los empadres de su madre dejan duda sobre el padre. Elíjalo arriba.',
    shortYear: () => 'Un año de dos cifras debe ser de los últimos 50 años. Escriba las cuatro cifras.',
    unreadableDate: () => `No es una fecha completa. ${ISO_DATE}`,
    unreadableAmount: ({ decimalMark }) =>
      `Use un número de 0 o más con hasta 2 decimales, por ejemplo 1200${decimalMark}50.`,
    mixedDecimalMarks: () =>
      'La columna usa punto y también coma para los decimales, así que este número es ambiguo. Use solo uno.',
    foreignCurrency: ({ currency }) =>
      `La moneda del fundo es ${currency}. Ponga el valor en ${currency} o cambie la moneda en Ajustes.`,
    unreadableNumber: () => 'Use solo un número, por ejemplo 21.4.',
    unitUnknown: () =>
      'El título no dice la unidad. Elíjala arriba, o póngala en el título entre paréntesis.',
    tagIsMark: () => 'Esto significa "sin arete". Póngale al animal un arete propio.',
    tagLikeDate: () => 'Quizá Excel convirtió este arete en una fecha. Revíselo.',
    tagInHerd: () =>
      'Ese arete ya está en uso en el rebaño, con otros datos. Si es el mismo animal, marque Actualizar.',

    tagRepeated: ({ otherRow }) =>
      `Ese arete también está en la fila ${otherRow}. Cada animal necesita el suyo, y una sola fila.`,
    tagAlsoSkipped: ({ skippedRow }) =>
      `La fila ${skippedRow}, que se omite, tiene el mismo arete. Revise que esta sea la fila correcta.`,
    extraCells: ({ cells, columns }) =>
      `La fila tiene ${cells} celdas para ${columns} columnas. Ponga entre comillas la celda que lleva el separador.`,
    parentMissing: () => 'Ningún animal del rebaño ni de esta hoja tiene este arete.',
    parentMayBeRemark: () => 'Puede ser una anotación y no un animal. Indique arriba si es un solo animal.',
    parentSkipped: ({ parentRow }) => `Ese animal está en la fila ${parentRow}, que no se importa.`,
    formulaNotSaved: () => 'Esta fórmula se guardó sin su valor. Abra el libro en Excel y guárdelo otra vez.',
    measureInHerd: ({ date }, { day }) =>
      `El registro del ${day(date)} tiene otra cifra. Para reemplazarla, marque Actualizar.`,
    parentAlike: ({ animals }) => `Puede ser ${listed(animals, 'o')}. Indique arriba si lo es.`,
    mayBeKnown: ({ animal }) => `Puede ser ${animal} u otro animal. Indique arriba cuál.`,
    tagOfAnother: ({ animal }) =>
      `En este rebaño ese es ${animal}, otro animal. Póngale a este un arete propio.`,
    statusUnclear: () =>
      'No es una fecha pasada, y la fila no dice si el animal salió. Ponga una fecha o un estado.',
    dateInHerd: ({ date }, { day }) =>
      `Este vellón figura con fecha ${day(date)}. Corríjala en la pantalla del animal.`,
    parentInBothRoles: () => 'Ningún animal tiene este arete, y el archivo lo usa como padre y como madre.',
    parentInLoop: ({ tags, size }) =>
      `Estos animales serían sus propios ancestros: ${firstNames(tags, size)}. Revise sus padres.`,
    parentTagTwice: ({ parentRow }) =>
      `Este arete se repite en el archivo. Se enlaza con la fila ${parentRow}: revise que sea la correcta.`,
    parentLikeMark: () =>
      'Se lee como "sin dato", aunque un animal tiene este arete. Si es su padre o madre, elíjalo en el formulario.',
    parentIsRecipient: () => 'Es la receptora, y no es pariente de este animal. Indique la madre genética.',
    shornAtBirth: () => 'Es su fecha de nacimiento. Si el archivo es de animales, elija Animales arriba.',
    parentDiffers: ({ parentRow }) =>
      `Se enlaza con el animal del rebaño que tiene este arete, pero su sexo o nacimiento no coincide con la fila ${parentRow}. Revíselo.`,
    measureRepeated: ({ otherRow }) =>
      `La fila ${otherRow} da otra cifra para el mismo animal y la misma fecha.`,
  },
  refusal: {
    tooLarge: ({ megabytes }) =>
      `El archivo pesa más de ${megabytes} MB. Guarde solo la lista de animales, sin fotos.`,
    tooLargeUnpacked: ({ megabytes }) =>
      `El libro ocupa más de ${megabytes} MB al abrirse. Copie la lista de animales a uno nuevo.`,
    tooManyRows: ({ max }) =>
      `El archivo tiene más de ${max} filas. Divídalo e importe primero los animales mayores.`,
    tooManyColumns: ({ max }) => `El archivo tiene más de ${max} columnas. Deje solo las de los animales.`,
    notATable: () =>
      `El archivo tiene una línea o una celda demasiado larga, o demasiadas comillas, para ser una lista de animales. ${SAVE_AS}`,
    lockedWorkbook: () =>
      `Es un libro .xls antiguo, o uno con contraseña. Quite la contraseña si la tiene. ${SAVE_AS}`,
    damagedWorkbook: () => `Es un libro dañado, u otro tipo de archivo comprimido. ${SAVE_AS}`,
    backup: () =>
      'Este archivo es una copia de seguridad, no una hoja de cálculo. Vuelva y elija Copia de seguridad, luego Restaurar copia.',
    notUtf8: () => `El archivo no es texto UTF-8. ${SAVE_AS}`,
    empty: () => 'El archivo está vacío: no tiene filas con animales.',
    notText: () =>
      `No es una hoja de cálculo que se pueda leer. Una foto o un PDF de la lista no se puede importar. ${SAVE_AS}`,
    missingColumns: ({ columns }) =>
      `No se encontró la columna de: ${columns.map((column) => requiredColumn[column]).join(', ')}. Responda abajo.`,
    otherHeadings: ({ row }) =>
      `En la fila ${row} empieza una tabla con otras columnas. Póngala en otra hoja o en otro archivo.`,
    sections: ({ row, label }) =>
      `La fila ${row} dice "${label}" para las que siguen. Escríbalo en una columna de cada fila, y quite esa fila.`,
    brokenQuote: ({ row }) =>
      `La fila ${row} tiene unas comillas (") que no cierran su celda, y las filas siguientes se leerían mal. Quítelas.`,
  },
};
