import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FormPage } from '@/components/form/FormPage';
import { ScoreField } from '@/components/form/ScoreField';
import { TextField } from '@/components/form/TextField';
import { useAnimalForm } from '@/hooks/useAnimalForm';
import { useLocale } from '@/hooks/useLocale';
import { suitsSex } from '@/models/animalRules';
import { BREEDS, CATEGORIES, PARENT_ROLES, SEXES, STATUSES } from '@/models/enums';

import { ColorField } from './animal-form/ColorField';
import { ParentField } from './animal-form/ParentField';
import { ReproductionFields } from './animal-form/ReproductionFields';
import type { ScreenProps } from './screenProps';

export function AnimalFormScreen({ navigation, route }: ScreenProps<'AnimalForm'>): ReactElement {
  const { t } = useLocale();
  const isNew = route.params.animalId === undefined;
  const form = useAnimalForm(route.params.animalId, (animalId) =>
    isNew ? navigation.replace('AnimalDetail', { animalId }) : navigation.goBack(),
  );
  const { draft, issues, change } = form;
  const bind = <Key extends keyof typeof issues>(key: Key) => ({
    value: draft[key],
    issue: issues[key],
    onChange: (value: (typeof draft)[Key]) => change({ [key]: value }),
  });

  return (
    <FormPage title={isNew ? t.list.addAnimal : t.form.editAnimal} form={form}>
      <TextField isRequired label={t.field.earTag} keyboard="code" {...bind('earTag')} />
      <TextField label={t.field.name} keyboard="name" {...bind('name')} />
      <ChoiceField
        isRequired
        label={t.field.sex}
        choices={SEXES}
        labelOf={(sex) => t.sex[sex]}
        value={draft.sex}
        issue={issues.sex}
        onChange={form.changeSex}
      />
      <ChoiceField isRequired label={t.field.breed} choices={BREEDS} labelOf={String} {...bind('breed')} />
      <DateField label={t.field.birthDate} {...bind('birthDate')} />
      {PARENT_ROLES.map((role) => (
        <ParentField key={role} role={role} form={form} />
      ))}
      <ColorField form={form} />
      <ChoiceField
        label={t.field.status}
        choices={STATUSES}
        labelOf={(status) => t.status[status]}
        {...bind('status')}
      />
      <ChoiceField
        label={t.field.category}
        choices={CATEGORIES.filter((category) => suitsSex(category, draft.sex))}
        labelOf={(category) => t.category[category]}
        value={form.category}
        issue={issues.category}
        onChange={(category) => change({ category })}
      />
      <ReproductionFields form={form} />
      <ScoreField
        {...bind('score')}
        onClear={form.canClearScore ? () => change({ score: null }) : undefined}
      />
      <TextField
        label={`${t.field.value} (${draft.valueCurrency})`}
        keyboard="number"
        {...bind('valueAmount')}
      />
      <TextField label={t.field.notes} keyboard="prose" {...bind('notes')} />
    </FormPage>
  );
}
