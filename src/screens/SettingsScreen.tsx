import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useLocale } from '@/hooks/useLocale';
import { useSettingsForm } from '@/hooks/useSettingsForm';
import { useToast } from '@/hooks/useToast';
import { CURRENCIES } from '@/models/enums';

import type { ScreenProps } from './screenProps';
import { ColorList } from './settings/ColorList';
import { DataCard } from './settings/DataCard';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { settings } = useLocale().t;
  const toast = useToast();
  const form = useSettingsForm(() => {
    toast(settings.saved);
    navigation.goBack();
  });
  const { draft, issues, change } = form;
  return (
    <FormPage title={settings.title} form={form}>
      <TextField
        label={settings.farmName}
        hint={settings.farmNameHint}
        keyboard="name"
        value={draft.farmName}
        issue={issues.farmName}
        onChange={(farmName) => change({ farmName })}
      />
      <ChoiceField
        label={settings.currency}
        hint={settings.currencyHint}
        choices={CURRENCIES}
        labelOf={String}
        value={draft.currency}
        onChange={(currency) => change({ currency })}
      />
      <ColorList form={form} />
      <DataCard />
    </FormPage>
  );
}
