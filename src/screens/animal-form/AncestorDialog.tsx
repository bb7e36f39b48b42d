import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DialogTextField } from '@/components/form/DialogTextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useNewAncestor } from '@/hooks/useNewAncestor';
import { BREEDS, type Breed, type ParentRole } from '@/models/enums';

interface Props {
  role: ParentRole;
  earTag: string;
  breed: Breed | null;
  onAdded(animalId: string): void;
  onClose(): void;
}

export function AncestorDialog({ role, earTag, breed, onAdded, onClose }: Props): ReactElement {
  const { t, failure } = useLocale();
  const form = useNewAncestor(role, { earTag, breed }, (animalId) => {
    onClose();
    onAdded(animalId);
  });
  return (
    <Dialog
      title={t.form.addAncestor}
      onDismiss={onClose}
      actions={<Button variant="primary" label={t.action.save} onPress={form.save} disabled={form.isBusy} />}
    >
      <AppText variant="small">{t.form.ancestorHint}</AppText>
      <DialogTextField isRequired label={t.field.earTag} keyboard="code" {...form.bind('earTag')} />
      <DialogTextField label={t.field.name} keyboard="name" {...form.bind('name')} />
      <ChoiceField
        isRequired
        label={t.field.breed}
        choices={BREEDS}
        labelOf={String}
        {...form.bind('breed')}
      />
      {form.failure && <Notice tone="error" text={failure(form.failure)} />}
    </Dialog>
  );
}
