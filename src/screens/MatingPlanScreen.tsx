import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page, PageScrollView } from '@/components/ui/Page';
import { useLocale } from '@/hooks/useLocale';
import { useMatingPlan } from '@/hooks/useMatingPlan';
import { usePlanChoices } from '@/hooks/usePlanChoices';
import { useToast } from '@/hooks/useToast';
import { isTooLarge, MAX_PAIRS, MAX_SIRES } from '@/models/breeding/matingPlan';

import { PlanResult } from './mating-plan/PlanResult';
import { PlanSetupForm } from './mating-plan/PlanSetupForm';
import type { ScreenProps } from './screenProps';

export function MatingPlanScreen({ navigation, route }: ScreenProps<'MatingPlan'>): ReactElement {
  const { t, issue } = useLocale();
  const toast = useToast();
  const setup = usePlanChoices(route.params?.damIds);
  const [isSaved, setSaved] = useState(false);
  const planner = useMatingPlan(() => setSaved(true));
  const { request, plan } = planner;

  // Back from a result leads to the choices, and the fixed pairs stay.
  usePreventRemove(request !== null && !isSaved, planner.discard);
  useEffect(() => {
    if (!isSaved) return;
    toast(t.plan.saved);
    navigation.popTo('Breeding', { part: 'toMate' });
  }, [isSaved, navigation, toast, t]);

  if (!request) {
    const { chosenDams: dams, chosenSires: sires } = setup;
    const hasBadLimit = sires.some(({ limit }) => Number.isNaN(limit));
    const problem = isTooLarge({ dams, sires })
      ? t.plan.tooLarge(MAX_SIRES, MAX_PAIRS)
      : hasBadLimit && issue({ code: 'badLimit' });
    const canMake = !problem && !planner.isBusy && dams.length > 0 && sires.length > 0;
    const footer = (
      <>
        {problem && <Notice tone="error" text={problem} />}
        <Button
          variant="primary"
          label={t.plan.make}
          onPress={() => planner.make(dams, sires)}
          disabled={!canMake}
        />
      </>
    );
    return (
      <Page title={t.plan.title} onBack={navigation.goBack} footer={footer}>
        <PlanSetupForm setup={setup} />
      </Page>
    );
  }

  const footer = plan && (
    <>
      {planner.error && <Notice tone="error" text={planner.error} />}
      <Button
        variant="primary"
        label={t.plan.save}
        onPress={planner.save}
        disabled={planner.isBusy || isSaved || plan.pairs.length === 0}
      />
    </>
  );
  return (
    <Page title={t.plan.title} onBack={navigation.goBack} footer={footer}>
      {plan ? (
        <PlanResult planner={planner} plan={plan} request={request} />
      ) : (
        <PageScrollView>
          <AppText aria-live="polite">{t.plan.working}</AppText>
          <View>
            <ProgressBar aria-label={t.plan.working} progress={planner.progress} />
          </View>
        </PageScrollView>
      )}
    </Page>
  );
}
