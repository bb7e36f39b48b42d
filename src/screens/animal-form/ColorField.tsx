import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { TextField } from '@/components/form/TextField';
import type { AnimalForm } from '@/hooks/animal-form/useAnimalForm';
import { useLocale } from '@/hooks/useLocale';

/** Not a string, so that no color can be mistaken for it. */
const OTHER = Symbol('other');

export function ColorField({ form: { draft, issues, colors, change } }: { form: AnimalForm }): ReactElement {
  const { t, color } = useLocale();
  return (
    <>
      <ChoiceField<string | typeof OTHER>
        label={t.field.fiberColor}
        choices={[...colors, OTHER]}
        value={draft.isOtherColor ? OTHER : draft.fiberColor}
        labelOf={(choice) => (choice === OTHER ? t.form.otherColor : color(choice))}
        onChange={(choice) =>
          change({ isOtherColor: choice === OTHER, fiberColor: choice === OTHER ? '' : choice })
        }
        onClear={() => change({ isOtherColor: false, fiberColor: '' })}
      />
      {draft.isOtherColor && (
        <TextField
          label={t.form.otherColorName}
          keyboard="name"
          value={draft.fiberColor}
          issue={issues.fiberColor}
          onChange={(fiberColor) => change({ fiberColor })}
        />
      )}
    </>
  );
}
