import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import type { FormControl } from '@/hooks/useDraft';
import { useLocale } from '@/hooks/useLocale';
import { palette, space } from '@/theme';

import { DiscardGuard } from './DiscardGuard';
import { RevealContext } from './Field';
import { AppText } from '../ui/AppText';
import { Button, ButtonRow } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Page, PageScrollView } from '../ui/Page';

/** Scrolls to the first of the fields that report an issue together. */
function useReveal() {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const isRevealing = useRef(false);
  const reveal = useCallback((field: View) => {
    if (isRevealing.current || !content.current) return;
    isRevealing.current = true;
    queueMicrotask(() => (isRevealing.current = false));
    field.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y }));
  }, []);
  return { scroller, content, reveal };
}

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
  const { scroller, content, reveal } = useReveal();
  const { refusals } = form;
  const revealer = useMemo(() => ({ reveal, refusals }), [reveal, refusals]);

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
      <PageScrollView ref={scroller}>
        <View ref={content} collapsable={false} style={styles.fields}>
          <RevealContext value={revealer}>{children}</RevealContext>
        </View>
      </PageScrollView>
      <DiscardGuard hasChanges={form.hasUnsavedChanges} />
    </Page>
  );
}

const styles = StyleSheet.create({ fields: { gap: space.lg } });
