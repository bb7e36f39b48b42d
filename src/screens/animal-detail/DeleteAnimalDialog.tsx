import { useState, type ReactElement } from 'react';

import { GroupDialog } from '@/components/group/GroupDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import type { AnimalDetail } from '@/hooks/animal-detail/useAnimalDetail';
import { useAnimalRemoval } from '@/hooks/animal-detail/useAnimalRemoval';
import { useLocale } from '@/hooks/useLocale';
import { statusLabel } from '@/i18n/labels';
import { isOnFarm } from '@/models/animalRules';
import { animalLabel } from '@/models/earTag';
import type { GroupAction } from '@/models/enums';
import { LEAVES_AS } from '@/models/group/order';

const INSTEAD = ['die', 'sell'] as const;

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
  const { isBusy, error, block, remove } = useAnimalRemoval(animal, onDeleted);
  const [instead, setInstead] = useState<GroupAction | null>(null);
  const failure = error && <Notice scrollsIntoView tone="error" text={error} />;
  if (block === undefined) return null;
  if (instead) return <GroupDialog action={instead} animals={[animal]} onClose={onClose} onSaved={onClose} />;

  const names = offspring.map((child) => animalLabel(child.animal));
  if (block && !(block === 'offspring' && animal.isAncestorOnly)) {
    const reason = t.detail.blocked[block](names);
    const actions = isOnFarm(animal) ? INSTEAD : [];
    return (
      <Dialog title={t.detail.blockedTitle} dismissLabel={t.action.close} onDismiss={onClose}>
        <AppText>{actions.length > 0 ? `${reason} ${t.detail.instead}` : reason}</AppText>
        {actions.map((action) => (
          <Button
            key={action}
            label={t.detail.markAs(statusLabel({ ...animal, status: LEAVES_AS[action] }, t))}
            onPress={() => setInstead(action)}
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
      {block && <Notice tone="caution" text={t.detail.falseAncestor(names)} />}
      <AppText>{t.detail.deleteText}</AppText>
      {failure}
    </Dialog>
  );
}
