import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Page, PageScrollView } from '@/components/ui/Page';
import { Working } from '@/components/ui/Working';
import { useCsvImport } from '@/hooks/useCsvImport';
import { useLocale } from '@/hooks/useLocale';
import { PlanList } from './import/PlanList';
import type { ScreenProps } from './screenProps';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactElement {
  const { t } = useLocale();
  const { stage, step, message, pick, readAsWindows, commit, downloadTemplate, downloadErrors } =
    useCsvImport();
  const isBusy = step !== null;
  const status = (
    <>
      {message && <Notice tone={message.isError ? 'error' : 'muted'} text={message.text} />}
      {step && <Working label={t.csv.step[step]} />}
    </>
  );
  const isFirstPick = stage.kind === 'start' && !readAsWindows;
  const pickButton = (
    <Button
      variant={isFirstPick ? 'primary' : 'secondary'}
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
        </PageScrollView>
      </Page>
    );
  }

  const { plan } = stage;
  const footer = (
    <>
      {status}
      {stage.kind === 'preview' ? (
        <Button
          variant="primary"
          label={t.csv.importValid}
          onPress={() => commit(plan)}
          disabled={isBusy || plan.animals.length === 0}
        />
      ) : null}
    </>
  );
  return (
    <Page
      title={t.csv.title}
      onBack={navigation.goBack}
      footer={(stage.kind === 'preview' || isBusy || message) && footer}
    >
      <PlanList
        key={stage.kind}
        plan={plan}
        fileName={stage.kind === 'preview' ? stage.fileName : undefined}
        onDownloadErrors={() => downloadErrors(plan)}
      >
        {/* Done is not in the footer, where a second tap on Import would hit it and hide the summary. */}
        {stage.kind === 'summary' && (
          <Button variant="primary" label={t.action.done} onPress={navigation.goBack} />
        )}
        {pickButton}
      </PlanList>
    </Page>
  );
}
