import { startsAsBackup } from '@/documents/backup/backupFile';
import { readSheets, type Encoding } from '@/documents/table/readSheets';
import type { Sheet } from '@/documents/table/sheet';
import type { Currency } from '@/models/enums';
import type { Refusal } from '@/models/importIssues';
import { NONSTOP } from '@/models/pace';

import { headerScore } from './header';

/** The sheets that have rows. Only a workbook can have more than one. */
export async function readImportFile(
  bytes: Uint8Array,
  encoding: Encoding,
  currency: Currency,
  pace = NONSTOP,
): Promise<Sheet[] | Refusal> {
  if (startsAsBackup(bytes)) return { code: 'backup' };
  const sheets = await readSheets(bytes, encoding, (cells) => headerScore(cells, currency), pace);
  if ('code' in sheets) return sheets;
  const filled = sheets.filter(({ rows, refusal, readWhole }) => rows.length > 0 || refusal || readWhole);
  return filled.length > 0 ? filled : { code: 'empty' };
}
