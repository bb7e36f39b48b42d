import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import type { AnimalDetail } from '@/hooks/useAnimalDetail';
import { useAnimalRemoval } from '@/hooks/useAnimalRemoval';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';

const INSTEAD = ['Dead', 'Sold'] as const;

interface Props {
  detail: AnimalDetail;
  onDeleted(): void;
  onClose(): void;
}

export function DeleteAnimalDialog({
  detail: { animal, offspring },
  onDeleted,
  onClose,
}: Props): ReactElement {
  const { t } = useLocale();
  const { isBusy, hasFailed, remove, setStatus } = useAnimalRemoval(animal, onDeleted, onClose);
  const failure = hasFailed && <Notice tone="error" text={t.form.writeFailed} />;

  if (offspring.length > 0) {
    return (
      <Dialog title={t.detail.blockedTitle} dismissLabel={t.action.close} onDismiss={onClose}>
        <AppText>{t.detail.blockedText(offspring.map((child) => animalLabel(child.animal)))}</AppText>
        {failure}
        {INSTEAD.filter((status) => status !== animal.status).map((status) => (
          <Button
            key={status}
            label={t.detail.markAs(t.status[status])}
            onPress={() => setStatus(status)}
            disabled={isBusy}
          />
        ))}
      </Dialog>
    );
  }
  return (
    <Dialog
      title={t.detail.deleteTitle(animalLabel(animal))}
      onDismiss={onClose}
      actions={<Button variant="destructive" label={t.action.delete} onPress={remove} disabled={isBusy} />}
    >
      <AppText>{t.detail.deleteText}</AppText>
      {failure}
    </Dialog>
  );
}
