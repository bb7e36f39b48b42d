import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DialogTextField } from '@/components/form/DialogTextField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { useNewAncestor, type AncestorTarget } from '@/hooks/animal-form/useNewAncestor';
import type { NewAncestor } from '@/hooks/animal-form/useParentage';
import { useLocale } from '@/hooks/useLocale';
import { BREEDS } from '@/models/enums';

interface Props extends Omit<AncestorTarget, 'onAdded'> {
  /** With an id where she finds that the book has him already. */
  onPick(parent: string | NewAncestor): void;
  onClose(): void;
}

export function AncestorDialog({ onPick, onClose, ...target }: Props): ReactElement {
  const { t, failure } = useLocale();
  function pick(parent: string | NewAncestor): void {
    onClose();
    onPick(parent);
  }
  const form = useNewAncestor({ ...target, onAdded: pick });
  const { name: nameIssue } = form.issues;
  return (
    <Dialog
      title={t.form.addAncestor}
      onDismiss={onClose}
      actions={
        nameIssue?.code === 'nameUsed' ? (
          <Button variant="primary" label={t.form.sameAnimal} onPress={() => pick(nameIssue.id)} />
        ) : (
          <Button variant="primary" label={t.action.save} onPress={form.save} disabled={form.isBusy} />
        )
      }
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
