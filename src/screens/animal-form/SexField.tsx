import type { ComponentProps, ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { useLocale } from '@/hooks/useLocale';
import { SEXES, type Sex } from '@/models/enums';

type Props = Pick<ComponentProps<typeof ChoiceField<Sex>>, 'value' | 'issue' | 'onChange'>;

export function SexField(props: Props): ReactElement {
  const { t } = useLocale();
  return (
    <ChoiceField isRequired label={t.field.sex} choices={SEXES} labelOf={(sex) => t.sex[sex]} {...props} />
  );
}
