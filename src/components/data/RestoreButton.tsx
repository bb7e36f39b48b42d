import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useRestore, type RestoreSource } from '@/hooks/backup/useRestore';
import { useLocale } from '@/hooks/useLocale';

import { RestoreDialog } from './RestoreDialog';
import { Progress } from '../ui/Progress';

export function RestoreButton({ source }: { source: RestoreSource }): ReactElement {
  const { backup } = useLocale().t;
  const restore = useRestore(source);
  const { running, message, preview } = restore;
  return (
    <>
      <Button
        icon={source === 'file' ? 'backup-restore' : 'undo'}
        label={backup.from[source].start}
        onPress={restore.start}
        disabled={running !== null}
      />
      {running && !preview && <Progress label={backup.checking} running={running} />}
      {message && <Notice scrollsIntoView {...message} />}
      {preview && <RestoreDialog source={source} preview={preview} restore={restore} />}
    </>
  );
}
