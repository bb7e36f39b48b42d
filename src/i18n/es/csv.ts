import { counted, firstNames } from '@/i18n/phrases';

import type { Messages } from '../en';

const inRows = counted('fila', 'filas');

export const csv: Messages['csv'] = {
  row: (row) => `Fila ${row}`,
  emptyCell: 'vacío',
  leftEmpty: 'Esta celda no se usa.',
  leftUnlinked: 'Queda sin enlazar.',
  level: {
    ok: 'Correcta',
    updated: 'Se actualiza',
    unchanged: 'Ya está en el rebaño',
    unticked: 'Sin marcar',
    warning: 'Aviso',
    error: 'Con error',
  },
  errorListHeadings: ['Fila', 'Tipo', 'Arete', 'Columna', 'Dato', 'Mensaje'],
  templateFile: 'plantilla-alpacas',
  errorListFile: 'errores-importacion',
  title: 'Importar CSV',
  intro:
    'Traiga sus animales, o los resultados de fibra del laboratorio, desde un libro de Excel o un archivo CSV. Verá cada fila antes de guardar.',
  pickFile: 'Elegir archivo',
  downloadTemplate: 'Descargar plantilla',
  help: '¿Qué puede llevar el archivo?',
  helpText:
    'Una fila por animal o vellón, con estos títulos en cualquier orden. Un animal nuevo necesita arete y sexo; en Padre y Madre va el arete. El nacimiento puede ser solo un año. La aplicación le preguntará por lo demás.',
  alsoCalled: (headings) => `O: ${headings}`,
  noFile: 'No se eligió ningún archivo',
  unreadable: 'No se puede leer el archivo',
  likelyWindows:
    'Este archivo no es UTF-8, algo común en Excel. Léalo como texto de Excel y revise las eñes y las tildes.',
  readAsWindows: 'Leer como texto de Excel (Windows)',
  step: { reading: 'Leyendo el archivo…', checking: 'Revisando las filas…', saving: 'Guardando…' },
  kind: { animals: 'Animales', fiber: 'Resultados de fibra' },
  question: {
    column: ({ heading, text }) => `¿Qué hay en la columna "${heading}"? Por ejemplo: ${text}`,
    word: ({ heading, text, rows }) => `¿Qué significa "${text}" en ${heading}? (${inRows(rows)})`,
    sameAnimal: ({ text, other }) => `¿${text} es el mismo animal que ${other}?`,
    sheet: () => 'Hoja',
    importKind: () => 'Contiene',
    tagColumn: () => '¿En qué columna están los aretes?',
    sex: ({ rows }) => `El archivo no dice el sexo. ¿Qué son? (${inRows(rows)})`,
    parent: ({ heading, text, other, rows }) =>
      `${other ? `¿Quién es "${text}" en ${heading}?` : `¿"${text}" en ${heading} es un solo animal?`} (${inRows(rows)})`,
    criaSire: ({ text }) => `¿Quién es el padre de ${text}? Los empadres de su madre dejan duda.`,
    breed: ({ rows }) => `¿De qué raza son, donde el archivo no lo dice? (${inRows(rows)})`,
    dateOrder: ({ heading, text, rows }) => `¿Cómo se lee ${text} en ${heading}? (${inRows(rows)})`,
    swappedDates: ({ heading, text, rows }) =>
      `Quizá Excel invirtió el día y el mes en algunas fechas de ${heading}. Tiene ${text} (año-mes-día). ¿Es correcto? (${inRows(rows)})`,
    shearDate: ({ rows }) => `¿Cuándo fue la esquila? (${inRows(rows)})`,
    unit: ({ heading, rows }) => `¿En qué unidad está "${heading}"? (${inRows(rows)})`,
  },
  dateOrder: { dmy: 'Día, mes, año', mdy: 'Mes, día, año', ymd: 'Año, mes, día' },
  swappedDates: { right: 'Sí, es correcto', swapped: 'No, inviértalos' },
  sameAnimal: { same: 'Sí, es el mismo', other: 'No, es otro' },
  parent: { ancestor: 'Sí, un animal', another: 'Otro ancestro', unknown: 'No se sabe cuál' },
  readAs: (what, reading) => `${what}: ${reading}`,
  column: (heading) => `Columna "${heading}"`,
  datesUnder: (heading) => `Fechas de ${heading}`,
  columns: (count) => `Cambiar el uso de una columna (${count})`,
  lastTime: (answer) => `La última vez: ${answer}`,
  useLast: (count) => `Responder como la última vez (${count})`,
  open: counted('pregunta sin responder', 'preguntas sin responder'),
  skipQuestion: 'No responder',
  skipAll: (count) => `No responder las ${count}`,
  leftOpen: (count) => `Sin responder: ${count}. Lo que depende de eso no se importa.`,
  backToRows: 'Volver a las filas',
  newAncestor: 'ancestro nuevo',
  ancestors: (names) => `Además, ${counted('ancestro', 'ancestros')(names.length)}: ${firstNames(names)}`,
  passedOver: (rows) => `Filas de títulos o totales, que no se usan: ${firstNames(rows.map(String))}`,
  completes: (day) => `Completa el vellón del ${day}`,
  newRecords: (count) => `Guardarlos como registros nuevos (${count})`,
  newRecordsHint: 'Si no, cada uno completa el vellón de otra fecha que su animal tiene a menos de 90 días.',
  tickRow: 'Importar esta fila',
  tickAll: (count) => `Marcar las ${count}`,
  heldBack: (count) =>
    `${counted('fila queda retenida', 'filas quedan retenidas')(count)} para no deshacer algo más reciente. Marque las que estén bien.`,
  hold: {
    changedSince: 'Este animal se cambió, en este teléfono o en otro, después de hacer el archivo.',
    returns: 'Haría volver a un animal que ya salió.',
    deleted: 'Usted lo eliminó después de hacer el archivo.',
    altersMating: 'Cerraría o cambiaría un empadre registrado.',
    demo: 'Es un animal de ejemplo.',
  },
  only: { problems: 'Solo problemas', updates: 'Solo cambios', held: 'Solo retenidas' },
  sireByMatings: 'El padre sale del empadre de su madre.',
  leaveOut: 'No usar',
  addToNotes: 'Agregar a observaciones',
  keepParents: (count) => `Guardar como ancestros a los padres que faltan (${count})`,
  keepParentsHint: 'Contarán en la genealogía y la consanguinidad, pero no en su rebaño.',
  update: {
    animals: (count) => `Actualizar animales que ya están en el rebaño (${count})`,
    fiber: (count) => `Actualizar cifras ya registradas (${count})`,
  },
  updateHint: 'Una celda vacía no borra nada.',
  restoresLinks: (count) =>
    `Así puede reponer ${counted('padre o madre que falta', 'padres o madres que faltan')(count)} en el rebaño.`,
  totals: (added, skipped, updated = 0) =>
    `${added} por agregar, ${updated > 0 ? `${updated} por actualizar, ` : ''}${skipped} por omitir`,
  summary: (added, skipped, updated = 0) =>
    [
      counted('agregado', 'agregados')(added),
      ...(updated > 0 ? [counted('actualizado', 'actualizados')(updated)] : []),
      counted('omitido', 'omitidos')(skipped),
    ].join(', '),
  bySex: (females, males) => `${counted('hembra', 'hembras')(females)}, ${counted('macho', 'machos')(males)}`,
  unchanged: counted('ya está en el rebaño', 'ya están en el rebaño'),
  withWarnings: counted('fila con aviso', 'filas con aviso'),
  ignoredColumns: (headings) => `Columnas que no se usan: ${firstNames(headings)}`,
  fixFirst: (row, role, count) =>
    `Corrija primero la fila ${row}, o ${counted('animal quedará', 'animales quedarán')(count)} sin ${role === 'sire' ? 'padre' : 'madre'}.`,
  lostLinks: (count) =>
    `${counted('padre o madre quedará', 'padres o madres quedarán')(count)} sin enlazar, y la consanguinidad puede salir muy baja.`,
  importValid: 'Importar filas válidas',
  nextSheet: (name) => `Seguir con la hoja "${name}"`,
  downloadErrors: 'Descargar lista de errores',
};
