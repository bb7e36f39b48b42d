import type { ReactElement } from 'react';

import { Action } from '@/components/Actions';
import { Placard } from '@/components/Placard';
import { useDemoData } from '@/hooks/useDemoData';
import { useLocale } from '@/hooks/useLocale';

export function EmptyHerd({ onAdd, onImport }: { onAdd(): void; onImport(): void }): ReactElement {
  const { t } = useLocale();
  const demo = useDemoData();
  return (
    <Placard hasPicture title={t.list.emptyTitle} text={t.list.emptyText}>
      <Action look="main" icon="plus" label={t.list.addAnimal} onPress={onAdd} />
      <Action icon="file-import-outline" label={t.csv.title} onPress={onImport} />
      <Action icon="flask-outline" label={t.demo.load} onPress={demo.load} disabled={demo.isBusy} />
    </Placard>
  );
}
