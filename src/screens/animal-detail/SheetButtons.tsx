import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui/Button';
import { useAnimalSheet } from '@/hooks/useAnimalSheet';
import { useLocale } from '@/hooks/useLocale';
import type { Animal } from '@/models/types';

export function SheetButtons({ animal }: { animal: Animal }): ReactElement {
  const { t } = useLocale();
  const { isBusy, exportPdf, print } = useAnimalSheet(animal);
  return (
    <ButtonRow>
      <Button icon="share-variant-outline" label={t.detail.exportPdf} onPress={exportPdf} disabled={isBusy} />
      <Button icon="printer-outline" label={t.detail.print} onPress={print} disabled={isBusy} />
    </ButtonRow>
  );
}
