import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RestoreButton } from '@/components/data/RestoreButton';
import { SaveBackupButtons } from '@/components/data/SaveBackupButtons';
import { UndoButton } from '@/components/data/UndoButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Page, PageScrollView } from '@/components/ui/Page';
import { useBackupStatus } from '@/hooks/useBackupStatus';
import { useLocale } from '@/hooks/useLocale';
import type { ScreenProps } from './screenProps';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { t, format } = useLocale();
  const { backup } = t;
  const { lastBackupAt, changesSince, mayBeCleared } = useBackupStatus();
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
          <SaveBackupButtons />
          <AppText variant="small">{backup.advice}</AppText>
          {mayBeCleared && <Notice tone="caution" text={backup.mayBeCleared} />}
        </Card>
        <Card title={backup.bringBackTitle}>
          <AppText>{backup.bringBack}</AppText>
          <RestoreButton />
          <UndoButton />
        </Card>
      </PageScrollView>
    </Page>
  );
}
