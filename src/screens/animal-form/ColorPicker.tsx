import { useState, type ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DialogTextField } from '@/components/form/DialogTextField';
import { Field } from '@/components/form/Field';
import { PickerBox } from '@/components/form/PickerBox';
import { Dialog } from '@/components/ui/Dialog';
import { useSettings } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import type { Issue } from '@/models/issues';

interface Props {
  value: string;
  issue?: Issue;
  onChange(color: string): void;
}

/** The fiber color in one line, for a form with no room for its chips. */
export function ColorPicker({ value, issue, onChange }: Props): ReactElement {
  const { t, color } = useLocale();
  const { fiberColors } = useSettings();
  const [isChoosing, setChoosing] = useState(false);

  function choose(chosen: string): void {
    setChoosing(false);
    onChange(chosen);
  }
  return (
    <Field label={t.field.fiberColor} issue={issue}>
      <PickerBox
        label={t.field.fiberColor}
        icon="palette-outline"
        value={color(value) || null}
        placeholder={t.form.choose}
        onOpen={() => setChoosing(true)}
      />
      {isChoosing && (
        <Dialog title={t.field.fiberColor} dismissLabel={t.action.done} onDismiss={() => setChoosing(false)}>
          <ChoiceField
            label={t.form.choose}
            choices={fiberColors}
            labelOf={color}
            value={value}
            onChange={choose}
            onClear={() => choose('')}
          />
          <DialogTextField
            label={t.form.otherColorName}
            keyboard="name"
            value={fiberColors.includes(value) ? '' : value}
            onChange={onChange}
          />
        </Dialog>
      )}
    </Field>
  );
}
