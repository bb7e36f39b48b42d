import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BackupProgress } from '@/components/data/BackupProgress';
import { RestoreButton } from '@/components/data/RestoreButton';
import { SafetyCopyCard } from '@/components/data/SafetyCopyCard';
import { UndoImportButton } from '@/components/data/StoredUndo';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Page, PageScrollView } from '@/components/ui/Page';
import { Progress } from '@/components/ui/Progress';
import { useBackupStatus } from '@/hooks/backup/useBackupStatus';
import { useExcelExport } from '@/hooks/backup/useExcelExport';
import { useSaveBackup } from '@/hooks/backup/useSaveBackup';
import { useLocale } from '@/hooks/useLocale';

import type { ScreenProps } from './screenProps';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { t, format } = useLocale();
  const { backup } = t;
  const { lastBackupAt, changesSince, mayBeCleared } = useBackupStatus();
  const saving = useSaveBackup();
  const excel = useExcelExport();
  return (
    <Page title={backup.title} onBack={navigation.goBack}>
      <PageScrollView>
        <Card title={backup.keepTitle}>
          <View>
            <AppText variant="strong">
              {lastBackupAt ? backup.last(format.moment(lastBackupAt)) : backup.never}
            </AppText>
            {lastBackupAt && <AppText>{backup.changesSince(changesSince)}</AppText>}
          </View>
          <Button
            variant="primary"
            icon="content-save-outline"
            label={backup.save}
            onPress={saving.share}
            disabled={saving.isBusy}
          />
          {saving.toFolder && (
            <Button
              icon="folder-outline"
              label={backup.toFolder}
              onPress={saving.toFolder}
              disabled={saving.isBusy}
            />
          )}
          <BackupProgress saving={saving} />
          <AppText variant="small">{backup.advice}</AppText>
          {mayBeCleared && <Notice tone="caution" text={backup.mayBeCleared} />}
        </Card>
        <Card title={backup.bringBackTitle}>
          <AppText>{backup.bringBack}</AppText>
          <RestoreButton source="file" />
          <UndoImportButton />
        </Card>
        <SafetyCopyCard />
        <Card title={t.workbook.title}>
          <AppText>{t.workbook.about}</AppText>
          <Button
            icon="table-arrow-right"
            label={t.workbook.export}
            onPress={excel.exportExcel}
            disabled={excel.running !== null}
          />
          {excel.running && <Progress label={t.workbook.making} running={excel.running} />}
        </Card>
      </PageScrollView>
    </Page>
  );
}
