import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DialogTextField } from '@/components/form/DialogTextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useLocale } from '@/hooks/useLocale';
import { useNewAncestor, type AncestorTarget } from '@/hooks/useNewAncestor';
import { BREEDS } from '@/models/enums';

export function AncestorDialog({ onClose, ...target }: AncestorTarget & { onClose(): void }): ReactElement {
  const { t, failure } = useLocale();
  const form = useNewAncestor({
    ...target,
    onAdded(ancestor) {
      onClose();
      target.onAdded(ancestor);
    },
  });
  return (
    <Dialog
      title={t.form.addAncestor}
      onDismiss={onClose}
      actions={<Button variant="primary" label={t.action.save} onPress={form.save} disabled={form.isBusy} />}
    >
      <AppText variant="small">{t.form.ancestorHint}</AppText>
      <DialogTextField label={t.field.name} keyboard="name" {...form.bind('name')} />
      <DialogTextField
        label={t.field.earTag}
        hint={t.form.tagFromName}
        keyboard="code"
        {...form.bind('earTag')}
      />
      <ChoiceField
        isRequired
        label={t.field.breed}
        choices={BREEDS}
        labelOf={String}
        {...form.bind('breed')}
      />
      {form.failure && <Notice scrollsIntoView tone="error" text={failure(form.failure)} />}
    </Dialog>
  );
}
