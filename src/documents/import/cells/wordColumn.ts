import { valuesOf, type CellReading, type Reading } from '@/documents/import/importRow';
import { LEAVE_OUT } from '@/documents/import/questions';
import { readShown, shownAt } from '@/documents/table/sheet';
import { english } from '@/i18n/en';
import { wordLabels } from '@/i18n/labels';
import { MAX_NAME_LENGTH } from '@/models/animalRules';
import type { WordColumn } from '@/models/importIssues';
import { memoize } from '@/models/memoize';

import { isAmbiguousStatus, isUnknownMark, keyOfWord, meaningOf } from './words';

/** Beyond this many, the column is not what its heading says. */
const MAX_WORD_QUESTIONS = 20;

/** A column of words as stored values. It asks once about each word that it does not know. */
export function readWords<Value extends string>(reading: Reading, column: WordColumn): (Value | null)[] {
  const { sheet, header, questions } = reading;
  const position = header.positions[column]!;

  // An unknown status must not pass for Active.
  const canBeLeftOut = column !== 'breed' && column !== 'sex' && column !== 'status';

  const known = memoize((cell: string) =>
    cell === '' || (canBeLeftOut && isUnknownMark(cell)) ? null : meaningOf(column, cell),
  );
  const values = readShown(sheet, position, known);
  if (!values.includes(undefined)) return values as (Value | null)[];

  const cells = shownAt(sheet, position);
  const keyOf = memoize((cell: string) => keyOfWord(cell.slice(0, MAX_NAME_LENGTH)));
  const unknown = new Map<string, { text: string; rows: number }>();
  cells.forEach((text, index) => {
    if (values[index] !== undefined) return;
    const word = unknown.get(keyOf(text)) ?? { text, rows: 0 };
    unknown.set(keyOf(text), { ...word, rows: word.rows + 1 });
  });
  const choices = [...Object.keys(wordLabels(english)[column]), ...(canBeLeftOut ? [LEAVE_OUT] : [])];
  const heading = header.headings[position];
  const answers = new Map(
    [...unknown]
      .sort(([, a], [, b]) => b.rows - a.rows)
      .slice(0, MAX_WORD_QUESTIONS)
      .map(([key, word]) => [
        key,
        questions.ask({
          id: `${column} ${key}`,
          memoryKey: `${column} ${key}`,
          kind: 'word',
          column,
          heading,
          choices,
          ...word,
        }),
      ]),
  );

  const answered = (cell: string): CellReading<Value> => {
    const answer = answers.get(keyOf(cell));
    if (answer) return answer === LEAVE_OUT ? null : (answer as Value);
    return column === 'status' && isAmbiguousStatus(cell)
      ? { code: 'ambiguousStatus' }
      : { code: 'unknownWord', column };
  };
  return valuesOf<Value>(
    reading,
    column,
    values.map((value, index) => (value === undefined ? answered(cells[index]) : (value as Value))),
  );
}
