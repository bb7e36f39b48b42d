import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { tangledHerds, TODAY } from '@test/animals';
import { expectSoundHerd } from '@test/herdChecks';
import { english, importFile } from '@test/importing';

import { createLocale } from '@/i18n/locale';
import { BREEDS, NATURAL_COLORS, STATUSES } from '@/models/enums';
import { Herd } from '@/models/herd';
import { TEMPLATE_COLUMNS } from '@/models/importColumns';

import { totalsOf } from './report';

const spanish = createLocale('es-PE');
const SPANISH_HEADINGS =
  'N° Arete,Nombre,Raza,Sexo,Color,F. Nac.,Situación,Clase,Padre,Madre,Estado reproductivo,Precio';

const details = fc.record({
  name: fc.constantFrom(null, 'Ñusta', 'La "Negra"', 'Sol; Luna, Inti', '=1+1'),
  breed: fc.constantFrom(...BREEDS),
  fiberColor: fc.constantFrom('', ...NATURAL_COLORS),
  status: fc.constantFrom(...STATUSES),
  cents: fc.option(fc.nat(500_000_000)),
  month: fc.integer({ min: 1, max: 12 }),
  day: fc.integer({ min: 1, max: 28 }),
});

const style = fc.record({
  locale: fc.constantFrom(english, spanish),
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  dateOrder: fc.constantFrom('ymd', 'dmy', 'mdy'),
  dateMark: fc.constantFrom('-', '/', '.'),
  numberLocale: fc.constantFrom('en-US', 'de-DE', 'fr-FR'),
  sign: fc.constantFrom('', 'S/ ', 'S/.'),
  noParent: fc.constantFrom('', '0', 'S/A', 'desconocido'),
  above: fc.constantFrom([], [['Fundo Alto, inventario'], []]),
  encoding: fc.constantFrom('utf-8', 'windows-1252'),
  columns: fc.shuffledSubarray([...TEMPLATE_COLUMNS.keys()], { minLength: TEMPLATE_COLUMNS.length }),
});

function write(animals, { locale, delimiter, newline, quotes, above, columns, encoding, ...how }) {
  const { t } = locale;
  const date = (day) =>
    [...how.dateOrder].map((part) => day.split('-')['ymd'.indexOf(part)]).join(how.dateMark);
  const amount = (value) =>
    how.sign + value.toLocaleString(how.numberLocale, { minimumFractionDigits: 2 }).replace(/\s/g, '\u00a0');
  const rows = animals.map((a) => [
    ...[a.earTag, a.name, a.breed.toUpperCase(), t.sex[a.sex], locale.color(a.fiberColor), date(a.birthDate)],
    ...[t.status[a.status], t.category[a.category], a.sireId ?? how.noParent, a.damId ?? how.noParent],
    ...[t.reproStatus[a.reproStatus], a.valueAmount === null ? '' : amount(a.valueAmount)],
  ]);
  const headings = locale === spanish ? SPANISH_HEADINGS.split(',') : TEMPLATE_COLUMNS;
  const table = [headings, ...rows].map((cells) => columns.map((column) => cells[column]));
  const text = Papa.unparse([...above, ...table], { delimiter, newline, quotes });
  return Buffer.from(text, encoding === 'utf-8' ? 'utf8' : 'latin1');
}

test('any valid herd, in any accepted form and row order, imports to the same herd', async () => {
  const herds = fc
    .tuple(tangledHerds(20), fc.array(details, { minLength: 20, maxLength: 20 }))
    .map(([animals, extras]) =>
      animals.map((animal, index) => {
        const { cents, month, day, ...fields } = extras[index];
        // The first two days are over 12, so that the column proves its order.
        const parts = [1980 + 2 * index, month, index < 2 ? 25 : day].map((part) =>
          String(part).padStart(2, '0'),
        );
        return {
          ...animal,
          ...fields,
          birthDate: parts.join('-'),
          category: animal.sex === 'M' ? 'Adult Male' : 'Adult Female',
          reproStatus:
            animal.sex === 'F' && ['Active', 'Culled'].includes(fields.status) ? 'Open' : 'NotApplicable',
          valueAmount: cents === null ? null : cents / 100,
        };
      }),
    )
    .chain((animals) => fc.shuffledSubarray(animals, { minLength: animals.length }));
  await fc.assert(
    fc.asyncProperty(herds, style, async (herd, how) => {
      const file = write(herd, how);
      const { animals, problems, records } = await importFile(file, { encoding: how.encoding });
      expect(problems).toEqual([]);
      for (const { id, sireId, damId, createdAt, updatedAt, ...fields } of herd) {
        expect(animals[id]).toMatchObject({ ...fields, sire: sireId, dam: damId });
      }
      expect((await importFile(file, { encoding: how.encoding, herd: Herd.of(records) })).animals).toEqual(
        {},
      );
    }),
    { numRuns: 300 },
  );
});

test('careless rows are all counted, and never leave a link that the form would refuse', async () => {
  const tag = fc.constantFrom('A', 'a', 'B', 'C', 'D', 'E', 'F', '0', '', 'x y');
  const sex = fc.constantFrom('M', 'H', 'M', 'F', '?');
  const birth = fc.constantFrom('', '', '2019-01-01', '2019-06-01', '2021-01-01', '1/2/20');
  const file = fc.array(fc.tuple(tag, sex, birth, tag, tag), { minLength: 1, maxLength: 10 });
  await fc.assert(
    fc.asyncProperty(file, file, async (...files) => {
      let herd = Herd.empty;
      for (const rows of files) {
        const text = ['raza,arete,sexo,F. Nac.,padre,madre', ...rows.map((cells) => `Suri,${cells}`)].join(
          '\n',
        );
        const { plan, records } = await importFile(text, { herd });
        const skipped = plan.rows.filter((row) => row.problems.some(({ level }) => level === 'error'));
        expect(records.length + skipped.length + totalsOf(plan).unchanged).toBe(rows.length);
        herd = herd.changed(records, []);
        expectSoundHerd(herd.animals, TODAY);
      }
    }),
    { numRuns: 500 },
  );
});

test('arbitrary bytes give a refusal or a sound herd', async () => {
  const pieces = fc.constantFrom(
    '"',
    ',',
    ';',
    '\n',
    '\r',
    '\t',
    'Suri',
    'F',
    'A',
    '1',
    '/',
    '.',
    'é',
    '(',
    ')',
  );
  const noise = fc.oneof(
    fc.uint8Array({ maxLength: 300 }),
    fc.array(pieces, { maxLength: 80, size: 'max' }).map((parts) => parts.join('')),
  );
  const start = fc.constantFrom('', 'ear_tag,breed,sex,value,birth_date,dam_tag\nZ,Suri,F,');
  await fc.assert(
    fc.asyncProperty(start, noise, fc.constantFrom('utf-8', 'windows-1252'), async (head, tail, encoding) => {
      const { refusal, records } = await importFile(Buffer.concat([Buffer.from(head), Buffer.from(tail)]), {
        encoding,
      });
      if (refusal) expect(english.refusal(refusal)).toMatch(/\w/);
      else expectSoundHerd(records, TODAY);
    }),
    { numRuns: 1000 },
  );
});
