import type { ReactElement } from 'react';

import { RestoreButton } from '@/components/data/RestoreButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDemoData } from '@/hooks/settings/useDemoData';
import { useLocale } from '@/hooks/useLocale';

export function EmptyHerd({ onAdd, onImport }: { onAdd(): void; onImport(): void }): ReactElement {
  const { t } = useLocale();
  const demo = useDemoData();
  return (
    <EmptyState hasPicture title={t.list.emptyTitle} text={t.list.emptyText}>
      <Button variant="primary" icon="plus" label={t.list.addAnimal} onPress={onAdd} />
      <Button icon="file-import-outline" label={t.csv.title} onPress={onImport} />
      <Button icon="flask-outline" label={t.demo.load} onPress={demo.load} disabled={demo.isBusy} />
      <RestoreButton source="file" />
    </EmptyState>
  );
}
