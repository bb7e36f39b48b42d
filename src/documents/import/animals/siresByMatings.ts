import { addWarning, type Reading } from '@/documents/import/importRow';
import { LEAVE_OUT } from '@/documents/import/questions';
import { isOtherBirth, sireByMatings } from '@/models/animalDoubts';
import { birthDoubts } from '@/models/breeding/birthDoubts';
import { rulesOut, sireEvidence } from '@/models/breeding/criaSire';
import { historyWithout, type DamHistory } from '@/models/breeding/damHistory';
import { tagKey } from '@/models/earTag';
import { checkParent } from '@/models/parentRules';
import type { Animal } from '@/models/types';

import type { NamedParents } from './namedParents';
import { finderOf } from './warnOfKin';

/** Gives a cria whose row names no sire the one that its dam's matings name, and asks where they leave a doubt. */
export async function nameSiresByMatings(reading: Reading, parents: NamedParents): Promise<void> {
  const { rows, context, questions } = reading;
  const { herd } = context;
  if (herd.animals.length === 0) return;
  const births = [...rows.keys()].filter((index) => {
    const { animal, stored } = rows[index];
    return animal && herd.get(animal.damId) && isOtherBirth(animal, stored);
  });
  if (births.length === 0) return;
  const matings = await context.readMatings(
    births.flatMap((index) => [rows[index].animal!.damId!, rows[index].stored?.damId ?? []].flat()),
  );
  const animalOf = finderOf(reading);

  function historyOf(cria: Animal | undefined): DamHistory | undefined {
    const dam = cria && herd.get(cria.damId);
    if (!dam || !matings.get(dam.id)?.length) return undefined;
    return historyWithout(cria.id, dam, matings.get(dam.id)!, context);
  }

  function canSire(sire: Animal | undefined, cria: Animal): sire is Animal {
    const line = new Set([sire]);
    for (const animal of line) if (animal) line.add(animalOf(animal.sireId)).add(animalOf(animal.damId));
    return sire !== undefined && !line.has(cria) && !checkParent('sire', sire, cria.birthDate);
  }

  for (const index of births) {
    const row = rows[index];
    const cria = row.animal!;
    const history = historyOf(cria);
    for (const doubt of history ? birthDoubts(history, cria.birthDate) : [])
      if (doubt) addWarning(reading, index, 'birth_date', doubt.issue);
    if (parents.sire[index]) {
      if (history && rulesOut(sireEvidence(history, cria.birthDate), cria.sireId))
        addWarning(reading, index, 'sire_tag', { code: 'sireAgainstMatings' });
      continue;
    }
    const { candidates, sireId, doubt } = sireByMatings(cria, row.stored, [history, historyOf(row.stored)]);
    const sires = candidates
      .map((candidate) => animalOf(candidate.sireId))
      .filter((sire) => canSire(sire, cria));
    if (!doubt) {
      row.isSireByMatings = sireId !== cria.sireId && sires.length > 0;
      if (row.isSireByMatings) cria.sireId = sireId;
      continue;
    }
    const choices = [...sires.map(({ earTag }) => earTag), LEAVE_OUT];
    const answer = questions.ask({
      id: `sire of ${tagKey(cria.earTag)}`,
      kind: 'criaSire',
      text: cria.earTag,
      rows: 1,
      choices,
    });
    if (answer) cria.sireId = sires.find(({ earTag }) => earTag === answer)?.id ?? null;
    else addWarning(reading, index, 'sire_tag', { code: 'sireUndecided' });
  }
}
