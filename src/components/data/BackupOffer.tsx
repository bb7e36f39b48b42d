import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { SaveBackup } from '@/hooks/backup/useSaveBackup';
import { useLocale } from '@/hooks/useLocale';

import { BackupProgress } from './BackupProgress';

/** For a dialog that is about to destroy records. Its own action must wait while `saving` is busy. */
export function BackupOffer({ saving, disabled }: { saving: SaveBackup; disabled?: boolean }): ReactElement {
  const { backup } = useLocale().t;
  return (
    <>
      <Button
        icon="content-save-outline"
        label={backup.saveFirst}
        onPress={saving.share}
        disabled={disabled || saving.isBusy}
      />
      <BackupProgress saving={saving} />
    </>
  );
}
