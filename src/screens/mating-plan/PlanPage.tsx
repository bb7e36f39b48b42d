import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { Notice } from '@/components/ui/Notice';
import { Page } from '@/components/ui/Page';
import type { PlanEdits } from '@/hooks/mating-plan/usePlanEdits';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import type { ScreenProps } from '@/screens/screenProps';

interface Props {
  edits: PlanEdits;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of a new or a saved plan. Leaving it with changes asks first, and saving leads to To mate. */
export function PlanPage({
  edits: { isSaved, error, hasUnsavedChanges },
  footer,
  children,
}: Props): ReactElement {
  const { plan } = useLocale().t;
  const toast = useToast();
  const navigation = useNavigation<ScreenProps<'NewPlan'>['navigation']>();
  useEffect(() => {
    if (!isSaved) return;
    toast(plan.saved);
    navigation.popTo('Breeding', { part: 'toMate' });
  }, [isSaved, navigation, toast, plan]);

  const foot = (
    <>
      {error && <Notice tone="error" text={error} />}
      {footer}
    </>
  );
  return (
    <Page title={plan.title} onBack={navigation.goBack} footer={(error ?? footer) && foot}>
      {children}
      <DiscardGuard hasChanges={hasUnsavedChanges} />
    </Page>
  );
}
