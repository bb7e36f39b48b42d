// The oracle here is a simulated dam whose true life is known, or the same book before a change.
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { answering, edit, editing, importText, ordering, planOf } from '@test/bookActions';
import { cria, day, found, mating, newFarm, on, screensOf } from '@test/breedingYear';

import { BEARS_ON_TODAY_DAYS } from '@/models/breeding/calendar';
import { UNKNOWN_SIRE, YES } from '@/models/doubts';

import { setResult } from './matings';
import { deleteRecord } from './records';
import { deleteAnimal } from './removal';
import { saveStillbirth } from './stillbirth';

afterEach(() => vi.useRealTimers());

const RUNS = { numRuns: import.meta.env.MODE === 'long' ? 1000 : 60 };

const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const seasons = fc.array(
  fc.record({
    tries: fc.array(
      fc.record({ sire: fc.constantFrom('A', 'B'), wait: between(15, 30), isChecked: fc.boolean() }),
      { minLength: 1, maxLength: 3 },
    ),
    end: fc.constantFrom('born', 'born', 'born', 'stillborn', 'aborted', 'barren'),
    gestation: between(315, 375),
    isDayKnown: fc.boolean(),
  }),
  { minLength: 1, maxLength: 3 },
);
const rolls = fc.infiniteStream(fc.noBias(fc.nat()));

/** What happened, each fact with the day on which it was complete. Only a season's last mating takes. */
function lifeOf(plan) {
  const facts = [];
  let today = 0;
  for (const [index, { tries, end, gestation, isDayKnown }] of plan.entries()) {
    const first = today;
    for (const [count, { sire, wait, isChecked }] of tries.entries()) {
      today += wait;
      const takes = count === tries.length - 1 && end !== 'barren';
      const check = isChecked && [takes ? 'pregnant' : 'empty', today + 14];
      const result = takes && end === 'aborted' ? ['aborted', today + 100] : check;
      facts.push({ sire, mated: today, result, known: result ? result[1] : today });
    }
    const isBirth = end === 'born' || end === 'stillborn';
    today = isBirth ? today + gestation : first + 365;
    const date = day(today).slice(0, isDayKnown ? 10 : 7);
    if (isBirth)
      facts.push({ tag: end === 'born' && `C-${index}`, sire: tries.at(-1).sire, date, known: today });
  }
  return facts;
}

/** She knows the true sire when she sees him offered, and otherwise says that he is unknown. */
function honestly(book, facts) {
  return ({ asks, issue, candidates }) => {
    if (asks !== 'forSire') return YES;
    const { sire } = facts.find(({ tag }) => tag === issue.cria);
    return candidates.some(({ sireId }) => sireId === sire) ? sire : UNKNOWN_SIRE;
  };
}

async function importCria(book, { tag, date, sire }) {
  const file = `arete,raza,sexo,nacimiento,madre\n${tag},Huacaya,H,${date},D`;
  const { questions } = await planOf(book, file);
  const answers = questions.filter(({ choices }) => choices.includes(sire)).map(({ id }) => [id, sire]);
  return importText(book, file, Object.fromEntries(answers));
}

/** Enters one fact on that day, in the way that the roll picks. */
async function enter(book, fact, facts, today, roll) {
  const run = async (action) =>
    expect((await answering(book, action, honestly(book, facts))).kind).toBe('done');
  const { sire, mated, result, tag, date } = fact;
  on(today);
  if (date && !tag) return run(saveStillbirth(`lost ${date}`, 'D', date));
  if (date) return roll % 2 ? run(cria(tag, date)) : importCria(book, fact);

  // The same mating may have reached the book before, as a status in her form or in a file.
  if (roll % 5 === 0) await run(editing(book, 'D', { reproStatus: 'Bred', bredDate: day(mated) }));
  if (roll % 5 === 1)
    await importText(book, `arete,estado reproductivo,fecha de empadre\nD,Empadrada,${day(mated)}`, {
      update: YES,
    });
  if (!result || roll % 2) return run(mating(sire, mated, result && found(...result)));
  await run(mating(sire, mated));
  on(result[1]);
  await run(setResult({ damId: 'D', id: `${sire}${mated}` }, result[0]));
}

async function bookOf(facts, today, stream) {
  const book = await newFarm();
  const shuffled = facts.map((fact) => [stream?.next().value ?? 0, fact]).sort(([a], [b]) => a - b);
  for (const [, fact] of shuffled) await enter(book, fact, facts, today, stream?.next().value ?? 3);
  on(today);
  return book;
}

