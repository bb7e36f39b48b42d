import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Working } from '@/components/ui/Working';
import { useLocale } from '@/hooks/useLocale';
import { useRestore, type RestoreSource } from '@/hooks/useRestore';

import { RestoreDialog } from './RestoreDialog';

export function RestoreButton({ source }: { source: RestoreSource }): ReactElement {
  const { backup } = useLocale().t;
  const restore = useRestore(source);
  const { isBusy, message, preview } = restore;
  return (
    <>
      <Button
        icon={source === 'file' ? 'backup-restore' : 'undo'}
        label={backup.from[source].start}
        onPress={restore.start}
        disabled={isBusy}
      />
      {isBusy && !preview && <Working label={backup.checking} />}
      {message && <Notice scrollsIntoView tone={message.isError ? 'error' : 'muted'} text={message.text} />}
      {preview && <RestoreDialog source={source} preview={preview} restore={restore} />}
    </>
  );
}
