import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Working } from '@/components/ui/Working';
import { useLocale } from '@/hooks/useLocale';
import { useSaveBackup, type BackupReport } from '@/hooks/useSaveBackup';

/** `isOffer`: one quiet button, for a dialog about something else. */
export function SaveBackupButtons({ isOffer }: { isOffer?: boolean }): ReactElement {
  const { backup } = useLocale().t;
  const [report, setReport] = useState<BackupReport | null>(null);
  const { isBusy, share, toFolder } = useSaveBackup(setReport);
  return (
    <>
      <Button
        variant={isOffer ? 'secondary' : 'primary'}
        icon="content-save-outline"
        label={isOffer ? backup.saveFirst : backup.save}
        onPress={share}
        disabled={isBusy}
      />
      {toFolder && !isOffer && (
        <Button icon="folder-outline" label={backup.toFolder} onPress={toFolder} disabled={isBusy} />
      )}
      {isBusy ? <Working label={backup.making} /> : report && <Notice {...report} />}
    </>
  );
}
