import { useState, type ReactElement } from 'react';

import { UndoImportButton } from '@/components/data/StoredUndo';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page, PageScrollView } from '@/components/ui/Page';
import { Progress } from '@/components/ui/Progress';
import { ShortList } from '@/components/ui/ShortList';
import { isWritten } from '@/documents/import/planRecords';
import { isOpen, SHEET } from '@/documents/import/questions';
import { useImport } from '@/hooks/import/useImport';
import { useImportDownloads } from '@/hooks/import/useImportDownloads';
import { useLocale } from '@/hooks/useLocale';
import { palette } from '@/theme';

import { ImportHelp } from './import/ImportHelp';
import { OpenQuestions } from './import/OpenQuestions';
import { PlanList } from './import/PlanList';
import type { ScreenProps } from './screenProps';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { t, language } = useLocale();
  const {
    stage,
    step,
    running,
    message,
    isUndoable,
    sheetsLeft,
    pick,
    readAsWindows,
    answer,
    lastAnswers,
    commit,
  } = useImport();
  const [isAsking, setAsking] = useState(false);
  const { downloadTemplate, downloadErrors } = useImportDownloads();
  const isBusy = step !== null;
  const status = (
    <>
      {message && <Notice scrollsIntoView {...message} />}
      {step && running && <Progress label={t.csv.step[step]} running={running} />}
    </>
  );
  const pickButton = (
    <Button
      variant={stage.kind === 'start' && !readAsWindows ? 'primary' : 'secondary'}
      icon="file-import-outline"
      label={t.csv.pickFile}
      onPress={pick}
      disabled={isBusy}
    />
  );

  if (stage.kind === 'start') {
    return (
      <Page title={t.csv.title} onBack={navigation.goBack}>
        <PageScrollView>
          <AppText>{t.csv.intro}</AppText>
          {status}
          {readAsWindows && <Button variant="primary" label={t.csv.readAsWindows} onPress={readAsWindows} />}
          {pickButton}
          <ButtonRow>
            {([language, language === 'es' ? 'en' : 'es'] as const).map((each) => (
              <Button
                key={each}
                icon="download"
                label={t.csv.downloadTemplate[each]}
                onPress={() => downloadTemplate(each)}
              />
            ))}
          </ButtonRow>
          <UndoImportButton onUndone={navigation.popToTop} />
          <ImportHelp />
        </PageScrollView>
      </Page>
    );
  }

  const { plan, fileName } = stage;
  const isPreview = stage.kind === 'preview';
  const writes = plan.rows.some(isWritten);
  const open = isPreview ? plan.questions.filter(isOpen).length : 0;
  const footer = (
    <>
      {status}
      {open > 0 && (
        <AppText variant="label" color={palette.onCaution} aria-live="polite">
          {t.csv.open(open)}
        </AppText>
      )}
      {isPreview && (
        <Button
          variant="primary"
          label={t.csv.importValid}
          onPress={open > 0 ? () => setAsking(true) : commit}
          disabled={isBusy || (!writes && open === 0)}
        />
      )}
    </>
  );

  return (
    <Page title={t.csv.title} onBack={navigation.goBack} footer={(isPreview || isBusy || message) && footer}>
      <PlanList
        key={stage.kind}
        plan={plan}
        fileName={isPreview ? fileName : undefined}
        answer={answer}
        lastAnswers={lastAnswers}
        onDownloadErrors={() => downloadErrors(plan)}
      >
        {/* Done is not in the footer, where a second tap on Import would hit it and hide the summary. */}
        {!isPreview && <Button variant="primary" label={t.action.done} onPress={navigation.goBack} />}
        {!isPreview && (
          <ShortList
            atFirst={2}
            items={sheetsLeft.map((id) => ({ id }))}
            renderItem={({ id }) => (
              <Button label={t.csv.nextSheet(id)} onPress={() => answer({ [SHEET]: id })} disabled={isBusy} />
            )}
          />
        )}
        {!isPreview && isUndoable && <UndoImportButton onUndone={navigation.popToTop} />}
        {pickButton}
      </PlanList>
      {isAsking && isPreview && (
        <OpenQuestions {...{ plan, answer, lastAnswers, commit, isBusy }} onClose={() => setAsking(false)} />
      )}
    </Page>
  );
}
