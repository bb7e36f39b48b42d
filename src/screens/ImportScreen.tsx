import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Action } from '@/components/Actions';
import { Notice } from '@/components/Notice';
import { Page, Scroller } from '@/components/Page';
import { PillRow } from '@/components/Pill';
import { Words } from '@/components/Words';
import { useCsvImport } from '@/hooks/useCsvImport';
import { useLocale } from '@/hooks/useLocale';
import { palette } from '@/theme';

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
      {step && (
        <PillRow>
          <ActivityIndicator aria-label={t.csv.step[step]} color={palette.action} />
          <Words aria-live="polite">{t.csv.step[step]}</Words>
        </PillRow>
      )}
    </>
  );
  const isFirstPick = stage.kind === 'start' && !readAsWindows;
  const pickAction = (
    <Action
      look={isFirstPick ? 'main' : 'plain'}
      icon="file-import-outline"
      label={t.csv.pickFile}
      onPress={pick}
      disabled={isBusy}
    />
  );

  if (stage.kind === 'start') {
    return (
      <Page title={t.csv.title} onBack={navigation.goBack}>
        <Scroller>
          <Words>{t.csv.intro}</Words>
          {status}
          {readAsWindows && <Action look="main" label={t.csv.readAsWindows} onPress={readAsWindows} />}
          {pickAction}
          <Action icon="download" label={t.csv.downloadTemplate} onPress={downloadTemplate} />
        </Scroller>
      </Page>
    );
  }

  const { plan } = stage;
  const footer = (
    <>
      {status}
      {stage.kind === 'preview' ? (
        <Action
          look="main"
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
        {stage.kind === 'summary' && <Action look="main" label={t.action.done} onPress={navigation.goBack} />}
        {pickAction}
      </PlanList>
    </Page>
  );
}
