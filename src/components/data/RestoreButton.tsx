import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Working } from '@/components/ui/Working';
import { useLocale } from '@/hooks/useLocale';
import { useRestore } from '@/hooks/useRestore';

import { RestoreDialog } from './RestoreDialog';

export function RestoreButton(): ReactElement {
  const { backup } = useLocale().t;
  const restore = useRestore();
  const { isBusy, message, preview } = restore;
  return (
    <>
      <Button icon="backup-restore" label={backup.restore} onPress={restore.pick} disabled={isBusy} />
      {isBusy && !preview && <Working label={backup.checking} />}
      {message && <Notice tone={message.isError ? 'error' : 'muted'} text={message.text} />}
      {preview && <RestoreDialog preview={preview} restore={restore} />}
    </>
  );
}
