import type { ReactElement } from 'react';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FormPage } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useSettingsForm } from '@/hooks/settings/useSettingsForm';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { CURRENCIES, FLEECE_UNITS } from '@/models/enums';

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
  const { bind } = form;
  return (
    <FormPage title={settings.title} form={form}>
      <TextField
        label={settings.farmName}
        hint={settings.farmNameHint}
        keyboard="name"
        {...bind('farmName')}
      />
      <TextField
        label={settings.contactLine}
        hint={settings.contactLineHint}
        keyboard="name"
        {...bind('contactLine')}
      />
      <ChoiceField
        label={settings.fleeceUnit}
        hint={settings.fleeceUnitHint}
        choices={FLEECE_UNITS}
        labelOf={String}
        {...bind('fleeceUnit')}
      />
      <ChoiceField
        label={settings.currency}
        hint={settings.currencyHint}
        choices={CURRENCIES}
        labelOf={String}
        {...bind('currency')}
      />
      <ColorList form={form} />
      <DataCard />
    </FormPage>
  );
}