/** The facts so far on some day of a life. */
const lives = fc.tuple(seasons, between(1, 12), between(0, 450)).map(([plan, count, later]) => {
  const facts = lifeOf(plan).slice(0, count);
  return { facts, today: facts.at(-1).known + (later % 2 ? later : later % 15) };
});

test('the same facts in any order, by form, list or import, give the same screens', async () => {
  await fc.assert(
    fc.asyncProperty(lives, rolls, async ({ facts, today }, stream) => {
      const inOrder = await screensOf(await bookOf(facts, today));
      expect(await screensOf(await bookOf(facts, today, stream))).toEqual(inOrder);
    }),
    RUNS,
  );
});

test('a record added and deleted changes nothing, and neither does Sold and back', async () => {
  const keeping = ({ asks, presentSireId }) => (asks === 'forSire' ? (presentSireId ?? UNKNOWN_SIRE) : YES);
  const slips = fc.tuple(between(0, 500), fc.constantFrom('unchecked', 'pregnant', 'empty', 'aborted'));
  const statuses = fc.constantFrom(null, 'Bred', 'Pregnant', 'Lactating', 'Open');
  await fc.assert(
    fc.asyncProperty(
      lives,
      rolls,
      slips,
      statuses,
      async ({ facts, today }, stream, [ago, result], reproStatus) => {
        const book = await bookOf(facts, today, stream);
        await edit(book, 'D', { reproStatus });
        const before = await screensOf(book);
        const slipsAndMends = [
          [
            mating('B', today - ago, { id: 'slip', ...found(result, today) }),
            deleteRecord('matings', 'slip'),
          ],
          [cria('SLIP', day(today - ago)), deleteAnimal('SLIP')],
          [ordering(['D'], 'sell'), editing(book, 'D', { status: 'Active' })],
        ];
        for (const actions of slipsAndMends) {
          for (const action of actions) await answering(book, action, keeping);
          expect(await screensOf(book)).toEqual(before);
        }
      },
    ),
    RUNS,
  );
});

test('the recent matings, which are all that the lists read, say what her whole history says', async () => {
  const results = fc.constantFrom('unchecked', 'pregnant', 'empty', 'aborted');
  const events = fc.array(fc.tuple(between(0, 1500), between(0, 3), results), {
    minLength: 6,
    maxLength: 16,
  });
  await fc.assert(
    fc.asyncProperty(events, async (entries) => {
      const book = await newFarm();
      for (const [index, [first, kind, result]] of entries.entries()) {
        on(kind === 1 ? first : 1600);
        const fields = { lastDate: kind === 2 ? day(first + 90) : null, ...found(result, first + 30) };
        const actions = [cria(`C-${index}`, day(first)), editing(book, 'D', { reproStatus: 'Pregnant' })];
        await answering(book, actions[kind] ?? mating('A', first, fields), ({ candidates }) =>
          candidates ? 'A' : YES,
        );
        if (index === 3) await book.loadMatingsSince(day(1600 - BEARS_ON_TODAY_DAYS));
      }
      on(1600);
      const { status, bredDate, list } = await screensOf(book);
      expect(await screensOf(book, book.state.recentMatings.byAnimal)).toMatchObject({
        status,
        bredDate,
        list,
      });
    }),
    RUNS,
  );
});

test('with entries made late and checks left out, each cria ends with its true sire and the dam is always listed', async () => {
  await fc.assert(
    fc.asyncProperty(seasons, rolls, async (plan, stream) => {
      const facts = lifeOf(plan);
      const book = await newFarm();
      const delay = () => [0, 0, 10, 60, 400][stream.next().value % 5];
      const diary = facts.map((fact) => [fact.known + delay(), fact]).sort(([a], [b]) => a - b);
      for (const [today, fact] of diary) {
        await enter(book, fact, facts, today, stream.next().value);
        for (const later of [0, 13, 300, 430]) {
          on(today + later);
          expect((await screensOf(book)).list).not.toBe('');
        }
      }
      const born = facts.filter(({ tag }) => tag);
      expect(born.map(({ tag }) => book.state.herd.withTag(tag).sireId)).toEqual(
        born.map(({ sire }) => sire),
      );
    }),
    RUNS,
  );
});
