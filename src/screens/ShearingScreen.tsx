import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { DiscardGuard } from '@/components/form/DiscardGuard';
import { DoubtDialog } from '@/components/form/DoubtDialog';
import { TextField } from '@/components/form/TextField';
import { Button, TextButton } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page, PageScrollView } from '@/components/ui/Page';
import { useFleeceEntry } from '@/hooks/shearing/useFleeceEntry';
import { useFleeceUndo } from '@/hooks/shearing/useFleeceUndo';
import { useShearingDay } from '@/hooks/shearing/useShearingDay';
import { useSettings } from '@/hooks/useBook';
import { useLocale } from '@/hooks/useLocale';
import { measureLabel } from '@/i18n/labels';
import { animalLabel } from '@/models/earTag';
import { space } from '@/theme';

import type { ScreenProps } from './screenProps';
import { DaySummary } from './shearing/DaySummary';
import { MatchedAnimal } from './shearing/MatchedAnimal';

const LESSER_MEASURES = ['micron', 'stapleLengthMm'] as const;

export function ShearingScreen({ navigation, route }: ScreenProps<'Shearing'>): ReactElement {
  const { t, failure } = useLocale();
  const { fleeceUnit } = useSettings();
  const tagInput = useRef<TextInput>(null);
  const weightInput = useRef<TextInput>(null);
  const shearing = useShearingDay(route.params?.flock ?? null);
  const undo = useFleeceUndo();
  // After the next drawing, when a dialog that held the focus has gone.
  const entry = useFleeceEntry(shearing, undo, () => requestAnimationFrame(() => tagInput.current?.focus()));
  const [showsMore, setShowsMore] = useState(false);
  function choose(earTag: string): void {
    entry.bind('tag').onChange(earTag);
    requestAnimationFrame(() => weightInput.current?.focus());
  }

  const error = entry.failure
    ? failure(entry.failure)
    : shearing.failure && failure(shearing.failure, 'read');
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
        {shearing.isReady && (
          <DaySummary
            shearing={shearing}
            undo={undo}
            onChoose={choose}
            onOpen={({ animalId, id }) => navigation.navigate('FiberForm', { animalId, recordId: id })}
          />
        )}
      </PageScrollView>
      <DoubtDialog asking={entry.asking} about={entry.animal && animalLabel(entry.animal)} />
      <DiscardGuard hasChanges={entry.hasText} />
    </Page>
  );
}

const styles = StyleSheet.create({ entry: { gap: space.xs } });
