import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { FormControl } from '@/hooks/form/useDraft';
import { useLocale } from '@/hooks/useLocale';
import { palette } from '@/theme';

import { DiscardGuard } from './DiscardGuard';
import { DoubtDialog } from './DoubtDialog';
import { RefusalsContext } from './Field';
import { AppText } from '../ui/AppText';
import { Button, ButtonRow } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Page, PageScrollView } from '../ui/Page';

/** A form with a save bar that stays in view. Every way of leaving it with changes asks first. */
export function FormPage({
  title,
  form,
  children,
}: {
  title: string;
  form: FormControl;
  children: ReactNode;
}): ReactElement {
  const { t, failure } = useLocale();
  const navigation = useNavigation();

  function save(): void {
    Keyboard.dismiss();
    form.save();
  }

  const footer = (
    <>
      {form.failure && <Notice tone="error" text={failure(form.failure)} />}
      {form.hasIssues && (
        <AppText variant="label" color={palette.error}>
          {t.form.fixFields}
        </AppText>
      )}
      <ButtonRow>
        <Button label={t.action.cancel} onPress={navigation.goBack} />
        <Button variant="primary" label={t.action.save} onPress={save} disabled={form.isBusy} />
      </ButtonRow>
    </>
  );
  return (
    <Page title={title} onBack={navigation.goBack} footer={footer}>
      <PageScrollView>
        <RefusalsContext value={form.refusals}>{children}</RefusalsContext>
      </PageScrollView>
      <DoubtDialog asking={form.asking} />
      <DiscardGuard hasChanges={form.hasUnsavedChanges} />
    </Page>
  );
}
