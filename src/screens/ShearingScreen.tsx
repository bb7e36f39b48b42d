import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { TextField } from '@/components/form/TextField';
import { AppText } from '@/components/ui/AppText';
import { Button, TextButton } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Page, PageScrollView } from '@/components/ui/Page';
import { useSettings } from '@/hooks/useBook';
import { useFleeceEntry } from '@/hooks/useFleeceEntry';
import { useLocale } from '@/hooks/useLocale';
import { useShearingDay } from '@/hooks/useShearingDay';
import { measureLabel } from '@/i18n/labels';
import { animalLabel } from '@/models/earTag';
import { fromKg } from '@/models/units';
import { space } from '@/theme';

import type { ScreenProps } from './screenProps';
import { DaySummary } from './shearing/DaySummary';
import { MatchedAnimal } from './shearing/MatchedAnimal';

const LESSER_MEASURES = ['micron', 'stapleLengthMm'] as const;

export function ShearingScreen({ navigation }: ScreenProps<'Shearing'>): ReactElement {
  const { t, format, failure } = useLocale();
  const { fleeceUnit } = useSettings();
  const tagInput = useRef<TextInput>(null);
  const weightInput = useRef<TextInput>(null);
  const shearing = useShearingDay();
  // After the next drawing, when a dialog that held the focus has gone.
  const entry = useFleeceEntry(shearing, () => requestAnimationFrame(() => tagInput.current?.focus()));
  const [showsMore, setShowsMore] = useState(false);
  const { shorn, animal } = entry;
  const isOtherDay = shorn !== undefined && shorn.shearDate !== shearing.day;
  const shornWeight = shorn && format.weight(fromKg(shorn.fleeceWeightKg!, fleeceUnit), fleeceUnit);

  function choose(earTag: string): void {
    entry.bind('tag').onChange(earTag);
    requestAnimationFrame(() => weightInput.current?.focus());
  }

  const error = entry.failure ? failure(entry.failure) : shearing.error;
  const footer = (
    <>
      {error && <Notice tone="error" text={error} />}
      <Button
        variant="primary"
        label={t.shearing.saveAndNext}
        onPress={entry.save}
        disabled={!shearing.isReady}
      />
    </>
  );

  return (
    <Page title={t.shearing.title} onBack={navigation.goBack} footer={footer}>
      <PageScrollView>
        <DateField
          isRequired
          label={t.field.shearDate}
          value={shearing.day}
          issue={shearing.dayIssue}
          onChange={shearing.setDay}
        />
        <View style={styles.entry}>
          <TextField
            label={t.field.earTag}
            keyboard="code"
            inputRef={tagInput}
            onSubmit={() => weightInput.current?.focus()}
            {...entry.bind('tag')}
          />
          <MatchedAnimal entry={entry} onChoose={choose} />
          <TextField
            label={measureLabel('fleeceWeightKg', fleeceUnit, t)}
            keyboard="number"
            inputRef={weightInput}
            onSubmit={entry.save}
            {...entry.bind('fleeceWeightKg')}
          />
          {showsMore ? (
            LESSER_MEASURES.map((measure) => (
              <TextField
                key={measure}
                label={measureLabel(measure, fleeceUnit, t)}
                keyboard="number"
                onSubmit={entry.save}
                {...entry.bind(measure)}
              />
            ))
          ) : (
            <TextButton icon="plus" label={t.shearing.more} onPress={() => setShowsMore(true)} />
          )}
        </View>
        {shearing.isReady && <DaySummary shearing={shearing} onChoose={choose} />}
      </PageScrollView>
      {entry.isAsking && animal && (
        <Dialog
          title={animalLabel(animal)}
          onDismiss={entry.keep}
          actions={
            <Button
              variant="primary"
              label={isOtherDay ? t.shearing.saveAnyway : t.shearing.replace}
              onPress={entry.replace}
            />
          }
        >
          {isOtherDay && <AppText>{t.shearing.shornOn(shornWeight!, format.day(shorn.shearDate))}</AppText>}
          {!isOtherDay && (
            <AppText>{shornWeight ? t.shearing.replaceWeight(shornWeight) : t.shearing.replaceOther}</AppText>
          )}
        </Dialog>
      )}
      <DiscardGuard hasChanges={entry.hasText} />
    </Page>
  );
}

const styles = StyleSheet.create({ entry: { gap: space.xs } });
