import type { issues as english } from '../en/issues';
import { firstNames } from '../phrases';

const SIRE_DOUBTS = {
  severalSires: 'Con esta fecha de nacimiento coincide más de un empadre. La preñez dura unos 342 días.',
  noMatingFits: 'Ningún empadre coincide bien con este parto. La preñez dura unos 342 días: revise la fecha.',
  onlyYear: 'Con solo el año de nacimiento, los empadres de la madre no lo aclaran.',
  otherSire: 'Los empadres de la madre no señalan al padre que tiene ahora.',
  matingFits: 'Este empadre coincide con el nacimiento de esa cría, que aún no tiene padre.',
};

export const issues: typeof english = {
  required: () => 'Este dato es obligatorio.',
  tooLong: ({ max }) => `Use como máximo ${max} caracteres.`,
  tagCharacters: () => 'Use solo letras, números y "-", sin espacios.',
  tagOnlyHyphens: () => 'Use al menos una letra o un número.',
  tagUsed: () => 'Ese arete ya está en uso',
  nameUsed: ({ animal }) => `${animal} ya está registrado. Si este es otro animal, póngale un arete.`,
  tagUnknown: () => 'Ningún animal del rebaño tiene este arete.',
  tagAmbiguous: () => 'Ningún arete es justo así. Escríbalo completo o toque el animal.',
  notADate: () => 'Esa fecha no existe. Revise el día, el mes y el año.',
  futureDate: () => 'La fecha no puede ser futura.',
  beforeArrival: ({ arrivalDate }, { day }) =>
    `La fecha no puede ser anterior a su llegada (${day(arrivalDate)}).`,
  dateTaken: () => 'Este animal ya tiene un registro en esa fecha. Ábralo para cambiarlo.',
  beforeBirth: ({ birthDate }, { day }) =>
    `La fecha no puede ser anterior al nacimiento (${day(birthDate)}).`,
  bornAfterRecords: ({ earliest }, { day }) =>
    `El nacimiento no puede ser posterior a su registro del ${day(earliest)}.`,
  onlyForSex: ({ sex }) =>
    `Esto es solo para ${sex === 'M' ? 'machos' : 'hembras'}. Cambie este dato o el sexo.`,
  badAmount: () => 'Use un número de 0 a 999999999, con hasta 2 decimales y sin separador de miles.',
  badScore: () => 'Elija un puntaje de 1 a 5.',
  outOfRange: ({ min, max, decimals }, { number }) =>
    `Use un número de ${number(min)} a ${number(max)}, con hasta ${decimals} decimales.`,
  noMeasure: () => 'Anote al menos una medida.',
  replacesWeight: ({ weight, unit }, show) =>
    `Ya tiene un vellón de ${show.weight(weight, unit)} en esta fecha. ¿Lo reemplaza por lo que escribió?`,
  replacesMeasures: () => 'Su registro de esta fecha tiene otras cifras. ¿Las reemplaza por lo que escribió?',
  shornNearby: ({ weight, unit, date }, show) =>
    `Ya dio ${show.weight(weight, unit)} el ${show.day(date)}. Revise el arete y la fecha.`,
  afterLeaving: ({ date }, { day }) =>
    `Este animal ${date ? `salió del rebaño el ${day(date)}` : 'ya salió del rebaño'}. Revise el arete y la fecha.`,
  leftBeforeRecords: ({ latest }, { day }) =>
    `Este animal tiene un registro del ${day(latest)}, después de su salida. Revise el animal y la fecha.`,
  weightOfNothing: () => 'El vellón pesa 0. Revise el peso.',
  newDay: ({ today, chosen }, { day }) =>
    `Empezó un nuevo día y la fecha sigue en ${day(chosen)}. ¿La cambia a hoy, ${day(today)}?`,
  bornAfterDeath: ({ child, parent, date }, { day }) =>
    `${parent} murió el ${day(date)}, muy pronto para que ${child} sea su cría. Revise los animales y las fechas.`,
  ancestorTooYoung: ({ ancestor, descendant }) =>
    `${ancestor} nació muy tarde para ser ancestro de ${descendant}. Revise los animales y las fechas.`,
  matingRepeated: () => 'Ya hay un empadre registrado con este padrillo en esta fecha.',
  afterResult: ({ resultDate }, { day }) =>
    `El empadre no puede ser posterior a su resultado (${day(resultDate)}).`,
  againstBirth: ({ resultDate }, { day }) =>
    `El empadre debe ser unos 342 días antes de su parto (${day(resultDate)}).`,
  badLastDay: () => 'El último día no puede ser antes del empadre ni más de un año después.',
  tooYoungToMate: () => 'No pudo empadrarse con menos de 10 meses. Revise el animal y las fechas.',
  matedTooYoung: ({ date }, { day }) => `Habría tenido menos de 10 meses en su empadre del ${day(date)}.`,
  sireInDoubt: ({ doubt }) => SIRE_DOUBTS[doubt],
  pregnantSinceBirth: ({ date }, { day }) =>
    `La madre se anotó como Preñada el ${day(date)}, después de este parto. ¿Está preñada otra vez?`,
  earlyStillbirth: ({ date }, { day }) =>
    `Se empadró el ${day(date)}, hace muy poco para un parto. ¿Perdió la cría de ese empadre?`,
  stillbirthTooClose: ({ date }, { day }) =>
    `Esta madre también tuvo una cría que nació muerta (${day(date)}). Revise la madre y las fechas.`,
  bornAfterNextMating: ({ date }, { day }) =>
    `La madre se empadró el ${day(date)}, muy poco antes de este parto, y la preñez dura unos 342 días. Revise la fecha.`,
  badLimit: () => 'El máximo de cada padrillo debe ser un número entero.',
  sireAgainstMatings: () => 'Según los empadres de la madre, con esta fecha el padre sería otro.',
  parentGone: () => 'Este animal ya no está en el rebaño.',
  parentSex: ({ role, parent }) =>
    role === 'sire'
      ? `El padre debe ser macho, y ${parent} es hembra.`
      : `La madre debe ser hembra, y ${parent} es macho.`,
  parentTooYoung: ({ parent }) => `${parent} debe haber nacido al menos 12 meses antes que su cría.`,
  parentLoop: () => 'Un animal no puede ser su propio ancestro.',
  sexAgainstOffspring: ({ role, offspring }) =>
    `No se puede cambiar el sexo: es ${role === 'sire' ? 'padre' : 'madre'} de ${firstNames(offspring)}.`,
  birthAgainstOffspring: ({ offspring }) =>
    `Debe haber nacido al menos 12 meses antes que sus crías: ${firstNames(offspring)}.`,
  sexAgainstRecords: () => 'No se puede cambiar el sexo: tiene empadres o crías registrados.',
  colorListed: ({ color }, show) => `Ese color ya está en la lista, como ${show.color(color)}.`,
  parentUnderAge: ({ parent }) => `${parent} aún no cumple 12 meses. Revise que sea el animal correcto.`,
  birthsTooClose: ({ sibling }) =>
    `Esta madre también tuvo a ${sibling} con menos de 10 meses de diferencia. Revise la madre y las fechas.`,
};
