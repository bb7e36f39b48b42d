import type { ReactElement } from 'react';

import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { SettingsForm } from '@/hooks/settings/useSettingsForm';
import { useLocale } from '@/hooks/useLocale';

export function ColorList({ form }: { form: SettingsForm }): ReactElement {
  const { t, color } = useLocale();
  return (
    <>
      <Field label={t.settings.colors} hint={t.settings.colorsHint}>
        <ChipRow>
          {form.draft.fiberColors.map((listed) => (
            <Chip
              key={listed}
              role="button"
              label={color(listed)}
              removeLabel={t.settings.removeColor(color(listed))}
              onPress={() => form.removeColor(listed)}
            />
          ))}
        </ChipRow>
      </Field>
      <TextField
        label={t.settings.newColor}
        keyboard="name"
        value={form.draft.newColor}
        issue={form.issues.newColor}
        onChange={(newColor) => form.change({ newColor })}
        onSubmit={form.addColor}
      />
      <Button icon="plus" label={t.settings.addColor} onPress={form.addColor} />
    </>
  );
}
