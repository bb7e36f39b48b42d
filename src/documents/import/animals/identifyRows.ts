import { shownAt } from '@/documents/table/sheet';
import { animalLabel, tagKey } from '@/models/earTag';
import type { BirthDate } from '@/models/types';

import { isNoParentMark } from '../cells/words';
import { addError, type ImportRow, type Reading } from '../importRow';

/** A former tag finds its animal. It may have been given out again, so another dam or birth is asked about. */
export function identifyRows(reading: Reading, births: readonly (BirthDate | null)[] = []): void {
  const { rows, sheet, header, questions, context } = reading;
  const isByFormerTag = ({ stored, earTag }: ImportRow) => stored && tagKey(stored.earTag) !== tagKey(earTag);
  if (!rows.some(isByFormerTag)) return;
  const damTags = header.positions.dam_tag === undefined ? [] : shownAt(sheet, header.positions.dam_tag);
  const taken = new Map(rows.filter((row) => !isByFormerTag(row)).map((row) => [row.stored, row]));

  rows.forEach((row, index) => {
    const { stored, earTag } = row;
    if (!stored || !isByFormerTag(row)) return;
    const [birth, damTag] = [births[index], damTags[index]];
    const isOtherBirth =
      birth && stored.birthDate && !birth.startsWith(stored.birthDate) && !stored.birthDate.startsWith(birth);
    const isOtherDam =
      damTag && stored.damId && !isNoParentMark(damTag) && context.herd.knownAs(damTag)?.id !== stored.damId;
    const other = animalLabel(stored);
    const answer =
      isOtherBirth || isOtherDam
        ? questions.ask({
            id: `same ${tagKey(earTag)}`,
            kind: 'sameAnimal',
            text: earTag,
            other,
            rows: 1,
            choices: ['same', 'other'],
          })
        : 'same';
    const twin = taken.get(stored);
    if (answer === 'same' && !twin) return void taken.set(stored, row);
    if (answer === 'same')
      return addError(reading, index, 'ear_tag', { code: 'tagRepeated', otherRow: twin!.rowNumber });
    row.stored = undefined;
    if (!answer) addError(reading, index, 'ear_tag', { code: 'formerTagInDoubt', animal: other });
  });
}
