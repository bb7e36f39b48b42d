import { shownAt } from '@/documents/table/sheet';
import { animalLabel, checkEarTag, tagKey } from '@/models/earTag';
import { listedTags } from '@/models/formerTags';
import type { Animal, BirthDate } from '@/models/types';

import { isNoParentMark } from '../cells/words';
import { addError, type ImportRow, type Reading } from '../importRow';

const agree = (a: BirthDate, b: BirthDate) => a.startsWith(b) || b.startsWith(a);

/**
 * Finds the herd's animal behind a row whose tag no animal wears, since ear tags get lost and changed. A former tag is
 * enough, unless the dam or the birth differs. Any other likeness is asked about.
 */
export function identifyRows(reading: Reading, births: readonly (BirthDate | null)[] = []): void {
  const { rows, sheet, header, questions } = reading;
  const { herd } = reading.context;
  const isWorn = ({ stored, earTag }: ImportRow) =>
    stored && (stored.earTag === earTag || tagKey(stored.earTag) === tagKey(earTag));
  if (herd.animals.length === 0 || rows.every(isWorn)) return;
  const [damTags, formerTags] = [header.positions.dam_tag, header.positions.former_tags].map((position) =>
    position === undefined ? [] : shownAt(sheet, position),
  );
  const inFile = new Set(rows.map(({ stored }) => stored));
  const taken = new Map(rows.filter(isWorn).map((row) => [row.stored, row]));

  rows.forEach((row, index) => {
    if (isWorn(row) || checkEarTag(row.earTag)) return;
    const { stored, earTag } = row;
    const [birth, damTag = ''] = [births[index], damTags[index]];
    const dam = damTag === '' ? undefined : herd.knownAs(damTag);
    const isFree = (animal: Animal | undefined) => animal !== undefined && !inFile.has(animal);
    const retagged = listedTags(formerTags[index] ?? '')
      .map((tag) => herd.withTag(tag))
      .find(isFree);
    const likely =
      stored ??
      retagged ??
      (birth && dam
        ? herd
            .offspringOf(dam.id)
            .find((cria) => isFree(cria) && cria.birthDate && agree(cria.birthDate, birth))
        : undefined);
    if (!likely) return;

    const isOtherBirth = birth && likely.birthDate && !agree(birth, likely.birthDate);
    const isOtherDam = damTag !== '' && likely.damId && !isNoParentMark(damTag) && dam?.id !== likely.damId;
    const other = animalLabel(likely);
    const subject = { id: `same ${tagKey(earTag)}`, text: earTag, other, rows: 1 };
    const isSure = stored && !isOtherBirth && !isOtherDam;
    const answer = isSure
      ? 'same'
      : questions.ask({ ...subject, kind: 'sameAnimal', choices: ['same', 'other'] });

    row.stored = answer === 'same' ? likely : undefined;
    if (!answer)
      addError(reading, index, 'ear_tag', {
        code: stored ? 'formerTagInDoubt' : 'mayBeKnown',
        animal: other,
      });
    if (!row.stored) return;
    const twin = taken.get(likely);
    if (twin) return addError(reading, index, 'ear_tag', { code: 'tagRepeated', otherRow: twin.rowNumber });
    taken.set(likely, row);
    row.isRetagging = likely === retagged;
  });
}
