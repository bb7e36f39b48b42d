import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { PendingPage } from '@/components/form/PendingPage';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PageScrollView } from '@/components/ui/Page';
import { useBreedingBook, type PlannedBook } from '@/hooks/breeding/useBreedingBook';
import { useNewPlan } from '@/hooks/mating-plan/useMatingPlan';
import { usePlanChoices } from '@/hooks/mating-plan/usePlanChoices';
import { usePassedOn } from '@/hooks/report/usePassedOn';
import { useSettings } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { describeFigure } from '@/i18n/passedOnNotes';
import { isTooLarge, MAX_PAIRS, MAX_SIRES } from '@/models/breeding/matingPlan';
import { cropOfLimits } from '@/models/breedingValues/expectedCrop';

import { PlanNotes } from './mating-plan/PlanNotes';
import { PlanPage } from './mating-plan/PlanPage';
import { PlanResult } from './mating-plan/PlanResult';
import { PlanSetupForm } from './mating-plan/PlanSetupForm';
import type { ScreenProps } from './screenProps';

/** A child of the page, so that it has let go by the time that a save leaves the screen. */
function InsteadOfLeaving({ onBack }: { onBack(): void }): null {
  usePreventRemove(true, onBack);
  return null;
}

function Planner({ book, damIds }: { book: PlannedBook; damIds?: readonly string[] }): ReactElement {
  const locale = useLocale();
  const { t, issue } = locale;
  const { fleeceUnit } = useSettings();
  const { records: passedOn } = usePassedOn();
  const setup = usePlanChoices(book, damIds);
  const planner = useNewPlan(book);
  const { request, plan } = planner;
  if (!request) {
    const { chosenDams: dams, chosenSires: sires } = setup;
    const hasBadLimit = sires.some(({ limit }) => Number.isNaN(limit));
    const problem = isTooLarge({ dams, sires })
      ? t.plan.tooLarge(MAX_SIRES, MAX_PAIRS)
      : hasBadLimit && issue({ code: 'badLimit' });
    const expected = passedOn && !problem && cropOfLimits(setup.groups, sires, passedOn).figure;
    const footer = (
      <>
        {expected && (
          <AppText
            variant="label"
            aria-live="polite"
          >{`${t.passedOn.withLimits}: ${describeFigure(expected, fleeceUnit, locale)}`}</AppText>
        )}
        {problem && <Notice tone="error" text={problem} />}
        <Button
          variant="primary"
          label={t.plan.make}
          onPress={() => planner.make({ dams, sires, mixesColors: setup.choices.mixesColors })}
          disabled={Boolean(problem) || dams.length === 0 || sires.length === 0}
        />
      </>
    );
    return (
      <PlanPage edits={planner} footer={footer}>
        <PlanSetupForm setup={setup} book={book} passedOn={passedOn} />
      </PlanPage>
    );
  }

  const footer = plan && (
    <Button
      variant="primary"
      label={t.plan.save}
      onPress={() => planner.save({ isEdit: damIds !== undefined })}
      disabled={planner.isBusy || plan.pairs.length === 0}
    />
  );
  return (
    <PlanPage edits={planner} footer={footer}>
      {!planner.isSaved && !planner.hasUnsavedChanges && <InsteadOfLeaving onBack={planner.backToChoices} />}
      {plan ? (
        <PlanResult
          plan={plan}
          edits={planner}
          book={book}
          sires={request.sires}
          notes={<PlanNotes setup={setup} book={book} />}
        >
          {planner.fixed !== request.fixed && (
            <Button label={t.plan.again} onPress={() => planner.make(request)} />
          )}
          <Button label={t.plan.changeChoices} onPress={planner.backToChoices} />
        </PlanResult>
      ) : (
        <PageScrollView>
          <AppText aria-live="polite">{t.plan.working}</AppText>
          <View>
            <ProgressBar aria-label={t.plan.working} progress={planner.progress} />
          </View>
        </PageScrollView>
      )}
    </PlanPage>
  );
}

export function NewPlanScreen({ route }: ScreenProps<'NewPlan'>): ReactElement {
  const { t } = useLocale();
  const book = useBreedingBook();
  if (book === 'loading' || 'cause' in book) return <PendingPage title={t.plan.title} state={book} />;
  return <Planner book={book} damIds={route.params?.damIds} />;
}
