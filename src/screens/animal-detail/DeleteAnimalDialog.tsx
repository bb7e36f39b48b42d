import type { ReactElement } from 'react';

import { DoubtDialog } from '@/components/form/DoubtDialog';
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
}: Props): ReactElement | null {
  const { t } = useLocale();
  const { isBusy, error, asking, block, remove, setStatus } = useAnimalRemoval(animal, onDeleted, onClose);
  const failure = error && <Notice scrollsIntoView tone="error" text={error} />;
  if (block === undefined) return null;
  if (asking) return <DoubtDialog asking={asking} />;

  if (block) {
    const reason = t.detail.blocked[block](offspring.map((child) => animalLabel(child.animal)));
    const statuses = INSTEAD.filter((status) => status !== animal.status && !animal.isAncestorOnly);
    return (
      <Dialog title={t.detail.blockedTitle} dismissLabel={t.action.close} onDismiss={onClose}>
        <AppText>{statuses.length > 0 ? `${reason} ${t.detail.instead}` : reason}</AppText>
        {failure}
        {statuses.map((status) => (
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
