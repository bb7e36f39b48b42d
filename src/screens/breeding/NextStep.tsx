import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useMatingResult } from '@/hooks/breeding/useMatingResult';
import { useHerd } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { describeAwaited } from '@/i18n/matingNotes';
import { isConfirmed, type DamHistory } from '@/models/breeding/damHistory';
import type { WorkPlace } from '@/models/breeding/workPlaces';
import { dayAt, dayNumber } from '@/models/dates';
import { animalLabel } from '@/models/earTag';
import type { MatingResult } from '@/models/enums';
import type { Mating } from '@/models/types';
import type { Routes } from '@/navigation/routes';
import { space } from '@/theme';

const CHECK_RESULTS: readonly MatingResult[] = ['pregnant', 'empty'];

/** The one thing to do next for a dam. All else that can happen to her is behind More. */
export function NextStep({
  history,
  place: { part, span, readyOn },
}: {
  history: DamHistory;
  place: WorkPlace;
}): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const herd = useHerd();
  const navigation = useNavigation<NavigationProp<Routes>>();
  const setResult = useMatingResult();
  const [showsMore, setShowsMore] = useState(false);
  const { dam, awaited } = history;
  const isWaiting = part !== 'due' && readyOn > dayNumber(history.today);

  function formButton(screen: 'MatingForm' | 'CriaForm', isNext = false): ReactElement {
    function open(): void {
      setShowsMore(false);
      Keyboard.dismiss();
      navigation.navigate(screen, { damId: dam.id });
    }
    const label = screen === 'CriaForm' ? t.mating.registerCria : t.mating.record;
    return <Button variant={isNext ? 'primary' : 'secondary'} label={label} onPress={open} />;
  }

  function resultButton(mating: Mating, result: MatingResult, isNext = false): ReactElement {
    function enter(): void {
      setShowsMore(false);
      setResult(dam, mating, result);
    }
    return (
      <Button
        key={result}
        variant={isNext ? 'primary' : 'secondary'}
        label={t.matingFate[result]}
        onPress={enter}
      />
    );
  }

  function nextStep(): ReactElement | ReactElement[] {
    if (isWaiting)
      return (
        <AppText variant="strong">{t.mating.readyFrom[part](locale.format.day(dayAt(readyOn)))}</AppText>
      );
    if (part !== 'toCheck') return formButton(part === 'due' ? 'CriaForm' : 'MatingForm', true);
    return CHECK_RESULTS.map((result) => resultButton(span!.mating, result, result === 'pregnant'));
  }

  return (
    <View style={styles.line}>
      <View style={styles.step}>
        <ButtonRow>{nextStep()}</ButtonRow>
      </View>
      <IconButton
        icon="dots-horizontal-circle-outline"
        label={t.mating.more}
        onPress={() => setShowsMore(true)}
      />
      {showsMore && (
        <Dialog title={animalLabel(dam)} onDismiss={() => setShowsMore(false)}>
          {formButton('MatingForm')}
          {formButton('CriaForm')}
          {awaited.map((each, index) => (
            <Fragment key={index}>
              <AppText variant="strong">{describeAwaited(each, history, herd, locale)}</AppText>
              <ButtonRow>
                {!isConfirmed(each) && resultButton(each.mating, 'pregnant')}
                {resultButton(each.mating, 'empty')}
                {resultButton(each.mating, 'aborted')}
              </ButtonRow>
            </Fragment>
          ))}
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  step: { flex: 1 },
});
