import type { ReactElement } from 'react';

import { UndoImportButton } from '@/components/data/StoredUndo';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page, PageScrollView } from '@/components/ui/Page';
import { Working } from '@/components/ui/Working';
import { isWritten } from '@/documents/import/planRecords';
import { SHEET } from '@/documents/import/questions';
import { useImport } from '@/hooks/useImport';
import { useImportDownloads } from '@/hooks/useImportDownloads';
import { useLocale } from '@/hooks/useLocale';

import { ImportHelp } from './import/ImportHelp';
import { PlanList } from './import/PlanList';
import type { ScreenProps } from './screenProps';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useLocale();
  const { stage, step, message, isUndoable, pick, readAsWindows, answer, commit } = useImport();
  const { downloadTemplate, downloadErrors } = useImportDownloads();
  const isBusy = step !== null;
  const status = (
    <>
      {message && <Notice scrollsIntoView tone={message.isError ? 'error' : 'muted'} text={message.text} />}
      {step && <Working label={t.csv.step[step]} />}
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
          <Button icon="download" label={t.csv.downloadTemplate} onPress={downloadTemplate} />
          <UndoImportButton onUndone={navigation.popToTop} />
          <ImportHelp />
        </PageScrollView>
      </Page>
    );
  }

  const { plan, fileName } = stage;
  const isPreview = stage.kind === 'preview';
  const writes = plan.rows.some(isWritten);
  const sheetQuestion = plan.questions.find(({ id }) => id === SHEET);
  const nextSheet = sheetQuestion?.choices[sheetQuestion.choices.indexOf(sheetQuestion.answer!) + 1];
  const footer = (
    <>
      {status}
      {isPreview && (
        <Button variant="primary" label={t.csv.importValid} onPress={commit} disabled={isBusy || !writes} />
      )}
    </>
  );

  return (
    <Page title={t.csv.title} onBack={navigation.goBack} footer={(isPreview || isBusy || message) && footer}>
      <PlanList
        key={stage.kind}
        plan={plan}
        fileName={isPreview ? fileName : undefined}
        onAnswer={answer}
        onDownloadErrors={() => downloadErrors(plan)}
      >
        {/* Done is not in the footer, where a second tap on Import would hit it and hide the summary. */}
        {!isPreview && <Button variant="primary" label={t.action.done} onPress={navigation.goBack} />}
        {!isPreview && nextSheet && (
          <Button label={t.csv.nextSheet(nextSheet)} onPress={() => answer(SHEET, nextSheet)} />
        )}
        {!isPreview && isUndoable && <UndoImportButton onUndone={navigation.popToTop} />}
        {pickButton}
      </PlanList>
    </Page>
  );
}
