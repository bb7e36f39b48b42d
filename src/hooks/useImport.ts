import { useMemo, useState } from 'react';

import { offeredAgain } from '@/documents/import/lastAnswers';
import type { ImportPlan } from '@/documents/import/plan';
import { SHEET, type Answers, type Question } from '@/documents/import/questions';
import { readImportFile } from '@/documents/import/readFile';
import { MAX_FILE_BYTES, TOO_LARGE, type Encoding } from '@/documents/table/readSheets';
import type { Sheet } from '@/documents/table/sheet';
import { failureOf } from '@/models/failure';
import { pickFile } from '@/platform/filePicker';
import { importRows, planWith } from '@/storage/actions/import';

import { nextPaint } from './nextPaint';
import { useBook, useBookState } from './useBook';
import { useLocale } from './useLocale';
import { useTask } from './useTask';

type PickedFile = { name: string; bytes: Uint8Array };

export type ImportStage =
  { kind: 'start' } | { kind: 'preview' | 'summary'; plan: ImportPlan; fileName: string };

export interface Import {
  stage: ImportStage;
  /** The step in progress. */
  step: 'reading' | 'checking' | 'saving' | null;
  message: { text: string; isError: boolean } | null;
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
  const { isBusy, run } = useTask();
  const [stage, setStage] = useState<ImportStage>({ kind: 'start' });
  const [step, setStep] = useState<Import['step']>(null);
  const [message, setMessage] = useState<Import['message']>(null);
  const [undecoded, setUndecoded] = useState<PickedFile | null>(null);
  const [sheetsDone, setSheetsDone] = useState<readonly unknown[]>([]);
  const sheet = stage.kind === 'start' ? undefined : stage.plan.questions.find(({ id }) => id === SHEET);
  const remembered = useBookState((state) => state.status.importAnswers);
  const [importId, setImportId] = useState('');

  function refuse(text: string, isError = true): void {
    setStage({ kind: 'start' });
    setMessage({ text, isError });
  }

  async function begin(next: Import['step']): Promise<void> {
    setStep(next);
    setMessage(null);
    setUndecoded(null);
    if (next !== 'reading') await nextPaint();
  }

  async function preview(sheets: readonly Sheet[], answers: Answers, fileName: string): Promise<void> {
    const outcome = await book.preview(planWith(sheets, answers));
    if (outcome.kind === 'failed') refuse(locale.failure(outcome, 'read'));
    else setStage({ kind: 'preview', plan: outcome.plan, fileName });
  }

  async function read(file: PickedFile, encoding: Encoding): Promise<void> {
    await begin('checking');
    setImportId(book.createId());
    setSheetsDone([]);
    const sheets = await readImportFile(file.bytes, encoding, book.state.settings.currency);
    if (!('code' in sheets)) return preview(sheets, {}, file.name);
    if (sheets.code !== 'notUtf8') return refuse(locale.refusal(sheets));
    refuse(t.csv.likelyWindows, false);
    setUndecoded(file);
  }

  async function pick(): Promise<void> {
    await begin('reading');
    const picked = await pickFile(MAX_FILE_BYTES);
    if (picked.kind === 'picked') return read(picked, 'utf-8');
    if (picked.kind === 'cancelled') return setMessage({ text: t.csv.noFile, isError: false });
    refuse(picked.kind === 'tooLarge' ? locale.refusal(TOO_LARGE) : t.csv.unreadable);
  }

  async function answer(answers: Answers): Promise<void> {
    if (stage.kind === 'start') return;
    await begin('checking');
    // Answers about one sheet say nothing about another.
    await preview(
      stage.plan.sheets,
      { ...(!(SHEET in answers) && stage.plan.answers), ...answers },
      stage.fileName,
    );
  }

  async function commit(): Promise<void> {
    if (stage.kind !== 'preview') return;
    await begin('saving');
    const result = await book.run(importRows(stage.plan, importId));
    if (result.kind === 'failed') return setMessage({ text: locale.failure(result), isError: true });
    setStage({ ...stage, kind: 'summary', plan: result.plan });
    setSheetsDone([...sheetsDone, sheet?.answer]);
  }

  const start = (work: () => Promise<void>) =>
    void run(work).catch((error) => refuse(locale.failure(failureOf(error), 'read')));
  return {
    stage,
    step: isBusy ? step : null,
    message,
    isUndoable: useBookState((state) => state.status.undo?.id) === importId,
    sheetsLeft: sheet?.choices.filter((name) => !sheetsDone.includes(name)) ?? [],
    pick: () => start(pick),
    readAsWindows: undecoded ? () => start(() => read(undecoded, 'windows-1252')) : undefined,
    answer: (answers) => start(() => answer(answers)),
    lastAnswers: useMemo(
      () => offeredAgain(stage.kind === 'preview' ? stage.plan.questions : [], remembered),
      [stage, remembered],
    ),
    commit: () => start(commit),
  };
}
