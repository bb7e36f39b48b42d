import { AN_ANCESTOR, NO_ANIMAL } from '@/documents/import/animals/missingParents';
import { LEAVE_OUT, type Question } from '@/documents/import/questions';
import { excerpt } from '@/documents/import/report';
import type { Messages } from '@/i18n/en';
import { columnLabels, wordLabels } from '@/i18n/labels';
import type { WordColumn } from '@/models/importIssues';

function choiceLabels({ kind, column, other }: Question, t: Messages): Record<string, string> {
  const { csv } = t;
  if (kind === 'word') return { ...wordLabels(t)[column as WordColumn], [LEAVE_OUT]: csv.leaveOut };
  if (kind === 'criaSire') return { [LEAVE_OUT]: t.unknown };
  if (kind === 'parent')
    return { [AN_ANCESTOR]: csv.parent[other ? 'another' : 'ancestor'], [NO_ANIMAL]: csv.parent.unknown };
  if (kind === 'column') return { ...columnLabels(t), notes: csv.addToNotes, [LEAVE_OUT]: csv.leaveOut };
  if (kind === 'dateOrder' || kind === 'swappedDates' || kind === 'sameAnimal') return csv[kind];
  if (kind === 'sex') return t.sex;
  return kind === 'importKind' ? csv.kind : {};
}

export interface QuestionWords {
  text: string;
  /** What it is about, for a line that gives its answer. */
  topic: string;
  labelOf(choice: string): string;
}

export function wordsOf(question: Question, t: Messages): QuestionWords {
  const { kind, heading = '', text = '', other = '', rows } = question;
  const labels = new Map(Object.entries(choiceLabels(question, t)));
  const subject = { heading: excerpt(heading), text: excerpt(text), other, rows };
  const asked = t.csv.question[kind](subject);
  const topic = kind === 'dateOrder' ? t.csv.datesUnder(subject.heading) : subject.heading || asked;
  return { text: asked, topic, labelOf: (choice) => labels.get(choice) ?? choice };
}
