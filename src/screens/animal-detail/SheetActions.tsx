import type { ReactElement } from 'react';

import { Action, ActionRow } from '@/components/Actions';
import { useLocale } from '@/hooks/useLocale';
import { useAnimalSheet } from '@/hooks/useSharing';
import type { Animal } from '@/models/types';

export function SheetActions({ animal }: { animal: Animal }): ReactElement {
  const { t } = useLocale();
  const { isBusy, exportPdf, print } = useAnimalSheet(animal);
  return (
    <ActionRow>
      <Action icon="share-variant-outline" label={t.detail.exportPdf} onPress={exportPdf} disabled={isBusy} />
      <Action icon="printer-outline" label={t.detail.print} onPress={print} disabled={isBusy} />
    </ActionRow>
  );
}
