import type { ReactElement } from 'react';

import { Field } from '@/components/form/Field';
import { Chip, ChipRow } from '@/components/ui/Chip';
import type { AnimalForm } from '@/hooks/animal-form/useAnimalForm';
import { useLocale } from '@/hooks/useLocale';
import { tagsIn, withoutTag } from '@/models/formerTags';

/** Shown while the animal has any, which it does as soon as its tag is changed. */
export function FormerTagsField({
  form: { draft, input, change },
}: {
  form: AnimalForm;
}): ReactElement | null {
  const { t } = useLocale();
  const tags = tagsIn(withoutTag(draft.formerTags, input.earTag));
  if (tags.length === 0) return null;
  return (
    <Field label={t.field.formerTags} hint={t.form.formerTagsHint}>
      <ChipRow>
        {tags.map((tag) => (
          <Chip
            key={tag}
            role="button"
            label={tag}
            removeLabel={t.action.clear(tag)}
            onPress={() => change({ formerTags: withoutTag(draft.formerTags, tag) })}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
