import { useState } from 'react';
import { type ImportPlan, planImport } from '@/documents/import/plan';
import { errorListFile, templateFile, type TextFile } from '@/documents/import/writeFiles';
import { type Encoding, MAX_FILE_BYTES, TOO_LARGE } from '@/documents/table/decode';
import { pickFile } from '@/platform/filePicker';
import { shareFile } from '@/platform/share';
import { importAnimals, importContextOf } from '@/storage/actions/import';
import { nextPaint } from './nextPaint';
import { useBook } from './useBook';
import { useLocale } from './useLocale';
import { useSharing } from './useSharing';
import { useTask } from './useTask';

type PickedFile = { name: string; bytes: Uint8Array };

export type ImportStage =
  | { kind: 'start' }
  | { kind: 'preview'; plan: ImportPlan; fileName: string }
  | { kind: 'summary'; plan: ImportPlan };

export interface CsvImport {
  stage: ImportStage;
  /** The step in progress. */
  step: 'reading' | 'checking' | 'saving' | null;
  message: { text: string; isError: boolean } | null;
  pick(): void;
  /** Present only after a file has failed as UTF-8. */
  readAsWindows?: () => void;
  commit(plan: ImportPlan): void;
  downloadTemplate(): void;
  downloadErrors(plan: ImportPlan): void;
}

const shareCsv = ({ name, text }: TextFile) => shareFile({ name, type: 'csv', content: text });

export function useCsvImport(): CsvImport {
  const book = useBook();
  const locale = useLocale();
  const { t } = locale;
  const { isBusy, run } = useTask();
  const { share } = useSharing();
  const [stage, setStage] = useState<ImportStage>({ kind: 'start' });
  const [step, setStep] = useState<CsvImport['step']>(null);
  const [message, setMessage] = useState<CsvImport['message']>(null);
  const [undecoded, setUndecoded] = useState<PickedFile | null>(null);

  function refuse(text: string): void {
    setStage({ kind: 'start' });
    setMessage({ text, isError: true });
  }

  async function begin(next: CsvImport['step']): Promise<void> {
    setStep(next);
    setMessage(null);
    setUndecoded(null);
    if (next !== 'reading') await nextPaint();
  }

  async function preview(file: PickedFile, encoding: Encoding): Promise<void> {
    await begin('checking');
    const reading = await book.preview(async (context) =>
      planImport(file.bytes, encoding, importContextOf(context)),
    );
    if (reading.kind === 'failed') return refuse(locale.failure(reading, 'read'));
    if (reading.kind === 'planned')
      return setStage({ kind: 'preview', plan: reading.plan, fileName: file.name });
    refuse(locale.refusal(reading.refusal));
    if (reading.refusal.code === 'notUtf8') setUndecoded(file);
  }

  async function pick(): Promise<void> {
    await begin('reading');
    const picked = await pickFile(MAX_FILE_BYTES);
    if (picked.kind === 'picked') return preview(picked, 'utf-8');
    if (picked.kind === 'cancelled') return setMessage({ text: t.csv.noFile, isError: false });
    refuse(picked.kind === 'tooLarge' ? locale.refusal(TOO_LARGE) : t.csv.unreadable);
  }

  async function commit(plan: ImportPlan): Promise<void> {
    await begin('saving');
    const result = await book.run(importAnimals(plan));
    if (result.kind === 'done') setStage({ kind: 'summary', plan: result.plan });
    else setMessage({ text: locale.failure(result), isError: true });
  }

  return {
    stage,
    step: isBusy ? step : null,
    message,
    pick: () => void run(pick),
    readAsWindows: undecoded ? () => void run(() => preview(undecoded, 'windows-1252')) : undefined,
    commit: (plan) => void run(() => commit(plan)),
    downloadTemplate: () => share(() => shareCsv(templateFile(locale))),
    downloadErrors: (plan) => share(() => shareCsv(errorListFile(plan, locale))),
  };
}
