import { CHECK_AFTER_DAYS, daysOfMating, SEASON_GAP_DAYS } from '@/models/breeding/calendar';
import { damHistory, editsOf, matingAsShown, type DamHistory } from '@/models/breeding/damHistory';
import { spansOf, type Span } from '@/models/breeding/spans';
import { noteOf } from '@/models/breeding/statusEntry';
import { isMatedThisSeason } from '@/models/breeding/workPlaces';
import { categoryOn, isYoung } from '@/models/category';
import { dayNumber, daysBetween } from '@/models/dates';
import type { Herd } from '@/models/herd';
import { isAtWarningLevel } from '@/models/pedigree/risk';
import type { Animal, CalendarDay, Mating } from '@/models/types';

import { idsOf, type Judge } from './verdict';
import type { ActionContext } from '../action';
import { enterMatings } from '../matings';

async function historiesOf(
  dams: readonly Animal[],
  { herd, read }: ActionContext,
): Promise<(dam: Animal, day: CalendarDay) => DamHistory> {
  const matings = await read('matings', idsOf(dams));
  return (dam, day) =>
    damHistory(dam, matings.get(dam.id) ?? [], herd.offspringOf(dam.id), { herd, today: day });
}

function closeKinOf(sires: readonly Animal[], dams: readonly Animal[], { pedigree }: Herd): Set<Animal> {
  return new Set(
    sires.flatMap(({ id }) => {
      const { sixGenerations } = pedigree.figuresWith(id, idsOf(dams));
      return dams.filter((_, index) => isAtWarningLevel(sixGenerations[index]));
    }),
  );
}

/** Each sire gets a mating of his own, which makes him a candidate at the birth. */
export const judgeMating: Judge = async ({ sireIds, date, lastDate }, dams, context) => {
  const { herd, today, createId } = context;
  const historyOn = await historiesOf(dams, context);
  const sires = sireIds.flatMap((id) => herd.get(id) ?? []);
  const kin = closeKinOf(sires, dams, herd);
  const [first, last] = [date, lastDate ?? date].map(dayNumber);

  return (dam) => {
    const then = historyOn(dam, date);
    const begun = then.records.filter((each) => each.date === date && sireIds.includes(each.sireId));
    const newSires = sireIds.filter((id) => !begun.some(({ sireId }) => sireId === id));
    const resized = begun
      .filter((each) => each.lastDate !== lastDate)
      .map((each) => ({ ...each, lastDate, notedDate: null }));
    const entering = (matings: Mating[]) => enterMatings(historyOn(dam, today), matings, context);
    if (newSires.length === 0)
      return resized.length === 0
        ? 'recorded'
        : { doubts: { otherLastDay: true }, effect: () => entering(resized) };
    const overlaps = (mating: Mating) =>
      daysOfMating(mating).first <= last && daysOfMating(mating).last >= first;
    const unchecked = {
      damId: dam.id,
      date,
      lastDate,
      notedDate: null,
      result: 'unchecked',
      resultDate: null,
      isDemo: false,
    } as const;
    return {
      doubts: {
        otherLastDay: resized.length > 0,
        closeKin: kin.has(dam),
        otherBreed: sires.some(({ breed }) => breed !== dam.breed),
        young: isYoung(categoryOn(dam, date)),
        // One that is carrying from last season is with him for after the birth.
        pregnant: then.reproStatus === 'Pregnant' && then.bredDate !== null && isMatedThisSeason(then),
        withSire: then.records.some(
          (each) => each.lastDate && newSires.includes(each.sireId) && overlaps(each),
        ),
      },
      effect: () =>
        entering([...resized, ...newSires.map((sireId) => ({ ...unchecked, id: createId(), sireId }))]),
    };
  };
};

/** Her latest mating, if it is this season's and a check has ended it, which may have been wrong. */
function lastFoundEmpty({ matings, today }: DamHistory): Span | undefined {
  const span = spansOf(matings).pop();
  return span?.mating.result === 'empty' && dayNumber(today) - span.last < SEASON_GAP_DAYS ? span : undefined;
}

/** The result is that of the mating which she was awaited by on the day of the check. */
export const judgeCheck: Judge = async ({ action, date }, dams, context) => {
  const result = action === 'pregnant' ? 'pregnant' : 'empty';
  const historyOn = await historiesOf(dams, context);

  return (dam) => {
    const then = historyOn(dam, date);
    const open = then.awaited.pop();
    const span = open ?? (result === 'pregnant' ? lastFoundEmpty(then) : undefined);
    const history = historyOn(dam, context.today);
    const saving = (mating: () => Mating) => () => ({ matings: editsOf(history, [mating()]) });
    if (!span && result === 'empty') return 'notMated';
    if (!span)
      return {
        doubts: { noMatingOnRecord: true, young: isYoung(categoryOn(dam, date)) },
        effect: saving(() => noteOf(context.createId(), dam.id, result, date)),
      };
    const mating = matingAsShown(history, span.mating.id)!;
    if ((mating.resultDate ?? '') > date) return 'laterResult';
    if (mating.result === result && (result === 'pregnant' || mating.resultDate === date)) return 'recorded';
    return {
      doubts: {
        foundEmpty: !open,
        tooEarly: mating.date !== null && daysBetween(mating.date, date) < CHECK_AFTER_DAYS,
      },
      effect: saving(() => ({ ...mating, result, resultDate: date })),
    };
  };
};
