import { useMemo, useState } from 'react';

import { offeredAgain } from '@/documents/import/lastAnswers';
import type { ImportPlan } from '@/documents/import/plan';
import { SHEET, type Answers, type Question } from '@/documents/import/questions';
import { readImportFile } from '@/documents/import/readFile';
import { TOO_LARGE, type Encoding } from '@/documents/table/readSheets';
import type { Sheet } from '@/documents/table/sheet';
import { messageOf, type Message } from '@/i18n/messageOf';
import { MAX_BOOK_BYTES } from '@/models/bookLimits';
import { failureOf, type Failure } from '@/models/failure';
import { partOf, type Pace } from '@/models/pace';
import { pickFile } from '@/platform/filePicker';
import { importRows, planWith } from '@/storage/actions/import';

import { useBook, useBookState } from '../useBook';
import { useLocale } from '../useLocale';
import { useLongTask, type Running } from '../useLongTask';

type PickedFile = { name: string; bytes: Uint8Array };

export type ImportStage =
  { kind: 'start' } | { kind: 'preview' | 'summary'; plan: ImportPlan; fileName: string };

export interface Import {
  stage: ImportStage;
  /** The step in progress. */
  step: 'reading' | 'checking' | 'saving' | null;
  running: Running | null;
  message: Message | null;
  /** A sheet of this file has changed the book. */
  isUndoable: boolean;
  /** Of this file, those that have not been imported. */
  sheetsLeft: readonly string[];
  pick(): void;
  /** Present only after a file has failed as UTF-8. */
  readAsWindows?: () => void;
  /** Undefined takes an answer back. */
  answer(answers: Answers): void;
  /** What she said last time to the questions that she has not answered now. */
  lastAnswers: ReadonlyMap<Question, string>;
  commit(): void;
}

export function useImport(): Import {
  const book = useBook();
  const locale = useLocale();
  const { t } = locale;
  const { isBusy, running, run } = useLongTask();
  const [stage, setStage] = useState<ImportStage>({ kind: 'start' });
  const [step, setStep] = useState<Import['step']>(null);
  const [message, setMessage] = useState<Import['message']>(null);
  const [undecoded, setUndecoded] = useState<PickedFile | null>(null);
  const [sheetsDone, setSheetsDone] = useState<readonly unknown[]>([]);
  const sheet = stage.kind === 'start' ? undefined : stage.plan.questions.find(({ id }) => id === SHEET);
  const remembered = useBookState((state) => state.status.importAnswers);
  const [importId, setImportId] = useState('');

  function refuse(text: string, tone: Message['tone'] = 'error'): void {
    setStage({ kind: 'start' });
    setMessage({ text, tone });
  }

  /** What she cancels leaves the screen as it was. */
  function fail(failure: Failure): void {
    if (failure.cause !== 'cancelled') setStage({ kind: 'start' });
    setMessage(messageOf(failure, 'read', locale));
  }

  function begin(next: Import['step']): void {
    setStep(next);
    setMessage(null);
    setUndecoded(null);
  }

  async function preview(
    sheets: readonly Sheet[],
    answers: Answers,
    fileName: string,
    pace: Pace,
  ): Promise<void> {
    const outcome = await book.preview(planWith(sheets, answers), pace);
    if (outcome.kind === 'failed') fail(outcome);
    else setStage({ kind: 'preview', plan: outcome.plan, fileName });
  }

  async function read(file: PickedFile, encoding: Encoding, pace: Pace): Promise<void> {
    begin('checking');
    setStage({ kind: 'start' });
    setImportId(book.createId());
    setSheetsDone([]);
    const sheets = await readImportFile(
      file.bytes,
      encoding,
      book.state.settings.currency,
      partOf(pace, 0, 0.2),
    );
    if (!('code' in sheets)) return preview(sheets, {}, file.name, partOf(pace, 0.2, 1));
    if (sheets.code !== 'notUtf8') return refuse(locale.refusal(sheets));
    refuse(t.csv.likelyWindows, 'muted');
    setUndecoded(file);
  }

  async function pick(pace: Pace): Promise<void> {
    begin('reading');
    const picked = await pickFile(MAX_BOOK_BYTES);
    if (picked.kind === 'picked') return read(picked, 'utf-8', pace);
    if (picked.kind === 'cancelled') return setMessage({ text: t.csv.noFile, tone: 'muted' });
    refuse(picked.kind === 'tooLarge' ? locale.refusal(TOO_LARGE) : t.csv.unreadable);
  }

  async function answer(answers: Answers, pace: Pace): Promise<void> {
    if (stage.kind === 'start') return;
    begin('checking');
    // Answers about one sheet say nothing about another.
    await preview(
      stage.plan.sheets,
      { ...(!(SHEET in answers) && stage.plan.answers), ...answers },
      stage.fileName,
      pace,
    );
  }

  async function commit(pace: Pace): Promise<void> {
    if (stage.kind !== 'preview') return;
    begin('saving');
    const result = await book.run(importRows(stage.plan, importId), pace);
    if (result.kind === 'failed') return setMessage(messageOf(result, 'save', locale));
    setStage({ ...stage, kind: 'summary', plan: result.plan });
    setSheetsDone([...sheetsDone, sheet?.answer]);
  }

  const start = (work: (pace: Pace) => Promise<void>) =>
    void run(work).catch((error) => fail(failureOf(error)));
  return {
    stage,
    step: isBusy ? step : null,
    running,
    message,
    isUndoable: useBookState((state) => state.status.undo?.id) === importId,
    sheetsLeft: sheet?.choices.filter((name) => !sheetsDone.includes(name)) ?? [],
    pick: () => start(pick),
    readAsWindows: undecoded ? () => start((pace) => read(undecoded, 'windows-1252', pace)) : undefined,
    answer: (answers) => start((pace) => answer(answers, pace)),
    lastAnswers: useMemo(
      () => offeredAgain(stage.kind === 'preview' ? stage.plan.questions : [], remembered),
      [stage, remembered],
    ),
    commit: () => start(commit),
  };
}
