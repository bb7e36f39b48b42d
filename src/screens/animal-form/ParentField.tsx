import { useState, type ReactElement } from 'react';

import { ParentPicker } from '@/components/animal/ParentPicker';
import { Field } from '@/components/form/Field';
import { PickerBox } from '@/components/form/PickerBox';
import type { Parentage } from '@/hooks/animal-form/useParentage';
import { useLocale } from '@/hooks/useLocale';
import type { Locale } from '@/i18n/locale';
import { describeCandidate } from '@/i18n/matingNotes';
import type { SireEvidence } from '@/models/breeding/criaSire';
import { animalLabel } from '@/models/earTag';
import type { Breed, ParentRole } from '@/models/enums';
import type { Issue } from '@/models/issues';

interface Props {
  role: ParentRole;
  parentage: Parentage;
  breed: Breed | null;
  issue: Issue | undefined;
}

function describeEvidence({ candidates, sireId, doubt }: SireEvidence, locale: Locale): string | undefined {
  if (doubt) return locale.t.mating.askedOnSave;
  const source = candidates.find(
    (candidate) => sireId && candidate.sireId === sireId && candidate.days.length > 0,
  );
  return source && locale.t.mating.fromMating(describeCandidate(source, locale));
}

export function ParentField({ role, parentage, breed, issue }: Props): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const [isPicking, setPicking] = useState(false);
  const { evidence, setParent } = parentage;
  const parent = parentage.parent(role);
  return (
    <Field
      label={t.field[role]}
      issue={issue}
      hint={role === 'sire' && evidence ? describeEvidence(evidence, locale) : undefined}
    >
      <PickerBox
        label={t.field[role]}
        icon={role === 'sire' ? 'gender-male' : 'gender-female'}
        value={parent === 'damaged' ? t.form.damagedParent : parent && animalLabel(parent)}
        placeholder={t.form.chooseParent[role]}
        onOpen={() => setPicking(true)}
        onClear={() => setParent(role, null)}
      />
      {isPicking && (
        <ParentPicker
          role={role}
          breed={breed}
          entries={parentage.candidates(role)}
          others={parentage.newAncestors}
          onPick={(picked) => setParent(role, picked)}
          onClose={() => setPicking(false)}
        />
      )}
    </Field>
  );
}
