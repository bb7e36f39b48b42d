import { isOnFarm } from '@/models/animalRules';
import { canLeadTo, daysOfMating } from '@/models/breeding/calendar';
import type { DamHistory } from '@/models/breeding/damHistory';
import { fatesOf, type FatedMating } from '@/models/breeding/fates';
import { categoryOn } from '@/models/category';
import type { Currency } from '@/models/enums';
import { groupBy } from '@/models/groups';
import { daysOfPeriod, isWithin, type Period } from '@/models/period';
import type { Steps } from '@/models/steps';
import type { Animal, CalendarDay } from '@/models/types';
import { roundTo } from '@/models/units';

import type { HerdCount } from './count';
import { historyOf, type BreedingBook } from '../damHistories';

/** These animals, out of that many. */
export interface Rate {
  animals: Animal[];
  of: number;
}

export interface Rates {
  births: Rate;
  criaDeaths: Rate;
  deaths: Rate;
  offtake: Rate;
  /** Of the crias' deaths, the commonest first. */
  causes: [cause: string | null, animals: Animal[]][];
  sales: { currency: Currency; animals: Animal[]; amount: number }[];
  soldWithNoPrice: Animal[];
}

export function ratesOf({ rows, total, meanMonthEnd }: HerdCount, today: CalendarDay): Rates {
  const diedYoung = total.born.filter(
    (cria) => cria.status === 'Dead' && cria.leftDate! <= today && categoryOn(cria, today) === 'Cria',
  );
  const gone = [...total.Sold, ...total.Culled];
  const priced = groupBy(
    gone.filter(({ salePrice }) => salePrice !== null),
    ({ saleCurrency, valueCurrency }) => saleCurrency ?? valueCurrency,
  );
  return {
    births: { animals: total.born, of: rows['Adult Female'].opening.length },
    criaDeaths: { animals: diedYoung, of: total.born.length },
    deaths: { animals: total.Dead, of: meanMonthEnd },
    offtake: { animals: gone, of: meanMonthEnd },
    causes: [...groupBy(diedYoung, ({ cause }) => cause)].sort(([, a], [, b]) => b.length - a.length),
    sales: [...priced].map(([currency, animals]) => ({
      currency,
      animals,
      amount: roundTo(
        animals.reduce((sum, { salePrice }) => sum + salePrice!, 0),
        2,
      ),
    })),
    soldWithNoPrice: total.Sold.filter(({ salePrice }) => salePrice === null),
  };
}

export interface Conceptions extends Rate {
  /** Dams whose mating has no result yet. */
  pending: number;
}

/** A pregnancy that was later lost had taken too, and so had a mating that a birth fits, whoever is named as sire. */
function hasTaken({ mating, fate }: FatedMating, { births }: DamHistory): boolean {
  if (mating.result === 'pregnant' || ['born', 'stillborn', 'aborted'].includes(fate)) return true;
  return fate === 'closed' && births.some((birth) => canLeadTo(daysOfMating(mating), birth));
}

/** Of the dams with a mating that began in the period. The book must hold all matings. */
export function* conceptionsIn(book: BreedingBook, period: Period): Steps<Conceptions> {
  const days = daysOfPeriod(period, book.today);
  const conceptions: Conceptions = { animals: [], of: 0, pending: 0 };
  const { members } = book.herd.counted;
  for (let index = 0; index < members.length; index++) {
    const { animal: dam } = members[index];
    const named = dam.sex === 'F' ? book.matings.get(dam.id) : undefined;
    if (!named) continue;
    yield index / members.length;
    if (!named.some(({ date }) => isWithin(date, days))) continue;
    const history = historyOf(dam, book);
    const own = fatesOf(history).filter(
      ({ mating }) => isWithin(mating.date, days) && (dam.isDemo || !mating.isDemo),
    );
    if (own.length === 0) continue;
    conceptions.of++;
    if (own.some((fated) => hasTaken(fated, history))) conceptions.animals.push(dam);
    else if (isOnFarm(dam) && own.some(({ fate }) => fate === 'unchecked')) conceptions.pending++;
  }
  return conceptions;
}
