// Ear tags get lost, changed, given out again and stripped of their zeros, so a tag alone can miss or mistake an animal.

import { shownAt } from '@/documents/table/sheet';
import { animalLabel, checkEarTag, tagKey } from '@/models/earTag';
import { listedTags } from '@/models/formerTags';
import { groupBy } from '@/models/groups';
import type { HerdEntry } from '@/models/herd';
import { memoize } from '@/models/memoize';
import { searchKey } from '@/models/text';
import type { Animal, BirthDate } from '@/models/types';
import { partsOf } from '@/selectors/search';

import type { FieldValues } from './readFields';
import { isNoParentMark } from '../cells/words';
import { addError, type ImportRow, type Reading } from '../importRow';

/** What a row says about its animal, as far as that tells one from another. */
interface Traits {
  sex: unknown;
  birth: BirthDate | null | undefined;
  dam: Animal | undefined;
  namesDam: boolean;
  formerTags: string[];
}

const agree = (a: BirthDate, b: BirthDate) => a.startsWith(b) || b.startsWith(a);
const spelling = (tag: string) => partsOf(tag).join('-');
const isById = ({ stored, exported }: ImportRow) =>
  exported !== undefined && stored?.id === exported.animalId;

/** An export names its animals more surely than by their tags. */
const isWorn = ({ stored, earTag, exported }: ImportRow) =>
  stored && !exported && (stored.earTag === earTag || tagKey(stored.earTag) === tagKey(earTag));

function differs(animal: Animal, { sex, birth, dam, namesDam }: Traits): boolean {
  return Boolean(
    (sex && sex !== animal.sex) ||
    (birth && animal.birthDate && !agree(birth, animal.birthDate)) ||
    (namesDam && animal.damId && dam?.id !== animal.damId),
  );
}

function traitReader(
  { sheet, header: { positions }, rows, context: { herd } }: Reading,
  fields: FieldValues,
): (index: number) => Traits {
  const [damTags, formerTags] = [positions.dam_tag, positions.former_tags].map((position) =>
    position === undefined ? [] : shownAt(sheet, position),
  );
  const exportedAs = new Map(rows.filter(isById).map(({ earTag, stored }) => [earTag, stored]));
  return (index) => {
    const damTag = damTags[index] ?? '';
    return {
      sex: fields.sex?.[index],
      birth: fields.birthDate?.[index] as Traits['birth'],
      dam: exportedAs.get(damTag) ?? herd.knownAs(damTag),
      namesDam: damTag !== '' && !isNoParentMark(damTag),
      formerTags: listedTags(formerTags[index] ?? ''),
    };
  };
}

/** Settles which animal of the herd each row is about. A former tag is enough if all else agrees; any other likeness is asked about. */
export function identifyRows(reading: Reading, fields: FieldValues): void {
  const { rows, questions } = reading;
  const { herd } = reading.context;
  if (herd.animals.length === 0 || rows.every(isWorn)) return;
  const traitsAt = traitReader(reading, fields);
  const inFile = new Set(rows.map(({ stored }) => stored));
  const isFree = (animal: Animal | undefined) => animal !== undefined && !inFile.has(animal);
  const taken = new Map(rows.filter((row) => isById(row) || isWorn(row)).map((row) => [row.stored, row]));
  // In two stages, since spelling out every tag of a large herd takes longer than importing a few rows.
  const byEnding = memoize<void, Map<string, HerdEntry[]>>(() =>
    groupBy(herd.entries, ({ searchText }) => searchText[searchText.indexOf(' ') - 1]),
  );
  const bySpelling = memoize((ending: string) =>
    groupBy(
      byEnding()
        .get(ending)
        ?.map(({ animal }) => animal)
        .filter(isFree) ?? [],
      ({ earTag }) => spelling(earTag),
    ),
  );

  function lookalike({ earTag }: ImportRow, traits: Traits): Animal | undefined {
    const { birth, dam } = traits;
    const twins = birth && dam ? herd.offspringOf(dam.id).filter(isFree) : [];
    return (
      twins.find(({ birthDate }) => birthDate && agree(birthDate, birth!)) ??
      bySpelling(searchKey(earTag).slice(-1))
        .get(spelling(earTag))
        ?.find((animal) => !differs(animal, traits))
    );
  }

  rows.forEach((row, index) => {
    const { stored, earTag, copiedFrom } = row;
    const wearer = herd.withTag(earTag);
    const rival = (isById(row) || isWorn(row)) && taken.get(stored)!;
    if (rival && tagKey(rival.earTag) !== tagKey(earTag))
      return addError(reading, index, 'ear_tag', { code: 'tagRepeated', otherRow: rival.rowNumber });
    if (isById(row)) {
      row.isRetagging = !wearer && traitsAt(index).formerTags.includes(stored!.earTag);
      return;
    }
    if (isWorn(row) || checkEarTag(earTag)) return;
    const traits = traitsAt(index);
    const retagged = [
      herd.get(copiedFrom?.animalId ?? null),
      ...traits.formerTags.map((tag) => herd.withTag(tag)),
    ].find(isFree);
    const likely = stored ?? retagged ?? lookalike(row, traits);
    if (!likely) return;

    const other = animalLabel(likely);
    const twin = taken.get(likely);
    const subject = { id: `same ${tagKey(earTag)}`, text: earTag, other, rows: 1 };
    const sure = twin && isById(twin) ? 'other' : stored && !differs(stored, traits) && 'same';
    const answer = sure || questions.ask({ ...subject, kind: 'sameAnimal', choices: ['same', 'other'] });

    row.stored = answer === 'same' ? likely : undefined;
    if (!answer) return addError(reading, index, 'ear_tag', { code: 'mayBeKnown', animal: other });
    if (answer === 'other')
      return (
        wearer && addError(reading, index, 'ear_tag', { code: 'tagOfAnother', animal: animalLabel(wearer) })
      );
    if (twin) return addError(reading, index, 'ear_tag', { code: 'tagRepeated', otherRow: twin.rowNumber });
    taken.set(likely, row);
    row.isRetagging = !stored && (likely === retagged || likely.isAncestorOnly);
    if (copiedFrom?.animalId === likely.id) row.exported = copiedFrom;
  });
}
