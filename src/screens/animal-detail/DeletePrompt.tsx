import type { ReactElement } from 'react';

import { Action } from '@/components/Actions';
import { Notice } from '@/components/Notice';
import { Prompt } from '@/components/Prompt';
import { Words } from '@/components/Words';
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

export function DeletePrompt({ detail: { animal, offspring }, onDeleted, onClose }: Props): ReactElement {
  const { t } = useLocale();
  const { isBusy, hasFailed, remove, setStatus } = useAnimalRemoval(animal, onDeleted, onClose);
  const failure = hasFailed && <Notice tone="error" text={t.form.writeFailed} />;

  if (offspring.length > 0) {
    return (
      <Prompt title={t.detail.blockedTitle} dismissLabel={t.action.close} onDismiss={onClose}>
        <Words>{t.detail.blockedText(offspring.map((child) => animalLabel(child.animal)))}</Words>
        {failure}
        {INSTEAD.filter((status) => status !== animal.status).map((status) => (
          <Action
            key={status}
            label={t.detail.markAs(t.status[status])}
            onPress={() => setStatus(status)}
            disabled={isBusy}
          />
        ))}
      </Prompt>
    );
  }
  return (
    <Prompt
      title={t.detail.deleteTitle(animalLabel(animal))}
      onDismiss={onClose}
      actions={<Action look="destructive" label={t.action.delete} onPress={remove} disabled={isBusy} />}
    >
      <Words>{t.detail.deleteText}</Words>
      {failure}
    </Prompt>
  );
}
