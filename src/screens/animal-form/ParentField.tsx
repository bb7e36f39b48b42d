import { useState, type ReactElement } from 'react';

import { AnimalPicker } from '@/components/animal/AnimalPicker';
import { Field } from '@/components/form/Field';
import { PickerBox } from '@/components/form/PickerBox';
import type { AnimalForm } from '@/hooks/useAnimalForm';
import { useLocale } from '@/hooks/useLocale';
import { animalLabel } from '@/models/earTag';
import type { ParentRole } from '@/models/enums';
import { PARENT_FIELD } from '@/models/parentRules';

import { AncestorDialog } from './AncestorDialog';
import { LikelySires } from './LikelySires';

export function ParentField({ role, form }: { role: ParentRole; form: AnimalForm }): ReactElement {
  const { t } = useLocale();
  const [isPicking, setPicking] = useState(false);
  const [ancestorTag, setAncestorTag] = useState<string | null>(null);
  const parent = form.parent(role);
  const setParent = (id: string | null) => form.setParent(role, id);
  return (
    <Field
      label={t.field[role]}
      issue={form.issues[PARENT_FIELD[role]]}
      warning={form.warnings[PARENT_FIELD[role]]}
    >
      <PickerBox
        label={t.field[role]}
        icon={role === 'sire' ? 'gender-male' : 'gender-female'}
        value={parent === 'damaged' ? t.form.damagedParent : parent && animalLabel(parent)}
        placeholder={t.form.chooseParent[role]}
        onOpen={() => setPicking(true)}
        onClear={() => setParent(null)}
      />
      {role === 'sire' && <LikelySires form={form} />}
      {isPicking && (
        <AnimalPicker
          title={t.form.chooseParent[role]}
          entries={form.candidates(role)}
          emptyText={t.form.noCandidates[role]}
          onPick={setParent}
          onClose={() => setPicking(false)}
          addition={{ label: t.form.addAncestor, onPress: setAncestorTag }}
        />
      )}
      {ancestorTag !== null && (
        <AncestorDialog
          role={role}
          earTag={ancestorTag}
          breed={form.input.breed}
          onAdded={setParent}
          onClose={() => setAncestorTag(null)}
        />
      )}
    </Field>
  );
}
