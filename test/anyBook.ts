import fc from 'fast-check';

import { CATEGORIES, STATUSES } from '@/models/enums';
import { DEFAULT_SETTINGS } from '@/models/settings';

import { tangledHerds } from './animals';
import { aFiberRecord, aMating } from './bookActions';

const text = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 12 }),
  fc.constantFrom('"\\', '\ud800', '\0', '=1+1', "'; DROP"),
);
const orNull = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const day = fc.constantFrom('2020-02-29', '2024-11-15', '2041-01-01');
const figure = orNull(fc.double({ min: 0.001, max: 100, noNaN: true }));

const fields = fc.record({
  name: orNull(text),
  notes: orNull(text),
  fiberColor: text,
  birthDate: orNull(fc.constantFrom('2016', '2016-03', '2040-03-25')),
  birthWeightKg: figure,
  status: fc.constantFrom(...STATUSES),
  leftDate: orNull(day),
  formerTags: orNull(fc.constantFrom('V-1', 'V-1 Ñ-2')),
  flock: orNull(text),
  arrivalDate: orNull(day),
  buyer: orNull(text),
  salePrice: figure,
  saleCurrency: orNull(fc.constant('BOB')),
  cause: orNull(text),
  category: fc.constantFrom(...CATEGORIES),
  valueAmount: figure,
  isAncestorOnly: fc.boolean(),
});

/** A change that fills a book with records of every kind. They fit the schemas, but not always the forms' rules. */
export const anyBook = fc
  .tuple(
    tangledHerds(12),
    fc.infiniteStream(fields),
    fc.array(fc.tuple(fc.nat(), day, figure), { size: 'medium', maxLength: 30 }),
    orNull(text),
  )
  .map(([herd, extras, events, farmName]) => {
    const animals = herd.map((animal) => ({ ...animal, ...extras.next().value }));
    const idAt = (roll) => animals[roll % animals.length].id;
    const each = (create) => ({
      save: events.map(([roll, date, value], i) => create(`r-${i}`, roll, date, value)),
    });
    return {
      animals: { save: animals },
      conditionEntries: each((id, roll, date) => ({
        id,
        animalId: idAt(roll),
        date,
        score: 1 + (roll % 5),
        isDemo: false,
      })),
      fiberRecords: each((id, roll, shearDate, micron) =>
        aFiberRecord(id, idAt(roll), { shearDate, micron, isDemo: false }),
      ),
      matings: each((id, roll, date) => aMating(id, idAt(roll), idAt(roll + 1), { date })),
      treatments: each((id, roll, date) => ({
        id,
        animalId: idAt(roll),
        date,
        product: farmName ?? 'Ivermectina',
        note: farmName,
        isDemo: false,
      })),
      plannedSires: {
        save: [
          { id: idAt(0), damId: idAt(0), sireId: idAt(1), inbreeding: 1 / 3, isFixed: true, isDemo: false },
        ],
      },
      settings: { ...DEFAULT_SETTINGS, farmName, fleeceUnit: 'lb', fiberColors: [farmName ?? ''] },
    };
  });
